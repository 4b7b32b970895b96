import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { ExpiredCounts, RetentionPolicy } from "../api";

import { useMutation, useQuery } from "@tanstack/react-query";

import { useSession } from "../session";
import { createPolicyQuery, POLICY_KEY } from "./policy";

export function useRetentionPolicy(): UseQueryResult<RetentionPolicy> {
    return useQuery(createPolicyQuery(useSession().api));
}

export function usePreviewRetentionPolicy(): UseMutationResult<
    ExpiredCounts,
    Error,
    RetentionPolicy
> {
    const { api } = useSession();
    return useMutation({
        mutationFn: async (policy) => (await api.previewRetentionPolicy(policy)).data,
    });
}

export function useSetRetentionPolicy(): UseMutationResult<unknown, Error, RetentionPolicy> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: (policy) => api.setRetentionPolicy(policy),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: POLICY_KEY }),
    });
}
