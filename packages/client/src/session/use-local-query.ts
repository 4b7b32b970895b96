import type { UseQueryOptions, UseQueryResult } from "@tanstack/react-query";

import type { Database, TableName } from "../database";

import { useQuery } from "@tanstack/react-query";

import { useSession } from "./use-session";

interface LocalQueryOptions<Data, Selection> extends Pick<
    UseQueryOptions<Data, Error, Selection>,
    "queryKey" | "enabled" | "placeholderData" | "select" | "structuralSharing"
> {
    /** Every table that `query` reads, and those whose deletes cascade into them. */
    tables: readonly TableName[];
    /** Resolves `null`, not `undefined`, for a missing row. */
    query: (database: Database) => Promise<Data>;
}

/** Reads the local database, and again after each commit that changes one of `tables`. */
export function useLocalQuery<Data, Selection = Data>({
    queryKey,
    tables,
    query,
    ...options
}: LocalQueryOptions<Data, Selection>): UseQueryResult<Selection> {
    const { database } = useSession();
    return useQuery<Data, Error, Selection>({
        ...options,
        queryKey: ["local", ...queryKey],
        queryFn: () => query(database),
        meta: { tables },
        staleTime: Infinity,
        gcTime: 0,
    });
}
