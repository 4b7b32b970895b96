// The index of all records but messages: an inverted index for each scope.
import type { Database } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { ListCandidates, SortKey } from "./candidates.ts";
import type { RecordType } from "./schemas.ts";

import { sql } from "kysely";

import { createOpaqueLimit } from "../../database/ordered-scan.ts";
import { compareSortKey, NEWEST_FIRST } from "./candidates.ts";
import { createTokenizer, tokenizeQuery } from "./tokens.ts";

const MAX_SORTED_MATCH_COUNT = 1000;
const PROBED_ENTRIES_PER_CANDIDATE = 4;

/** One org's records of one type. */
interface RecordIndex {
    cipher: RecordCipher;
    orgId: string;
    recordType: RecordType;
}

interface IndexedRecord {
    id: string;
    /** A search in any of these finds the record, such as its channel or its owner. */
    scopeIds: string[];
    /** Results are ordered by this time, newest first. */
    sortTime: Date;
    /** Stands for a readable property, such as a status. It is stored like a token, but not hashed. */
    tag?: number;
    text: string;
}

/** Adds or replaces the entries of `records`, whose ids must be distinct. */
export async function indexRecords(
    database: Database,
    { cipher, orgId, recordType }: RecordIndex,
    records: IndexedRecord[],
): Promise<void> {
    const tokenizeText = createTokenizer(cipher.currentIndexKey);
    const entries = records.map(({ id, scopeIds, sortTime, tag, text }) => ({
        id,
        scopeIds: [...new Set(scopeIds)],
        sortTime,
        tokens: tokenizeText(text).concat(tag ?? []),
    }));
    await sql`
        WITH records AS (
            SELECT * FROM json_to_recordset(${JSON.stringify(entries)})
                AS records (id uuid, "scopeIds" uuid[], "sortTime" timestamptz, tokens integer[])
        ), former_entries AS (
            DELETE FROM search_entries USING records
            WHERE record_id = id AND record_type = ${recordType} AND scope_id <> ALL ("scopeIds")
        )
        INSERT INTO search_entries AS entry (org_id, record_type, record_id, scope_id, sort_time, tokens)
        SELECT ${orgId}, ${recordType}, id, unnest("scopeIds"), "sortTime", tokens FROM records
        ON CONFLICT (record_id, record_type, scope_id)
        DO UPDATE SET sort_time = excluded.sort_time, tokens = excluded.tokens
        WHERE (entry.sort_time, entry.tokens) <> (excluded.sort_time, excluded.tokens)
    `.execute(database);
}

export async function removeRecords(
    database: Database,
    { orgId, recordType }: Omit<RecordIndex, "cipher">,
    recordIds: string[],
): Promise<void> {
    await database
        .deleteFrom("searchEntries")
        .where("orgId", "=", orgId)
        .where("recordType", "=", recordType)
        .where("recordId", "=", sql<string>`any(${recordIds})`)
        .execute();
}

/**
 * Scans a scope from its newest entry if the scope is small or the words are frequent in it, and
 * otherwise sorts the matches of the inverted index. The planner cannot estimate a frequency within
 * one scope, so the query counts it: first among the newest entries, then in the inverted index.
 */
export function createRecordLister(
    database: Database,
    { cipher, recordType }: Omit<RecordIndex, "orgId">,
    scopeIds: string[],
    requiredTag?: number,
): ListCandidates {
    return async ({ before, limit, queryWords }) => {
        const tokenLists = tokenizeQuery(cipher.indexKeys, queryWords).map((tokens) =>
            tokens.concat(requiredTag ?? []),
        );
        const hasTokens = sql.join(
            tokenLists.map((tokens) => sql`tokens @> ${tokens}`),
            sql` OR `,
        );
        const hasScopedTokens = sql.join(
            tokenLists.map(
                (tokens) => sql`get_scoped_tokens(record_type, scope_id, tokens)
                    @> get_scoped_tokens(${recordType}, scopes.id, ${tokens})`,
            ),
            sql` OR `,
        );
        const isInRange = sql`scope_id = scopes.id AND record_type = ${recordType}
            AND ${compareSortKey("<", before)}`;
        const selectNewest = (entryCount: number | null) => sql`
            SELECT record_id, sort_time, tokens FROM search_entries WHERE ${isInRange}
            ORDER BY ${NEWEST_FIRST} LIMIT ${createOpaqueLimit(entryCount)}`;
        const probedCount = limit * PROBED_ENTRIES_PER_CANDIDATE;
        const { rows } = await sql<SortKey>`
            SELECT DISTINCT entries.*
            FROM unnest(${scopeIds}::uuid[]) AS scopes (id), LATERAL (
                WITH newest_entries AS (${selectNewest(probedCount)}), matches AS (
                    SELECT record_id, record_type, scope_id, sort_time FROM search_entries
                    WHERE ${hasScopedTokens} LIMIT ${MAX_SORTED_MATCH_COUNT + 1}
                ), strategy AS (
                    SELECT count(*) < ${probedCount}
                        OR count(*) FILTER (WHERE ${hasTokens}) >= ${limit}
                        OR (SELECT count(*) FROM matches) > ${MAX_SORTED_MATCH_COUNT} AS is_scan_cheap
                    FROM newest_entries
                )
                SELECT record_id, sort_time FROM matches
                WHERE NOT (SELECT is_scan_cheap FROM strategy) AND ${isInRange}
                UNION ALL (
                    SELECT record_id, sort_time FROM (${selectNewest(null)}) AS all_entries
                    WHERE (SELECT is_scan_cheap FROM strategy) AND (${hasTokens})
                    ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
                )
            ) AS entries
            ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
        `.execute(database);
        return { candidates: rows };
    };
}
