import type { QueryClient } from "@tanstack/react-query";

import type { Api } from "../api";
import type { Database } from "../database";
import type { Outbox } from "../outbox";
import type { Platform } from "../platform";
import type { Realtime } from "../realtime";

/** The dependencies of feature logic. They live from sign-in until the session ends. */
export interface SessionContext {
    api: Api;
    database: Database;
    realtime: Realtime;
    outbox: Outbox;
    queryClient: QueryClient;
    platform: Platform;
    serverUrl: string;
    userId: string;
    orgId: string;
    deviceId: string;
}

/** The lifecycle of a feature's long-lived service. */
export interface SessionService {
    /** Runs before the socket connects. It must not wait for the network. */
    start?(): Promise<void> | void;
    /** Runs after the socket closes, while the database is still open. */
    stop?(): Promise<void> | void;
    /** Removes what the feature stored outside the database. It can run without `start`. */
    erase?(): Promise<void> | void;
}

/** A feature adds its service by augmenting this interface from its own directory. */
export interface Services {}

export interface Session extends SessionContext {
    services: Services;
}
