import { z } from "zod";

import { ApiError } from "./api-error.ts";
import { parseInput } from "./parse-input.ts";

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_CURSOR_LENGTH = 2000;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export const pageQuerySchema = z.object({
    cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item>(
    itemSchema: z.ZodType<Item>,
    id: string,
): z.ZodType<Page<Item>> {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** `rows` must come from a query with `limit + 1`: the extra row shows that a next page exists. */
export function createPage<Row>(
    rows: Row[],
    limit: number,
    getSortKey: (row: Row) => unknown,
): Page<Row> {
    const items = rows.slice(0, limit);
    const lastItem = items.at(-1);
    if (rows.length <= limit || lastItem === undefined) {
        return { items, nextCursor: null };
    }
    return { items, nextCursor: encodeCursor(getSortKey(lastItem)) };
}

export function encodeCursor(sortKey: unknown): string {
    return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

/** Returns the sort key that `createPage` encoded, or null for the first page. */
export function parseCursor<SortKey>(
    sortKeySchema: z.ZodType<SortKey>,
    cursor: string | undefined,
): SortKey | null {
    if (cursor === undefined) {
        return null;
    }
    try {
        return parseInput(sortKeySchema, JSON.parse(Buffer.from(cursor, "base64url").toString()));
    } catch {
        throw new ApiError("invalid_request", "cursor is not a nextCursor value of this list");
    }
}
