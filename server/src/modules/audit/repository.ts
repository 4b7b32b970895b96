import type { Page, PageQuery } from "../../api/pagination.ts";
import type { Database } from "../../database/database.ts";
import type { AuditEntry, AuditFilter } from "./schemas.ts";

import { sql } from "kysely";
import { z } from "zod";

import { createPage, parseCursor } from "../../api/pagination.ts";

/** The number of entries that an export or verification holds in memory. */
export const SCAN_BATCH_SIZE = 1000;

/** Lists the newest entries first. */
export async function listAuditEntries(
    database: Database,
    orgId: string,
    { action, cursor, from, limit, to, userId }: AuditFilter & PageQuery,
): Promise<Page<AuditEntry>> {
    let query = database
        .selectFrom("auditEntries")
        .leftJoin("auditIpAddresses", "entryId", "id")
        .select([
            "id",
            "sequenceNumber",
            "action",
            "actorId",
            "targetId",
            "subjectId",
            "at",
            "ipAddress as ip",
        ])
        .where("auditEntries.orgId", "=", orgId);
    // In sequence order, the first page of an old time range would scan every later entry.
    const isSortedByTime = from !== undefined || to !== undefined;
    const lastNumber = parseCursor(z.int(), cursor);
    if (lastNumber !== null) {
        const lastTime = sql`(SELECT at FROM audit_entries WHERE org_id = ${orgId} AND sequence_number = ${lastNumber})`;
        query = isSortedByTime
            ? query.where(sql<boolean>`(at, sequence_number) < (${lastTime}, ${lastNumber})`)
            : query.where("sequenceNumber", "<", lastNumber);
    }
    if (userId !== undefined) {
        query = query.where((where) => where.or({ actorId: userId, subjectId: userId }));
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
    const rows = await query
        .$if(isSortedByTime, (builder) => builder.orderBy("at", "desc"))
        .orderBy("sequenceNumber", "desc")
        .limit(limit + 1)
        .execute();
    const entries = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
    return createPage(entries, limit, (entry) => entry.sequenceNumber);
}
