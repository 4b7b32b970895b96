import type { SelectQueryBuilder } from "kysely";

import type { DB } from "./schema.generated.ts";

import { sql } from "kysely";

export async function countRows<Table extends keyof DB>(
    query: SelectQueryBuilder<DB, Table, object>,
): Promise<number> {
    const { rowCount } = await query
        .select(sql<number>`count(*)`.as("rowCount"))
        .$castTo<{ rowCount: number }>()
        .executeTakeFirstOrThrow();
    return rowCount;
}
