import type { ServerInfo } from "../api";

import { useQuery } from "@tanstack/react-query";

import { useSession } from "../session";

/** It refreshes on every connection, and therefore after a server upgrade. */
export function useServerInfo(): ServerInfo | undefined {
    const { api } = useSession();
    return useQuery({
        queryKey: ["server-info"],
        queryFn: async () => (await api.getServerInfo()).data,
    }).data;
}
