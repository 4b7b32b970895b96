import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { ConnectOrgKeyBody, OrgKeyState, ReplaceOrgKeyTokenBody } from "../api";

import { useQuery } from "@tanstack/react-query";

import { useSession } from "../session";
import { useStateMutation } from "./use-state-mutation";

const QUERY_KEY = ["org-key"];
// Socket events announce status changes, but neither progress nor routine verifications.
const REWRAP_POLL_INTERVAL_MS = 1000;
const IDLE_POLL_INTERVAL_MS = 60_000;

type OrgKeyMutation<Input = void> = UseMutationResult<OrgKeyState, Error, Input>;

export function useOrgKey(): UseQueryResult<OrgKeyState> {
    const { api } = useSession();
    return useQuery({
        queryKey: QUERY_KEY,
        queryFn: async () => (await api.getOrgKey()).data,
        refetchInterval: ({ state }) =>
            state.data?.rewrap ? REWRAP_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
        staleTime: 0,
    });
}

export function useVerifyOrgKey(): OrgKeyMutation {
    return useStateMutation(QUERY_KEY, (api) => api.verifyOrgKey());
}

export function useRotateOrgKey(): OrgKeyMutation {
    return useStateMutation(QUERY_KEY, (api) => api.rotateOrgKey());
}

export function useConnectOrgKey(): OrgKeyMutation<ConnectOrgKeyBody> {
    return useStateMutation(QUERY_KEY, (api, key) => api.connectOrgKey(key));
}

export function useReplaceOrgKeyToken(): OrgKeyMutation<ReplaceOrgKeyTokenBody> {
    return useStateMutation(QUERY_KEY, (api, access) => api.replaceOrgKeyToken(access));
}

export function useDisconnectOrgKey(): OrgKeyMutation {
    return useStateMutation(QUERY_KEY, (api) => api.disconnectOrgKey());
}
