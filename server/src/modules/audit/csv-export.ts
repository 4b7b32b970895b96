import type { Writable } from "node:stream";

import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { AuditFilter } from "./schemas.ts";

import { pipeline } from "node:stream/promises";

import { stringify } from "csv-stringify";

import { appendAuditEntry } from "./append.ts";
import { listAuditEntries, SCAN_BATCH_SIZE } from "./repository.ts";

const COLUMNS = {
    sequenceNumber: "sequence_number",
    at: "at",
    action: "action",
    actorId: "actor_id",
    "actor.displayName": "actor_name",
    "actor.email": "actor_email",
    targetId: "target_id",
    subjectId: "subject_id",
    "subject.displayName": "subject_name",
    "subject.email": "subject_email",
    ip: "ip",
};

/** Records the export, then streams the matching entries to `output`. */
export async function exportAuditLog(
    context: ServerContext,
    caller: Caller,
    filter: AuditFilter,
    output: Writable,
): Promise<void> {
    await context.database.transaction().execute((transaction) =>
        appendAuditEntry(context, transaction, caller, {
            action: "audit.export",
            targetId: caller.orgId,
        }),
    );
    await pipeline(
        readRecords(context.database, caller.orgId, filter),
        stringify({ bom: true, columns: COLUMNS, escape_formulas: true, header: true }),
        output,
    );
}

async function* readRecords(
    database: Database,
    orgId: string,
    filter: AuditFilter,
): AsyncGenerator<object> {
    const members = await database
        .selectFrom("users")
        .select(["id", "displayName", "email"])
        .where("orgId", "=", orgId)
        .execute();
    const membersById = new Map<string | null, object>(
        members.map((member) => [member.id, member]),
    );
    let cursor: string | undefined;
    do {
        const page = await listAuditEntries(database, orgId, {
            ...filter,
            cursor,
            limit: SCAN_BATCH_SIZE,
        });
        yield* page.items.map((entry) => ({
            ...entry,
            actor: membersById.get(entry.actorId),
            subject: membersById.get(entry.subjectId),
        }));
        cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
}
