import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

import type { Database, Migration } from "../database";
import type { Platform, Unsubscribe } from "../platform";

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

declare module "../database/tables" {
    interface LocalTables {
        cachedQueries: { queryKey: string; data: string; updatedAt: number };
    }
}

export const queryMigrations: Migration[] = [
    {
        name: "queries-0001-cache",
        statements: [
            `create table cached_queries (
                query_key text primary key,
                data text not null,
                updated_at integer not null
            )`,
        ],
    },
];

interface PersistenceOptions {
    database: Database;
    queryClient: QueryClient;
    platform: Pick<Platform, "logger">;
}

/** Fills the cache before the first render, so that screens open offline with their content. */
export async function restoreQueries({ database, queryClient }: PersistenceOptions): Promise<void> {
    await database
        .deleteFrom("cachedQueries")
        .where("updatedAt", "<", Date.now() - MAX_CACHE_AGE_MS)
        .execute();
    const rows = await database.selectFrom("cachedQueries").selectAll().execute();
    for (const { queryKey, data, updatedAt } of rows) {
        queryClient.setQueryData(JSON.parse(queryKey) as QueryKey, JSON.parse(data), { updatedAt });
    }
}

/**
 * Stores each query in a row of its own, so that one change writes one row. A query that sets a
 * `gcTime`, as local queries and searches do, is not stored.
 */
export function startQueryPersistence({
    database,
    queryClient,
    platform,
}: PersistenceOptions): Unsubscribe {
    function logFailure(error: unknown): void {
        platform.logger.warn("Writing the query cache failed", error);
    }

    return queryClient.getQueryCache().subscribe((event) => {
        const query = event.query as Query;
        if (query.gcTime !== Infinity) return;
        if (event.type === "removed") {
            deleteQuery(database, query).catch(logFailure);
        } else if (event.type === "updated" && event.action.type === "success") {
            saveQuery(database, query).catch(logFailure);
        }
    });
}

async function saveQuery(database: Database, { queryHash, state }: Query): Promise<void> {
    // `queryHash` is the query key as JSON with sorted properties.
    const row = {
        queryKey: queryHash,
        data: JSON.stringify(state.data),
        updatedAt: state.dataUpdatedAt,
    };
    await database.replaceInto("cachedQueries").values(row).execute();
}

async function deleteQuery(database: Database, { queryHash }: Query): Promise<void> {
    await database.deleteFrom("cachedQueries").where("queryKey", "=", queryHash).execute();
}
