import type { Message } from "../api";
import type { Database, Migration } from "../database";
import type { SessionContext } from "../session";

import { sql } from "kysely";

import { deleteCachedFiles, deleteEncryptedCopies } from "../files";
import { findCutoff } from "../retention";
import { deleteContent } from "./e2e/decrypted-messages";
import { removeContent } from "./e2e/receiving/placeholders";
import { parseMessage } from "./storage/messages";
import { deleteUnreadMessage } from "./storage/read-state";

const BATCH_SIZE = 200;

declare module "../database/tables" {
    interface LocalTables {
        /** The files of deleted messages, until their cached copies are deleted too. */
        deletedAttachments: { fileId: string };
    }
}

export const chatRetentionMigrations: Migration[] = [
    {
        name: "chat-retention-0001-expiry",
        statements: [
            `create index messages_by_age on messages (json_extract(json, '$.createdAt'))
                where json_extract(json, '$.deleted') = 0`,
            "create table deleted_attachments (file_id text not null)",
            `create trigger list_deleted_attachments after update on messages
            when json_extract(new.json, '$.deleted') begin
                insert into deleted_attachments
                select value from json_tree(old.json, '$.attachments') where key = 'id';
            end`,
        ],
    },
];

/** Does to expired messages what the server's `message.deleted` events do once they arrive. */
export async function deleteExpiredMessages(context: SessionContext): Promise<void> {
    const cutoff = findCutoff(context.queryClient, "messageDays");
    let rowCount = BATCH_SIZE;
    while (cutoff !== null && rowCount === BATCH_SIZE) {
        rowCount = await context.database.transaction().execute(async (transaction) => {
            const rows = await transaction
                .selectFrom("messages")
                .select("json")
                .where(sql<boolean>`json_extract(json, '$.deleted') = 0`)
                .where(sql<boolean>`json_extract(json, '$.createdAt') < ${cutoff}`)
                .limit(BATCH_SIZE)
                .execute();
            for (const row of rows) await eraseMessage(transaction, parseMessage(row));
            return rows.length;
        });
    }
    await deleteAttachmentFiles(context);
}

async function eraseMessage(transaction: Database, message: Message): Promise<void> {
    const json = JSON.stringify(removeContent({ ...message, deleted: true }));
    await transaction
        .updateTable("messages")
        .set({ isPinned: 0, json })
        .where("id", "=", message.id)
        .execute();
    await deleteUnreadMessage(transaction, message.channelId, message.sequenceNumber);
    await deleteContent(transaction, message.id);
    await deleteEncryptedCopies(transaction, message.id);
}

async function deleteAttachmentFiles({ database, platform }: SessionContext): Promise<void> {
    // A file that this device sent moves to the cache at the next start, so its row waits.
    const importedIds = (await platform.fileSystem.listFiles("outbox")).map(({ id }) => id);
    const rows = await database
        .deleteFrom("deletedAttachments")
        .where("fileId", "not in", importedIds)
        .returning("fileId")
        .execute();
    const fileIds = rows.map(({ fileId }) => fileId);
    await deleteCachedFiles(platform.fileSystem, fileIds);
}
