import type { Expression } from "kysely";

import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { FileAccessPolicy } from "../../hooks/file-access.ts";
import type { RateLimit } from "../rate-limits/index.ts";
import type { ExportState } from "./schemas.ts";

import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { appendAuditEntry, createDownloadRecorder } from "../audit/index.ts";
import { removeFileReferences } from "../files/index.ts";
import { enforceRateLimit } from "../rate-limits/index.ts";
import { exportJob } from "./export-job.ts";

const EXPORT_LIFETIME_MS = 7 * DAY_MS;
const EXPORT_LIMIT: RateLimit = { name: "member-export", maxCount: 5, windowMs: DAY_MS };

export async function getExportState(
    { clock, database }: ServerContext,
    { userId }: Caller,
): Promise<ExportState> {
    const row = await database
        .selectFrom("memberExports")
        .leftJoin("files", "files.id", "fileId")
        .select([
            "status",
            "progressPercent",
            "createdAt",
            "memberExports.expiresAt",
            "fileId",
            "sizeBytes",
        ])
        .where("userId", "=", userId)
        .where("memberExports.expiresAt", ">", clock.now())
        .executeTakeFirst();
    if (row === undefined) {
        return { latestExport: null };
    }
    const { createdAt, expiresAt, fileId, progressPercent, sizeBytes, status } = row;
    const name = `kontor-export-${createdAt.toISOString().slice(0, 10)}.zip`;
    const archive =
        fileId === null || sizeBytes === null
            ? null
            : { id: fileId, mimeType: "application/zip", name, sizeBytes };
    return {
        latestExport: { archive, expiresAt: expiresAt.toISOString(), progressPercent, status },
    };
}

/** Replaces the caller's export, unless it is still running. */
export async function startExport(context: ServerContext, caller: Caller): Promise<ExportState> {
    const { orgId, userId } = caller;
    // An unavailable org key is reported now, not as a failed export.
    await context.keyRing.getRecordCipher(orgId);
    await enforceRateLimit(context, EXPORT_LIMIT, userId);
    await context.database.transaction().execute(async (transaction) => {
        await deleteExports(transaction, sql`user_id = ${userId} AND status <> 'running'`);
        const createdAt = context.clock.now();
        const expiresAt = addMilliseconds(createdAt, EXPORT_LIFETIME_MS);
        const insertedRow = await transaction
            .insertInto("memberExports")
            .values({ createdAt, expiresAt, id: randomUUID(), orgId, userId })
            .onConflict((conflict) => conflict.doNothing())
            .returning("id")
            .executeTakeFirst();
        if (insertedRow) {
            await context.jobs.enqueue(transaction, exportJob, insertedRow);
            await appendAuditEntry(context, transaction, caller, {
                action: "member.export",
                targetId: insertedRow.id,
            });
        }
    });
    return getExportState(context, caller);
}

export function deleteExpiredExports({ clock, database }: ServerContext): Promise<void> {
    return database
        .transaction()
        .execute((transaction) => deleteExports(transaction, sql`expires_at <= ${clock.now()}`));
}

export function deleteMemberExport({ database }: ServerContext, userId: string): Promise<void> {
    return database
        .transaction()
        .execute((transaction) => deleteExports(transaction, sql`user_id = ${userId}`));
}

/** Only its member may read an archive. The role admin grants no access. */
export function createArchivePolicy(context: ServerContext): FileAccessPolicy {
    const { clock, database } = context;
    return {
        referrerType: "export",
        async findReadableReferrer({ userId }, exportIds) {
            const row = await database
                .selectFrom("memberExports")
                .select("id")
                .where("id", "in", exportIds)
                .where("userId", "=", userId)
                .where("expiresAt", ">", clock.now())
                .executeTakeFirst();
            return row?.id;
        },
        recordRead: createDownloadRecorder(context, "member.download_export"),
    };
}

async function deleteExports(
    transaction: Transaction,
    condition: Expression<boolean>,
): Promise<void> {
    const rows = await transaction
        .deleteFrom("memberExports")
        .where(condition)
        .returning("id")
        .execute();
    const exportIds = rows.map(({ id }) => id);
    await removeFileReferences(transaction, "export", exportIds);
}
