import type { Page } from "../../api/pagination.ts";
import type { Database } from "../../database/database.ts";
import type { SearchIndex } from "./repository.ts";
import type { SearchQuery } from "./schemas.ts";

import { z } from "zod";

import { encodeCursor, parseCursor } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { listCandidates } from "./repository.ts";
import { extractWords, matchesWords, selectLookupWords } from "./tokens.ts";

const SECOND_BATCH_SIZE = 200;
const MAX_CANDIDATES_PER_REQUEST = 1000;

const cursorSchema = z.object({
    recordId: idSchema,
    sortTime: timestampSchema.transform((timestamp) => new Date(timestamp)),
});

interface SearchOptions<Item> extends SearchQuery {
    /** The scopes that the caller may read. */
    scopeIds: string[];
    /** Returns the decrypted records in any order. It may omit those that the caller may not read. */
    loadItems: (recordIds: string[]) => Promise<Item[]>;
    getText: (item: Item) => string;
}

/**
 * Finds the records in which each word of `query` starts a word, newest first. A request checks at
 * most `MAX_CANDIDATES_PER_REQUEST` candidates, so a short or empty page can have a `nextCursor`.
 */
export async function searchRecords<Item extends { id: string }>(
    database: Database,
    index: SearchIndex,
    { cursor, getText, limit, loadItems, query, scopeIds }: SearchOptions<Item>,
): Promise<Page<Item>> {
    const queryWords = extractWords(query);
    const items: Item[] = [];
    if (queryWords.length === 0) {
        return { items, nextCursor: null };
    }

    const lookup = { scopeIds, words: selectLookupWords(queryWords) };
    let before = parseCursor(cursorSchema, cursor);
    // Most candidates match, so the first batch is only one page and the row that shows a next one.
    const firstBatchSize = limit + 1;
    const lastBatchSize = MAX_CANDIDATES_PER_REQUEST - firstBatchSize - SECOND_BATCH_SIZE;
    for (const batchSize of [firstBatchSize, SECOND_BATCH_SIZE, lastBatchSize]) {
        const candidates = await listCandidates(database, index, {
            ...lookup,
            before,
            limit: batchSize,
        });
        const loadedItems = await loadItems(candidates.map((candidate) => candidate.recordId));
        const itemsById = new Map(loadedItems.map((item) => [item.id, item]));
        for (const candidate of candidates) {
            const item = itemsById.get(candidate.recordId);
            if (item && matchesWords(getText(item), queryWords)) {
                if (items.length === limit) {
                    return { items, nextCursor: encodeCursor(before) };
                }
                items.push(item);
            }
            before = candidate;
        }
        if (candidates.length < batchSize) {
            return { items, nextCursor: null };
        }
    }
    return { items, nextCursor: encodeCursor(before) };
}
