import type { CreateSocket } from "@kontor/client/realtime";
import type { AddressInfo } from "node:net";

import { once } from "node:events";
import { createServer } from "node:http";

import { createSocketIoSocket } from "@kontor/client/realtime";
import { Server } from "socket.io";
import { io } from "socket.io-client";

interface BufferedEvent {
    name: string;
    /** Sends the event to the client. Each further call repeats it. */
    deliver: () => void;
}

export interface SocketStandIn {
    /** Pass it to one client, whose socket then connects to the stand-in. */
    createSocket: CreateSocket;
    /** The server's events, oldest first. None reaches the client until a test delivers it. */
    bufferedEvents: BufferedEvent[];
    close: () => Promise<void>;
}

/**
 * An in-memory Socket.IO server with Kontor's events, on which a test drops, repeats and reorders
 * them. It forwards client events to the real server, so that the chat rules exist only once.
 */
export async function startSocketStandIn(serverUrl: string): Promise<SocketStandIn> {
    const bufferedEvents: BufferedEvent[] = [];
    const httpServer = createServer();
    const socketServer = new Server(httpServer, { transports: ["websocket"] });

    socketServer.on("connection", (clientSocket) => {
        const serverSocket = io(serverUrl, {
            auth: clientSocket.handshake.auth,
            forceNew: true,
            reconnection: false,
            transports: ["websocket"],
        });
        clientSocket.onAny((name: string, ...payloadAndCallback: unknown[]) => {
            serverSocket.emit(name, ...payloadAndCallback);
        });
        serverSocket.onAny((name: string, payload: unknown) => {
            bufferedEvents.push({ name, deliver: () => clientSocket.emit(name, payload) });
        });
        clientSocket.on("disconnect", () => serverSocket.close());
        serverSocket.on("disconnect", () => clientSocket.disconnect());
        serverSocket.on("connect_error", () => clientSocket.disconnect());
    });
    await once(httpServer.listen(0, "127.0.0.1"), "listening");
    const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

    return {
        bufferedEvents,
        createSocket: (_serverUrl, getAccessToken) => createSocketIoSocket(url, getAccessToken),
        close: () => socketServer.close(),
    };
}
