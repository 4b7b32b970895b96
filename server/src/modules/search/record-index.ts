// The index of all records but messages: an inverted index for each scope.
import type { Database } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { ListCandidates, SortKey } from "./candidates.ts";
import type { RecordType } from "./schemas.ts";

import { sql } from "kysely";

import { compareSortKey, NEWEST_FIRST } from "./candidates.ts";
import { createTokenizer, tokenizeQuery } from "./tokens.ts";

/** A scope with more matches than this is scanned from its newest entry, which soon fills a page. */
const MAX_SORTED_MATCH_COUNT = 1000;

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
    text: string;
}

/** Adds or replaces the entries of `records`, whose ids must be distinct. */
export async function indexRecords(
    database: Database,
    { cipher, orgId, recordType }: RecordIndex,
    records: IndexedRecord[],
): Promise<void> {
    const tokenizeText = createTokenizer(cipher.currentIndexKey);
    const entries = records.map(({ id, scopeIds, sortTime, text }) => ({
        id,
        scopeIds: [...new Set(scopeIds)],
        sortTime,
        tokens: tokenizeText(text),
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

export function createRecordLister(
    database: Database,
    { cipher, recordType }: Omit<RecordIndex, "orgId">,
    scopeIds: string[],
): ListCandidates {
    return async ({ before, limit, queryWords }) => {
        const tokenLists = tokenizeQuery(cipher.indexKeys, queryWords);
        const hasScopedTokens = tokenLists.map(
            (tokens) => sql`get_scoped_tokens(record_type, scope_id, tokens)
                @> get_scoped_tokens(${recordType}, scopes.id, ${tokens})`,
        );
        const hasTokens = tokenLists.map((tokens) => sql`tokens @> ${tokens}`);
        const isInScope = sql`scope_id = scopes.id AND record_type = ${recordType}`;
        const isBefore = compareSortKey("<", before);
        const hasFewMatches = sql`(SELECT count(*) <= ${MAX_SORTED_MATCH_COUNT} FROM matches)`;
        // The planner cannot estimate a token's frequency in one scope, so the query counts it.
        const { rows } = await sql<SortKey>`
            SELECT DISTINCT entries.*
            FROM unnest(${scopeIds}::uuid[]) AS scopes (id), LATERAL (
                WITH matches AS MATERIALIZED (
                    SELECT record_id, record_type, scope_id, sort_time FROM search_entries
                    WHERE ${sql.join(hasScopedTokens, sql` OR `)}
                    LIMIT ${MAX_SORTED_MATCH_COUNT + 1}
                )
                SELECT record_id, sort_time FROM matches
                WHERE ${hasFewMatches} AND ${isInScope} AND ${isBefore}
                UNION ALL (
                    SELECT record_id, sort_time FROM search_entries
                    WHERE NOT ${hasFewMatches} AND ${isInScope} AND ${isBefore}
                        AND (${sql.join(hasTokens, sql` OR `)})
                    ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
                )
            ) AS entries
            ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
        `.execute(database);
        return { candidates: rows };
    };
}
