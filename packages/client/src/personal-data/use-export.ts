import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { MemberExport } from "../api";

import { useMutation, useQuery } from "@tanstack/react-query";

import { useSession } from "../session";

const EXPORT_KEY = ["export"];
const PROGRESS_INTERVAL_MS = 1000;

export function useLatestExport(): UseQueryResult<MemberExport | null> {
    const { api } = useSession();
    return useQuery({
        queryKey: EXPORT_KEY,
        queryFn: async () => (await api.getExport()).data.latestExport,
        refetchInterval: ({ state }) => state.data?.status === "running" && PROGRESS_INTERVAL_MS,
    });
}

export function useStartExport(): UseMutationResult<unknown, Error, void> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: async () =>
            queryClient.setQueryData(EXPORT_KEY, (await api.startExport()).data.latestExport),
    });
}
