import type { RawBuilder } from "kysely";

import { sql } from "kysely";

/** The position of an entry. Results are in descending order of it. */
export interface SortKey {
    recordId: string;
    sortTime: Date;
}

export interface CandidateQuery {
    before: SortKey | null;
    limit: number;
    queryWords: string[];
}

export interface CandidateBatch {
    candidates: SortKey[];
    /** Set if the scan reached its own limit at this position, before it found `limit` candidates. */
    scanEnd?: SortKey;
}

/** Lists the entries that have the tokens of all `queryWords`, newest first. */
export type ListCandidates = (query: CandidateQuery) => Promise<CandidateBatch>;

export const NEWEST_FIRST = sql`sort_time DESC, record_id DESC`;

/** A null `sortKey` is no bound. */
export function compareSortKey(operator: "<" | ">=", sortKey: SortKey | null): RawBuilder<boolean> {
    return sortKey === null
        ? sql`true`
        : sql`(sort_time, record_id) ${sql.raw(operator)} (${sortKey.sortTime}, ${sortKey.recordId})`;
}
