import type { QueryClient, QueryObserverOptions } from "@tanstack/react-query";

import type { Api, RetentionPolicy, RetentionState } from "../api";

const DAY_MS = 24 * 60 * 60 * 1000;

export const POLICY_KEY = ["retention"];

export function createPolicyQuery(api: Api): QueryObserverOptions<RetentionState> {
    return { queryKey: POLICY_KEY, queryFn: async () => (await api.getRetentionPolicy()).data };
}

/**
 * The ISO time before which content has expired, or null if the cached policy has no `period`.
 * It counts from `serverTime`, because a device clock that is ahead would delete E2E history.
 */
export function findCutoff(queryClient: QueryClient, period: keyof RetentionPolicy): string | null {
    const state = queryClient.getQueryData<RetentionState>(POLICY_KEY);
    const dayCount = state?.[period];
    if (!state || !dayCount) return null;
    return new Date(Date.parse(state.serverTime) - dayCount * DAY_MS).toISOString();
}
