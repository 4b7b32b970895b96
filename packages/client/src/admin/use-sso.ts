import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { SsoState, StartSsoTestBody, UpdateSsoBody } from "../api";

import { useMutation, useQuery } from "@tanstack/react-query";

import { requestAuthorization } from "../auth";
import { useSession } from "../session";
import { useStateMutation } from "./use-state-mutation";

const QUERY_KEY = ["sso"];

export function useSso(): UseQueryResult<SsoState> {
    const { api } = useSession();
    return useQuery({ queryKey: QUERY_KEY, queryFn: async () => (await api.getSso()).data });
}

export function useUpdateSso(): UseMutationResult<SsoState, Error, UpdateSsoBody> {
    return useStateMutation(QUERY_KEY, (api, options) => api.updateSso(options));
}

/** Runs a test sign-in. The server stores the settings if it passes. */
export function useTestSso(): UseMutationResult<SsoState, Error, StartSsoTestBody> {
    const { platform } = useSession();
    return useStateMutation(QUERY_KEY, async (api, settings) => {
        const { data: request } = await api.startSsoTest(settings);
        return api.completeSsoTest(await requestAuthorization(platform, request));
    });
}

export function useUnlinkSsoIdentity(): UseMutationResult<unknown, Error, string> {
    const { api } = useSession();
    return useMutation({ mutationFn: (userId) => api.unlinkSsoIdentity(userId) });
}
