import type { RequestListener, Server } from "node:http";

import { createServer } from "node:http";

/**
 * Exceeds the idle timeouts of Caddy (2 minutes) and Android (5 minutes). If the server closed an
 * idle connection first, a request that is already in transit on it would fail.
 */
const KEEP_ALIVE_TIMEOUT_MS = 6 * 60_000;
/** The app allows as much for an upload part. Node's default would end a slow one after 5 minutes. */
const RECEIVE_TIMEOUT_MS = 30 * 60_000;
/** With the 30 seconds for running jobs, a shutdown fits a grace period of one minute. */
export const DRAIN_TIMEOUT_MS = 25_000;

/** `close` alone waits for a busy keep-alive connection, on which a proxy can keep sending requests. */
export function createHttpServer(listener: RequestListener): Server {
    const server = createServer(
        { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: RECEIVE_TIMEOUT_MS },
        listener,
    );

    function closeDrainedConnections(): void {
        if (!server.listening) {
            server.closeIdleConnections();
        }
    }
    return server.on("request", (_request, response) => {
        response.on("finish", closeDrainedConnections);
    });
}

/** Runs `closeServer`, and closes the connections that are still busy after DRAIN_TIMEOUT_MS. */
export async function drainHttpServer(
    server: Server,
    closeServer: () => Promise<void>,
): Promise<void> {
    const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await closeServer();
    clearTimeout(timer);
}
