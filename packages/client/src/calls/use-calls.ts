import type { UseQueryResult } from "@tanstack/react-query";

import type { Call, RecentCall, UpcomingCall } from "../api";
import type { PagedList } from "../session";

import { useQuery } from "@tanstack/react-query";

import { useConnectionState, usePagedList, useSession } from "../session";

const CALLS_KEY = ["calls"];
/** Changes with every join and departure, and is therefore a resource of its own. */
const LIVE_CALLS_KEY = ["live-calls"];
/** Keeps live state out of the offline cache, where it would show calls that ended long ago. */
const LIVE_STATE_GC_TIME_MS = 60_000;

export function useLiveCalls(): PagedList<Call> {
    const { api } = useSession();
    return usePagedList({
        queryKey: LIVE_CALLS_KEY,
        fetchPage: (cursor) => api.listLiveCalls({ cursor }),
        gcTime: LIVE_STATE_GC_TIME_MS,
    });
}

/** The call that rings this member now. */
export function useIncomingCall(): Call | undefined {
    const { userId } = useSession();
    const isConnected = useConnectionState() === "connected";
    return useLiveCalls().data?.find((call) => isConnected && call.ringingUserId === userId);
}

export function useUpcomingCalls(): PagedList<UpcomingCall> {
    const { api } = useSession();
    return usePagedList({
        queryKey: [...CALLS_KEY, "upcoming"],
        fetchPage: (cursor) => api.listUpcomingCalls({ cursor }),
    });
}

export function useRecentCalls(channelId?: string): PagedList<RecentCall> {
    const { api } = useSession();
    return usePagedList({
        queryKey: [...CALLS_KEY, "recent", channelId ?? null],
        fetchPage: (cursor) => api.listRecentCalls({ channelId, cursor }),
    });
}

export function useCall(callId: string): UseQueryResult<Call> {
    const { api } = useSession();
    return useQuery({
        queryKey: [...LIVE_CALLS_KEY, callId],
        queryFn: async () => (await api.getCall(callId)).data,
        gcTime: 0,
    });
}
