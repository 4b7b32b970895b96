import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { MemberErasure } from "../api";

import { useMutation, useQuery } from "@tanstack/react-query";

import { useSession } from "../session";

export function useErasure(userId: string): UseQueryResult<MemberErasure> {
    const { api } = useSession();
    return useQuery({
        queryKey: ["erasure", userId],
        queryFn: async () => (await api.getErasure(userId)).data,
    });
}

/** The mutation takes the id of the heir. */
export function useEraseMember(userId: string): UseMutationResult<unknown, Error, string> {
    const { api, services } = useSession();
    return useMutation({
        mutationFn: (heirId) => api.eraseMember(userId, { heirId }),
        onSuccess: () => services.members.syncMembers(),
    });
}
