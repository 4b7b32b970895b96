import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { Account, ChangePasswordBody, UpdateProfileBody } from "../api";

import { useMutation, useQuery } from "@tanstack/react-query";

import { useSession } from "../session";

export const ACCOUNT_KEY = ["account"];

export function useAccount(): UseQueryResult<Account> {
    const { api } = useSession();
    return useQuery({ queryKey: ACCOUNT_KEY, queryFn: async () => (await api.getAccount()).data });
}

export function useUpdateProfile(): UseMutationResult<void, Error, UpdateProfileBody> {
    const { api, queryClient, services } = useSession();
    return useMutation({
        async mutationFn(profile) {
            queryClient.setQueryData(ACCOUNT_KEY, (await api.updateProfile(profile)).data);
            await services.members.syncMembers();
        },
    });
}

export function useChangePassword(): UseMutationResult<unknown, Error, ChangePasswordBody> {
    const { api } = useSession();
    return useMutation({ mutationFn: (passwords) => api.changePassword(passwords) });
}

export function useAcknowledgePasswordReset(): UseMutationResult<unknown, Error, void> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: () => api.acknowledgePasswordReset(),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY }),
    });
}
