import type { Expression } from "kysely";

import type { Database } from "../../database/database.ts";
import type { RecordType } from "./schemas.ts";

import { sql } from "kysely";

/** Gives indexed records new scopes. It copies their tokens, so no text is decrypted. */
export async function replaceRecordScopes(
    database: Database,
    recordType: RecordType,
    records: Expression<{ id: string; scopeIds: string[] }>,
): Promise<void> {
    await sql`
        WITH records AS MATERIALIZED ${records}, former_entries AS (
            DELETE FROM search_entries USING records
            WHERE record_id = id AND record_type = ${recordType} AND scope_id <> ALL (scope_ids)
        )
        INSERT INTO search_entries (org_id, record_type, record_id, scope_id, sort_time, tokens)
        SELECT org_id, record_type, record_id, unnest(scope_ids), sort_time, tokens
        FROM records, LATERAL (
            SELECT * FROM search_entries WHERE record_id = id AND record_type = ${recordType} LIMIT 1
        ) AS entry
        ON CONFLICT DO NOTHING
    `.execute(database);
}
