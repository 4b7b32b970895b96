import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { ArchiveEntry, DataSubject } from "../../hooks/personal-data.ts";

import { idParamsSchema } from "../../api/schemas.ts";
import { createJsonEntry } from "../../hooks/personal-data.ts";
import { defineJob } from "../../jobs/job.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { setFileReferences, storeFile } from "../files/index.ts";
import { createArchive } from "./archive.ts";

export const exportJob = defineJob({
    name: "export-member-data",
    payload: idParamsSchema,
    isLongRunning: true,
    retryLimit: 3,
});

export async function runExport(
    context: ServerContext,
    id: string,
    isLastAttempt: boolean,
): Promise<void> {
    const { database, realtime } = context;
    const subject = await database
        .selectFrom("memberExports")
        .select(["orgId", "userId"])
        .where("id", "=", id)
        .where("status", "=", "running")
        .executeTakeFirst();
    if (subject === undefined) {
        return;
    }
    try {
        await storeArchive(context, id, subject);
    } catch (error) {
        if (isLastAttempt) {
            await updateRunningExport(database, id).set({ status: "failed" }).execute();
        }
        throw error;
    } finally {
        realtime.invalidateResource(getUserRoom(subject.userId), "export");
    }
}

async function storeArchive(
    context: ServerContext,
    id: string,
    subject: DataSubject,
): Promise<void> {
    const { database } = context;
    const { orgId } = subject;
    const archive = createArchive(await listArchiveEntries(context, subject), (progressPercent) =>
        updateRunningExport(database, id).set({ progressPercent }).execute(),
    );
    const file = await storeFile(context, orgId, archive);
    await database.transaction().execute(async (transaction) => {
        const { numUpdatedRows } = await updateRunningExport(transaction, id)
            .set({ fileId: file.id, progressPercent: 100, status: "ready" })
            .executeTakeFirstOrThrow();
        // If an erasure has deleted the export meanwhile, the file expires without a reference.
        if (numUpdatedRows > 0n) {
            await setFileReferences(transaction, { id, orgId, type: "export" }, [file.id]);
        }
    });
}

async function listArchiveEntries(
    { personalDataHandlers }: ServerContext,
    subject: DataSubject,
): Promise<ArchiveEntry[]> {
    const tables = personalDataHandlers.flatMap((handler) => Object.entries(handler.tables));
    let entries = [
        createJsonEntry("manifest.json", () => Promise.resolve(Object.fromEntries(tables))),
    ];
    for (const handler of personalDataHandlers) {
        entries = entries.concat((await handler.listArchiveEntries?.(subject)) ?? []);
    }
    return entries;
}

function updateRunningExport(database: Database, id: string) {
    return database
        .updateTable("memberExports")
        .where("id", "=", id)
        .where("status", "=", "running");
}
