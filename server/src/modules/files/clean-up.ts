import type { ServerContext } from "../../context.ts";

import { addMilliseconds, HOUR_MS } from "../../clock.ts";
import { getObjectKey } from "./parts.ts";

const BATCH_SIZE = 200;
/** An object that has no file and is younger than this can belong to a write in progress. */
const MIN_UNREFERENCED_OBJECT_AGE_MS = 6 * HOUR_MS;

/** Deletes abandoned uploads and files without a reference, then the objects of no file. */
export async function cleanUpFiles(context: ServerContext): Promise<void> {
    for (const processBatch of [deleteExpiredFiles, deleteUnreferencedObjects]) {
        let rowCount: number;
        do {
            rowCount = await processBatch(context);
        } while (rowCount === BATCH_SIZE);
    }
}

/** Deleting the row destroys the data key, so the content is unreadable before its objects go. */
function deleteExpiredFiles({ clock, database }: ServerContext): Promise<number> {
    return database.transaction().execute(async (transaction) => {
        const rows = await transaction
            .selectFrom("files")
            .select("id")
            .where("expiresAt", "<=", clock.now())
            .limit(BATCH_SIZE)
            .forUpdate()
            .skipLocked()
            .execute();
        const fileIds = rows.map((row) => row.id);
        if (fileIds.length > 0) {
            const referencedIds = transaction
                .selectFrom("fileReferences")
                .select("fileId")
                .where("fileId", "in", fileIds);
            await transaction
                .deleteFrom("files")
                .where("id", "in", fileIds)
                .where("id", "not in", referencedIds)
                .execute();
            await transaction
                .updateTable("files")
                .set({ expiresAt: null })
                .where("id", "in", fileIds)
                .execute();
        }
        return fileIds.length;
    });
}

async function deleteUnreferencedObjects({
    clock,
    database,
    storage,
}: ServerContext): Promise<number> {
    const parts = await database
        .selectFrom("fileParts")
        .select(["id", "orgId"])
        .where("fileId", "is", null)
        .where("createdAt", "<", addMilliseconds(clock.now(), -MIN_UNREFERENCED_OBJECT_AGE_MS))
        .limit(BATCH_SIZE)
        .execute();
    for (const part of parts) {
        await storage.deleteObject(getObjectKey(part));
        await database.deleteFrom("fileParts").where("id", "=", part.id).execute();
    }
    return parts.length;
}
