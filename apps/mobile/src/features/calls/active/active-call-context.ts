import type { CallSession } from "@kontor/client/calls";
import type { StoreApi } from "zustand";

import { createContext } from "react";

import { useRequiredContext } from "../../../use-required-context";

export interface CallTarget {
    callId: string;
    /** A guest has no session on the call's server, so none of the member hooks apply. */
    isGuest: boolean;
    serverUrl: string;
    title: string;
}

export interface ActiveCall extends CallTarget {
    session: CallSession;
    /** True while audio plays on the loudspeaker. */
    speakerStore: StoreApi<boolean>;
}

interface ActiveCallContextValue {
    call: ActiveCall | null;
    /** Leaves the previous call, if there is one. */
    setCall: (call: ActiveCall) => void;
    setIsRoomVisible: (isVisible: boolean) => void;
}

export const ActiveCallContext = createContext<ActiveCallContextValue | null>(null);

export function useActiveCall(): ActiveCallContextValue {
    return useRequiredContext(ActiveCallContext, "CallProvider");
}
