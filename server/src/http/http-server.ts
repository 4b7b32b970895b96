import type { RequestListener, Server } from "node:http";

import { createServer } from "node:http";

/** `close` alone waits for a busy keep-alive connection, on which a proxy can keep sending requests. */
export function createHttpServer(listener: RequestListener): Server {
    const server = createServer(listener);

    function closeDrainedConnections(): void {
        if (!server.listening) {
            server.closeIdleConnections();
        }
    }
    return server.on("request", (_request, response) => {
        response.on("finish", closeDrainedConnections);
    });
}
