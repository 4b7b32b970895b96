import type { Message } from "../api";
import type { Database } from "../database";
import type { SessionContext } from "../session";

import { sql } from "kysely";

import { deleteEncryptedCopies } from "../files";
import { findCutoff } from "../retention";
import { deleteContent } from "./e2e/decrypted-messages";
import { removeContent } from "./e2e/receiving/placeholders";
import { deleteAttachmentFiles } from "./storage/deleted-attachments";
import { parseMessage } from "./storage/messages";
import { deleteUnreadMessages } from "./storage/read-state";

const BATCH_SIZE = 200;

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
    await deleteUnreadMessages(transaction, message.channelId, [message.sequenceNumber]);
    await deleteContent(transaction, message.id);
    await deleteEncryptedCopies(transaction, message.id);
}
