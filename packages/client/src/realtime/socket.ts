import type { Acknowledgements, ClientEvents, ServerEvents } from "../api";

import { io } from "socket.io-client";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export type RequestName = keyof ClientEvents;

/** The part of a Socket.IO client socket that the client uses. */
export interface RealtimeSocket {
    readonly connected: boolean;
    connect(): unknown;
    disconnect(): unknown;
    on(name: "connect" | "disconnect", listener: () => void): unknown;
    on(name: "connect_error", listener: (error: Error) => void): unknown;
    on<Name extends keyof ServerEvents>(
        name: Name,
        listener: (payload: ServerEvents[Name]) => void,
    ): unknown;
    off(name: string, listener: unknown): unknown;
    emit<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): unknown;
    /** Rejects on timeout and on disconnection. */
    emitWithAck<Name extends RequestName>(
        name: Name,
        payload: ClientEvents[Name],
    ): Promise<Acknowledgements[Name]>;
}

export type CreateSocket = (serverUrl: string, getAccessToken: () => string) => RealtimeSocket;

export function createSocketIoSocket(
    serverUrl: string,
    getAccessToken: () => string,
): RealtimeSocket {
    return io(serverUrl, {
        ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
        auth: (sendAuth) => {
            sendAuth({ token: getAccessToken() });
        },
        autoConnect: false,
        forceNew: true,
        // Socket.IO does not reconnect after a refused handshake or a close by the server, so
        // `maintainConnection` handles every case.
        reconnection: false,
        transports: ["websocket"],
    });
}
