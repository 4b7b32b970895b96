import type { Page } from "../../api/pagination.ts";
import type { ListCandidates, SortKey } from "./candidates.ts";
import type { SearchQuery } from "./schemas.ts";

import { z } from "zod";

import { encodeCursor, parseCursor } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { createMatcher, extractWords } from "./tokens.ts";

const MAX_CANDIDATES_PER_REQUEST = 1000;

const cursorSchema = z.object({
    recordId: idSchema,
    sortTime: timestampSchema.transform((timestamp) => new Date(timestamp)),
});

interface SearchSource<Item> {
    /** Covers the scopes that the caller may read. */
    listCandidates: ListCandidates;
    /** Returns the decrypted records in any order. It may omit those that the caller may not read. */
    loadItems: (recordIds: string[]) => Promise<Item[]>;
    getText: (item: Item) => string;
}

/**
 * Finds the records in which each word of `query` starts a word, newest first. The work of a
 * request is bounded, so a short or empty page can have a `nextCursor`.
 */
export async function searchRecords<Item extends { id: string }>(
    { cursor, limit, query }: SearchQuery,
    { getText, listCandidates, loadItems }: SearchSource<Item>,
): Promise<Page<Item>> {
    const queryWords = extractWords(query);
    const items: Item[] = [];
    if (queryWords.length === 0) {
        return { items, nextCursor: null };
    }

    const isMatch = createMatcher(queryWords);
    let before = parseCursor(cursorSchema, cursor);
    let lastMatch: SortKey | undefined;
    for (const batchSize of listBatchSizes(limit)) {
        const { candidates, scanEnd } = await listCandidates({
            before,
            limit: batchSize,
            queryWords,
        });
        const loadedItems = await loadItems(candidates.map((candidate) => candidate.recordId));
        const itemsById = new Map(loadedItems.map((item) => [item.id, item]));
        for (const candidate of candidates) {
            const item = itemsById.get(candidate.recordId);
            if (item && isMatch(getText(item))) {
                if (items.length === limit) {
                    return { items, nextCursor: encodeCursor(lastMatch) };
                }
                items.push(item);
                lastMatch = candidate;
            }
            before = candidate;
        }
        if (candidates.length < batchSize) {
            return { items, nextCursor: scanEnd ? encodeCursor(scanEnd) : null };
        }
    }
    return { items, nextCursor: encodeCursor(before) };
}

/** Most candidates match, so the first batch is one page and the row that shows a next one. */
function listBatchSizes(limit: number): number[] {
    const sizes = [limit + 1, Math.ceil(limit / 2), 200];
    return [
        ...sizes,
        sizes.reduce((remainder, size) => remainder - size, MAX_CANDIDATES_PER_REQUEST),
    ];
}
