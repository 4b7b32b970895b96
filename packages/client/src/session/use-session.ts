import type { Client, SessionState } from "./client";
import type { Session } from "./session-context";

import { use } from "react";
import { useStore } from "zustand";

import { ClientContext } from "./client-context";

export function useClient(): Client {
    return useClientContext().client;
}

export function useSessionState(): SessionState {
    return useClientContext().state;
}

/** For components that are mounted only while a member is signed in. */
export function useSession(): Session {
    const { latestSession } = useClientContext();
    if (!latestSession) throw new Error("useSession was called before sign-in");
    return latestSession;
}

export function useServerUrl(): string {
    return useStore(useClient().serverUrlStore);
}

function useClientContext() {
    const value = use(ClientContext);
    if (!value) throw new Error("A client hook was called outside ClientProvider");
    return value;
}
