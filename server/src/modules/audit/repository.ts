import type { Page, PageQuery } from "../../api/pagination.ts";
import type { Database } from "../../database/database.ts";
import type { AuditEntry, AuditFilter } from "./schemas.ts";

import { sql } from "kysely";
import { z } from "zod";

import { createPage, parseCursor } from "../../api/pagination.ts";

/** The number of entries that an export or verification holds in memory. */
export const SCAN_BATCH_SIZE = 1000;

const NEWEST_FIRST = sql`at DESC, sequence_number DESC`;

/** Lists the newest entries first. */
export async function listAuditEntries(
    database: Database,
    orgId: string,
    { cursor, limit, userId, ...filter }: AuditFilter & PageQuery,
): Promise<Page<AuditEntry>> {
    const lastNumber = parseCursor(z.int(), cursor);
    const query = selectEntries(database, orgId, filter, lastNumber)
        .orderBy(NEWEST_FIRST)
        .limit(limit + 1);
    // An OR would read all of the member's entries. Each part of a union reads one page.
    const entryQuery =
        userId === undefined
            ? query
            : database
                  .selectFrom(query.where("actorId", "=", userId).as("actorEntries"))
                  .selectAll()
                  .union((builder) => builder.parens(query.where("subjectId", "=", userId)));
    const rows = await database
        .selectFrom(entryQuery.as("entries"))
        .leftJoin("auditIpAddresses", "entryId", "id")
        .selectAll("entries")
        .select("ipAddress as ip")
        .orderBy(NEWEST_FIRST)
        .limit(limit + 1)
        .execute();
    const entries = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
    return createPage(entries, limit, (entry) => entry.sequenceNumber);
}

function selectEntries(
    database: Database,
    orgId: string,
    { action, from, to }: Omit<AuditFilter, "userId">,
    lastNumber: number | null,
) {
    let query = database
        .selectFrom("auditEntries")
        .select(["id", "sequenceNumber", "action", "actorId", "targetId", "subjectId", "at"])
        .where("orgId", "=", orgId);
    if (lastNumber !== null) {
        const lastTime = sql`(SELECT at FROM audit_entries WHERE org_id = ${orgId} AND sequence_number = ${lastNumber})`;
        query = query.where(sql<boolean>`(at, sequence_number) < (${lastTime}, ${lastNumber})`);
    }
    if (action !== undefined) {
        query = query.where("action", "=", action);
    }
    if (from !== undefined) {
        query = query.where("at", ">=", new Date(from));
    }
    if (to !== undefined) {
        query = query.where("at", "<", new Date(to));
    }
    return query;
}
