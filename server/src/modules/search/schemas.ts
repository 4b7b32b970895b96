import type { z } from "zod";

import { pageQuerySchema } from "../../api/pagination.ts";
import { textSchema } from "../../api/schemas.ts";

const MAX_SEARCH_QUERY_LENGTH = 200;

/** A feature adds the name of its records here. */
export type RecordType = "drive_item" | "mail" | "task";

export const searchQuerySchema = pageQuerySchema.extend({
    query: textSchema.min(1).max(MAX_SEARCH_QUERY_LENGTH),
});

export type SearchQuery = z.output<typeof searchQuerySchema>;
