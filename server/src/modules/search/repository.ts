import type { Database } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { RecordType } from "./schemas.ts";

import { sql } from "kysely";

import { createTokenizer, extractWords } from "./tokens.ts";

/** One org's records of one type. */
export interface SearchIndex {
    cipher: RecordCipher;
    orgId: string;
    recordType: RecordType;
}

interface IndexedRecord {
    id: string;
    /** What grants access to the record, such as its channel or its owner. */
    scopeId: string;
    /** Results are ordered by this time, newest first. */
    sortTime: Date;
    text: string;
}

export interface Candidate {
    recordId: string;
    sortTime: Date;
}

interface CandidateQuery {
    before: Candidate | null;
    limit: number;
    scopeIds: string[];
    words: string[];
}

/** Adds or replaces the entries of `records`, whose ids must be distinct. */
export async function indexRecords(
    database: Database,
    { cipher, orgId, recordType }: SearchIndex,
    records: IndexedRecord[],
): Promise<void> {
    const tokenizeWords = createTokenizer(cipher.currentIndexKey);
    const entries = records.map(({ text, ...record }) => ({
        ...record,
        tokens: tokenizeWords(extractWords(text)),
    }));
    await sql`
        INSERT INTO search_entries (org_id, record_type, record_id, scope_id, sort_time, tokens)
        SELECT ${orgId}, ${recordType}, entries.*
        FROM json_to_recordset(${JSON.stringify(entries)})
            AS entries (id uuid, "scopeId" uuid, "sortTime" timestamptz, tokens integer[])
        ON CONFLICT (record_id, record_type) DO UPDATE
        SET scope_id = excluded.scope_id, sort_time = excluded.sort_time, tokens = excluded.tokens
    `.execute(database);
}

export async function removeRecords(
    database: Database,
    { orgId, recordType }: Omit<SearchIndex, "cipher">,
    recordIds: string[],
): Promise<void> {
    await database
        .deleteFrom("searchEntries")
        .where("orgId", "=", orgId)
        .where("recordType", "=", recordType)
        .where("recordId", "=", sql<string>`any(${recordIds})`)
        .execute();
}

/** Lists the entries that have the token of each of `words`, newest first. */
export function listCandidates(
    database: Database,
    { cipher, orgId, recordType }: SearchIndex,
    { before, limit, scopeIds, words }: CandidateQuery,
): Promise<Candidate[]> {
    const tokenConditions = cipher.indexKeys.map(
        (indexKey) => sql<boolean>`tokens @> ${createTokenizer(indexKey)(words)}`,
    );
    let query = database
        .selectFrom("searchEntries")
        .select(["recordId", "sortTime"])
        .where("orgId", "=", orgId)
        .where("recordType", "=", recordType)
        .where("scopeId", "=", sql<string>`any(${scopeIds})`)
        .where((builder) => builder.or(tokenConditions))
        .orderBy("sortTime", "desc")
        .orderBy("recordId", "desc")
        .limit(limit);
    if (before) {
        query = query.where(
            sql<boolean>`(sort_time, record_id) < (${before.sortTime}, ${before.recordId})`,
        );
    }
    return query.execute();
}
