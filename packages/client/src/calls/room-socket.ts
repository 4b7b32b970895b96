import type { RoomAcknowledgements, RoomEvents, ServerEvents } from "../api";
import type { NetworkMonitor, Unsubscribe } from "../platform";

import { io } from "socket.io-client";
import { z } from "zod";

import { ErrorCode } from "../api";
import { sendRequest } from "../realtime";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;
const RECONNECTION_DELAY_MS = 1000;

const refusalSchema = z.enum(ErrorCode).exclude(["internal_error"]);

type RoomEventName = keyof RoomEvents;

export interface RoomSocket {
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
    /** The server no longer accepts `roomToken`. */
    onRefusal: (code: ErrorCode) => void;
}

/** Keeps a socket to the namespace /calls open. Each connection takes over the same slot. */
export function openRoomSocket(options: RoomSocketOptions): RoomSocket {
    const { network, onDisconnect, onRefusal } = options;
    const socket = io(`${options.serverUrl}/calls`, {
        ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
        auth: { token: options.roomToken },
        forceNew: true,
        reconnection: false,
        transports: ["websocket"],
    });
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function disconnectSocket(): void {
        socket.disconnect();
        clearTimeout(reconnectTimer);
    }

    function scheduleReconnect(): void {
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MS);
    }

    socket.on("call:closed", ({ code }: ServerEvents["call:closed"]) => onRefusal(code));
    socket.on("connect_error", ({ message }) => {
        const code = refusalSchema.safeParse(message);
        if (code.success) onRefusal(code.data);
        else scheduleReconnect();
    });
    socket.on("disconnect", () => {
        scheduleReconnect();
        onDisconnect();
    });
    const unsubscribeNetwork = network.subscribe((isOnline) => {
        if (isOnline) socket.connect();
        else disconnectSocket();
    });

    return {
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
        },
    };
}
