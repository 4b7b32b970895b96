import type { Dataset } from "./dataset.ts";

import { sql } from "kysely";

import { auditActionSchema } from "../../src/modules/audit/actions.ts";
import { ROW_TIME, selectOwnerId } from "./dataset.ts";

/** The entries have no valid hashes, so they can be listed but not verified. */
export async function insertAuditEntries(dataset: Dataset, rowCount: number): Promise<void> {
    const actions = auditActionSchema.options;
    await sql`
        WITH chain AS (
            UPDATE audit_chains SET entry_count = entry_count + ${rowCount}
            RETURNING org_id, entry_count - ${rowCount} + 1 AS first_number
        )
        INSERT INTO audit_entries (id, org_id, sequence_number, action, actor_id, target_id, at, hash)
        SELECT gen_random_uuid(), org_id, first_number + row_index,
            (${actions}::text[])[1 + abs(hashint4(row_index) % ${actions.length})],
            ${selectOwnerId(dataset)}, org_id, ${ROW_TIME}, sha256('')
        FROM chain, generate_series(0, ${rowCount - 1}) AS row_index
    `.execute(dataset.database);
}

/**
 * Inserts events and their calls, a third of them in `channelId`. The events precede every measured
 * range and have no definition.
 */
export async function insertPastMeetings(
    dataset: Dataset,
    rowCount: number,
    channelId: string | null,
): Promise<void> {
    await sql`
        WITH meetings AS (
            SELECT gen_random_uuid() AS id, ${dataset.orgId}::uuid AS org_id,
                ${selectOwnerId(dataset)} AS user_id, ${ROW_TIME} AS time,
                CASE row_index % 3 WHEN 0 THEN ${channelId}::uuid END AS channel_id
            FROM generate_series(0, ${rowCount - 1}) AS row_index
        ), new_events AS (
            INSERT INTO events (id, org_id, organizer_id, encrypted_definition)
            SELECT id, org_id, user_id, '' FROM meetings
        ), new_occurrences AS (
            INSERT INTO event_occurrences (org_id, event_id, recurrence_id, starts_at, ends_at, is_all_day)
            SELECT org_id, id, time, time, time, false FROM meetings
        ), new_attendees AS (
            INSERT INTO event_attendees (org_id, event_id, user_id, response, first_starts_at, last_ends_at)
            SELECT org_id, id, user_id, 'yes', time, time FROM meetings
        ), new_calls AS (
            INSERT INTO calls (id, org_id, host_id, status, created_at, expires_at)
            SELECT id, org_id, user_id, 'ended', time, time FROM meetings
        )
        INSERT INTO call_history_entries (org_id, call_id, channel_id, user_id, outcome, started_at, ended_at)
        SELECT org_id, id, channel_id, user_id, 'joined', time, time FROM meetings
    `.execute(dataset.database);
}
