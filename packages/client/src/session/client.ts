import type { StoreApi } from "zustand/vanilla";

import type { Api, OrgDiscovery } from "../api";
import type { Platform } from "../platform";
import type { Session } from "./session-context";

export type SessionEndReason = "session_expired" | "device_revoked" | "deactivated";

export type SessionState =
    | { status: "restoring" }
    /** The device's storage is unreadable. `start` tries again, and `signOut` erases it. */
    | { status: "failed" }
    | { status: "signed-out"; reason: SessionEndReason | null }
    | { status: "signed-in"; session: Session };

export interface Client {
    platform: Platform;
    store: StoreApi<SessionState>;
    /** The address for the next sign-in. A session keeps the address that it began with. */
    serverUrlStore: StoreApi<string>;
    /** Restores the stored session. It needs no network and never rejects. */
    start: () => Promise<void>;
    /** Releases the socket, timers and database. The session stays stored. */
    stop: () => Promise<void>;
    /** Rejects if `normalizeServerUrl` returns `null` for `input`. */
    setServerUrl: (input: string) => Promise<void>;
    getPublicApi: () => Api;
    discover: (email: string) => Promise<OrgDiscovery>;
    signIn: (input: { email: string; password: string }) => Promise<void>;
    /** Opens the identity provider's page, and settles after it has closed. */
    signInWithSso: (email: string) => Promise<void>;
    acceptInvitation: (input: {
        token: string;
        displayName: string;
        password: string;
    }) => Promise<void>;
    /** Erases all local data, unsent work included, whether or not the server is reachable. */
    signOut: () => Promise<void>;
}
