import type { Database, Migration } from "../database";

import { sql } from "kysely";
import { v4 as createUuid } from "uuid";

import { generateSecret } from "../mls";

/** A file on the server that holds another file's content, encrypted for one E2E message. */
export interface EncryptedCopy {
    id: string;
    /** Base64. */
    key: string;
}

declare module "../database/tables" {
    interface LocalTables {
        encryptedCopies: EncryptedCopy & {
            messageId: string;
            /** The id by which this device knows the plaintext. */
            fileId: string;
            /** 1 if the server has no file `fileId`. */
            isOnlyCopy: number;
        };
    }
}

export const encryptedCopyMigrations: Migration[] = [
    {
        name: "files-0001-encrypted-copies",
        statements: [
            `create table encrypted_copies (
                message_id text not null,
                file_id text not null,
                id text not null,
                key text not null,
                is_only_copy integer not null,
                primary key (message_id, file_id)
            )`,
            "create index encrypted_copies_by_file on encrypted_copies (file_id)",
        ],
    },
];

/** A repeated call resolves the same copy, so that its upload can resume. */
export async function reserveEncryptedCopy(
    database: Database,
    { isOnlyCopy, ...ids }: { messageId: string; fileId: string; isOnlyCopy: boolean },
): Promise<EncryptedCopy> {
    await database
        .insertInto("encryptedCopies")
        .orIgnore()
        .values({ ...ids, id: createUuid(), key: generateSecret(), isOnlyCopy: Number(isOnlyCopy) })
        .execute();
    return database
        .selectFrom("encryptedCopies")
        .select(["id", "key"])
        .where((where) => where.and(ids))
        .executeTakeFirstOrThrow();
}

/**
 * Resolves the file id under which `copy` downloads. The receiver chooses it, so that a sender
 * cannot replace another file. The sending device keeps the id of the file that it imported.
 */
export async function registerEncryptedCopy(
    database: Database,
    messageId: string,
    { id, key }: EncryptedCopy,
): Promise<string> {
    const values = { messageId, id, key, isOnlyCopy: 1 };
    const row = await database
        .selectFrom("encryptedCopies")
        .select("fileId")
        .where((where) => where.and(values))
        .executeTakeFirst();
    if (row) return row.fileId;

    const fileId = createUuid();
    await database
        .insertInto("encryptedCopies")
        .values({ ...values, fileId })
        .execute();
    return fileId;
}

export function findOnlyCopy(
    database: Database,
    fileId: string,
): Promise<EncryptedCopy | undefined> {
    return database
        .selectFrom("encryptedCopies")
        .select(["id", "key"])
        .where((where) => where.and({ fileId, isOnlyCopy: 1 }))
        .orderBy(sql`rowid`)
        .executeTakeFirst();
}

/** The ids of the files that the server has only in encrypted form. */
export async function listEncryptedFileIds(database: Database): Promise<string[]> {
    const rows = await database
        .selectFrom("encryptedCopies")
        .select("fileId")
        .where("isOnlyCopy", "=", 1)
        .execute();
    return rows.map(({ fileId }) => fileId);
}

export async function deleteEncryptedCopies(database: Database, messageId: string): Promise<void> {
    await database.deleteFrom("encryptedCopies").where("messageId", "=", messageId).execute();
}
