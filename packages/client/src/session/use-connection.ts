import type { ConnectionState } from "../realtime";

import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useClient, useSession } from "./use-session";

export function useIsOnline(): boolean {
    const { network } = useClient().platform;
    const subscribe = useCallback((listener: () => void) => network.subscribe(listener), [network]);
    return useSyncExternalStore(subscribe, () => network.isOnline());
}

export function useConnectionState(): ConnectionState {
    return useStore(useSession().realtime.store);
}
