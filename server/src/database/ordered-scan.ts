import type { RawBuilder } from "kysely";

import { sql } from "kysely";

/**
 * A LIMIT for a subquery that runs once for each scope. The planner assumes a scope of average size.
 * If that is below a constant limit, it reads and sorts the whole scope, however large this one is.
 * For a limit that it cannot evaluate, it prefers the index that yields the rows in order.
 * A null `rowCount` is no limit.
 */
export function createOpaqueLimit(rowCount: number | null): RawBuilder<number> {
    return sql`(SELECT ${rowCount}::integer)`;
}
