import type { Migration } from "../../database";
import type { SessionContext } from "../../session";

import { deleteCachedFiles } from "../../files";

declare module "../../database/tables" {
    interface LocalTables {
        /** The files of deleted and evicted messages, until their cached copies are deleted too. */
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
    {
        name: "chat-retention-0002-evicted-attachments",
        statements: [
            `create trigger list_evicted_attachments after delete on messages begin
                insert into deleted_attachments
                select value from json_tree(old.json, '$.attachments') where key = 'id';
            end`,
        ],
    },
];

export async function deleteAttachmentFiles({ database, platform }: SessionContext): Promise<void> {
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
