import type { Selectable } from "kysely";

import type { Clock } from "../../clock.ts";
import type { Database } from "../../database/database.ts";
import type { FileParts, Files } from "../../database/schema.generated.ts";

import { addMilliseconds, DAY_MS } from "../../clock.ts";

const UNREFERENCED_FILE_LIFETIME_MS = DAY_MS;

export type FileRow = Selectable<Files>;

export function getFileExpiry(clock: Clock): Date {
    return addMilliseconds(clock.now(), UNREFERENCED_FILE_LIFETIME_MS);
}

export function findFile(
    database: Database,
    orgId: string,
    fileId: string,
): Promise<FileRow | undefined> {
    return database
        .selectFrom("files")
        .selectAll()
        .where("orgId", "=", orgId)
        .where("id", "=", fileId)
        .executeTakeFirst();
}

export function listParts(database: Database, fileId: string): Promise<Selectable<FileParts>[]> {
    return database
        .selectFrom("fileParts")
        .selectAll()
        .where("fileId", "=", fileId)
        .orderBy("partIndex")
        .execute();
}
