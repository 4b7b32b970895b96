import type { AddressInfo, Socket } from "node:net";

import { once } from "node:events";
import { connect, createServer } from "node:net";

/** With `drop-responses`, the server receives requests and the client receives nothing. */
type ProxyMode = "forward" | "drop-responses" | "refuse";

export interface TcpProxy {
    url: string;
    setMode: (mode: ProxyMode) => void;
    close: () => void;
}

/** Sits between one client and the test server, so that a test can cut HTTP and the socket. */
export async function startTcpProxy(serverUrl: string): Promise<TcpProxy> {
    const { hostname, port } = new URL(serverUrl);
    const clientSockets = new Set<Socket>();
    let mode: ProxyMode = "forward";

    const proxy = createServer({ noDelay: true }, (clientSocket) => {
        if (mode === "refuse") {
            clientSocket.destroy();
            return;
        }
        const serverSocket = connect({ host: hostname, port: Number(port), noDelay: true });
        clientSockets.add(clientSocket);
        clientSocket.pipe(serverSocket);
        clientSocket.on("error", () => serverSocket.destroy());
        clientSocket.on("close", () => {
            clientSockets.delete(clientSocket);
            serverSocket.destroy();
        });
        serverSocket.on("data", (chunk) => {
            if (mode === "forward") clientSocket.write(chunk);
        });
        serverSocket.on("error", () => clientSocket.destroy());
        serverSocket.on("close", () => clientSocket.end());
    });
    await once(proxy.listen(0, "127.0.0.1"), "listening");

    function setMode(nextMode: ProxyMode): void {
        // A stream with dropped bytes cannot continue.
        if (nextMode === "refuse" || mode === "drop-responses") {
            for (const socket of clientSockets) socket.destroy();
        }
        mode = nextMode;
    }

    return {
        url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
        setMode,
        close() {
            setMode("refuse");
            proxy.close();
        },
    };
}
