import type { ReactNode } from "react";

import type { Client } from "./client";
import type { Session } from "./session-context";

import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { createQueryClient } from "../queries";
import { ClientContext } from "./client-context";

interface ClientProviderProps {
    client: Client;
    children: ReactNode;
}

/** Runs `client` while mounted. */
export function ClientProvider({ client, children }: ClientProviderProps): ReactNode {
    const state = useStore(client.store);
    const [publicQueryClient] = useState(() => createQueryClient(client.platform.network));
    const [latestSession, setLatestSession] = useState<Session | null>(null);
    const session = state.status === "signed-in" ? state.session : null;
    if (session && session !== latestSession) setLatestSession(session);

    useEffect(() => {
        void client.start();
        return () => void client.stop();
    }, [client]);

    const value = useMemo(() => ({ client, state, latestSession }), [client, state, latestSession]);
    return (
        <ClientContext value={value}>
            <QueryClientProvider client={session?.queryClient ?? publicQueryClient}>
                {children}
            </QueryClientProvider>
        </ClientContext>
    );
}
