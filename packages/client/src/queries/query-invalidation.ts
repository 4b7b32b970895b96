import type { QueryClient, QueryFilters } from "@tanstack/react-query";

import type { DatabaseHandle } from "../database";
import type { Platform, Unsubscribe } from "../platform";
import type { Realtime } from "../realtime";

import { combineSubscriptions } from "../platform";
import { isServerQuery } from "./query-client";

interface InvalidationOptions extends Pick<DatabaseHandle, "onCommit"> {
    queryClient: QueryClient;
    realtime: Realtime;
    platform: Pick<Platform, "lifecycle">;
}

/** Refetches queries whose source may have changed, until the returned function is called. */
export function startQueryInvalidation(options: InvalidationOptions): Unsubscribe {
    const { queryClient, realtime, platform, onCommit } = options;

    // Invalidation alone would adopt the result of a first fetch that began before the change.
    async function refetchQueries(filters: QueryFilters): Promise<void> {
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
    }

    const subscriptions = [
        onCommit((tableNames) => {
            void refetchQueries({
                predicate: ({ meta }) =>
                    meta?.tables?.some((name) => tableNames.has(name)) ?? false,
            });
        }),
        realtime.on("resource:changed", ({ resource }) => {
            void refetchQueries({ queryKey: [resource] });
        }),
        realtime.onConnect(() => void refetchQueries({ predicate: isServerQuery })),
        realtime.on("byok:status", ({ byokStatus }) => {
            if (byokStatus !== "unreachable") {
                void refetchQueries({ predicate: ({ state }) => state.status === "error" });
            }
        }),
        platform.lifecycle.subscribe((isForeground) => {
            if (isForeground) void queryClient.refetchQueries({ type: "active", stale: true });
        }),
    ];
    return combineSubscriptions(subscriptions);
}
