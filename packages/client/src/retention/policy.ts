import type { QueryClient, QueryObserverOptions } from "@tanstack/react-query";

import type { Api, RetentionPolicy } from "../api";

const DAY_MS = 24 * 60 * 60 * 1000;

export const POLICY_KEY = ["retention"];

export function createPolicyQuery(api: Api): QueryObserverOptions<RetentionPolicy> {
    return { queryKey: POLICY_KEY, queryFn: async () => (await api.getRetentionPolicy()).data };
}

/** The ISO time before which content has expired, or null if the cached policy has no `period`. */
export function findCutoff(queryClient: QueryClient, period: keyof RetentionPolicy): string | null {
    const dayCount = queryClient.getQueryData<RetentionPolicy>(POLICY_KEY)?.[period];
    return dayCount ? new Date(Date.now() - dayCount * DAY_MS).toISOString() : null;
}
