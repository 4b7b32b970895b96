import type { ClientErrorCode, RoomAcknowledgements, RoomEvents, ServerEvents } from "../api";
import type { NetworkMonitor, Unsubscribe } from "../platform";

import { io } from "socket.io-client";
import { z } from "zod";

import { ErrorCode } from "../api";
import { sendRequest } from "../realtime";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;
const RECONNECTION_DELAY_MS = 1000;
/** A later resumption would transmit the microphone of someone who no longer expects it. */
const RECONNECTION_TIMEOUT_MS = 180_000;

const refusalSchema = z.enum(ErrorCode).exclude(["internal_error"]);

type RoomEventName = keyof RoomEvents;

export interface RoomSocket {
    /** Resolves when the first connection attempt has succeeded or failed. */
    firstHandshake: Promise<void>;
    isConnected: () => boolean;
    on<Name extends keyof ServerEvents>(
        name: Name,
        listener: (payload: ServerEvents[Name]) => void,
    ): Unsubscribe;
    request<Name extends RoomEventName>(
        name: Name,
        payload: RoomEvents[Name],
    ): Promise<Extract<RoomAcknowledgements[Name], { ok: true }>>;
    /** Replaces the transport, which can stay open for a long time after a network change. */
    reconnect: () => void;
    close: () => void;
}

interface RoomSocketOptions {
    network: NetworkMonitor;
    roomToken: string;
    serverUrl: string;
    onDisconnect: () => void;
    /** The server no longer accepts `roomToken`, or has been unreachable for too long. */
    onFailure: (code: ClientErrorCode) => void;
}

/** Keeps a socket to the namespace /calls open. Each connection takes over the same slot. */
export function openRoomSocket(options: RoomSocketOptions): RoomSocket {
    const { network, onDisconnect, onFailure } = options;
    const socket = io(`${options.serverUrl}/calls`, {
        ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
        auth: { token: options.roomToken },
        forceNew: true,
        reconnection: false,
        transports: ["websocket"],
    });
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureTimer = startFailureTimer();

    function startFailureTimer(): ReturnType<typeof setTimeout> {
        return setTimeout(() => onFailure("network_error"), RECONNECTION_TIMEOUT_MS);
    }

    function disconnectSocket(): void {
        socket.disconnect();
        clearTimeout(reconnectTimer);
    }

    function scheduleReconnect(): void {
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MS);
    }

    socket.on("call:closed", ({ code }: ServerEvents["call:closed"]) => onFailure(code));
    socket.on("connect_error", ({ message }) => {
        const code = refusalSchema.safeParse(message);
        if (code.success) onFailure(code.data);
        else scheduleReconnect();
    });
    socket.on("connect", () => clearTimeout(failureTimer));
    socket.on("disconnect", () => {
        failureTimer = startFailureTimer();
        scheduleReconnect();
        onDisconnect();
    });
    const unsubscribeNetwork = network.subscribe((isOnline) => {
        if (isOnline) socket.connect();
        else disconnectSocket();
    });

    return {
        firstHandshake: new Promise((resolve) => {
            socket.once("connect", resolve).once("connect_error", () => resolve());
        }),
        isConnected: () => socket.connected,
        on(name, listener) {
            socket.on<string>(name, listener);
            return () => socket.off<string>(name, listener);
        },
        request: (name, payload) =>
            sendRequest(socket, name, () => socket.emitWithAck<string>(name, payload)),
        reconnect() {
            disconnectSocket();
            socket.connect();
        },
        close() {
            unsubscribeNetwork();
            disconnectSocket();
            clearTimeout(failureTimer);
        },
    };
}
