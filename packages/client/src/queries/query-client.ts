import type { Query } from "@tanstack/react-query";

import type { TableName } from "../database";
import type { NetworkMonitor } from "../platform";

import { QueryClient } from "@tanstack/react-query";

import { isTransientError } from "../api";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

declare module "@tanstack/react-query" {
    interface Register {
        /** `tables` marks a query of the local database, and lists the tables that it reads. */
        queryMeta: { tables?: readonly TableName[] };
    }
}

/**
 * `networkMode: "always"` makes a request fail with `network_error` while offline. A paused one
 * would leave its screen loading, with no action for the member.
 */
export function createQueryClient(network: NetworkMonitor): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                networkMode: "always",
                staleTime: STALE_TIME_MS,
                // Collecting a query would also remove it from the offline cache.
                gcTime: Infinity,
                retry: (failureCount, error) =>
                    failureCount < MAX_RETRY_COUNT && network.isOnline() && isTransientError(error),
            },
            // A finished mutation keeps its variables, which can hold a password.
            mutations: { networkMode: "always", gcTime: 0 },
        },
    });
}

export function isServerQuery(query: Query): boolean {
    return query.meta?.tables === undefined;
}
