import type { Client, SessionState } from "./client";
import type { Session } from "./session-context";

import { createContext } from "react";

interface ClientContextValue {
    client: Client;
    state: SessionState;
    /** Outlives its session, so that a closing screen or sheet can render a last time. */
    latestSession: Session | null;
}

export const ClientContext = createContext<ClientContextValue | null>(null);
