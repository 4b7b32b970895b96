import type { Credentials } from "../api";
import type { Platform, Unsubscribe } from "../platform";
import type { RealtimeSocket } from "./socket";

import { z } from "zod";

import { ErrorCode, getRetryDelayMs } from "../api";

/** `offline`: the device has no network. `connecting`: it has one, but the socket is not open. */
export type ConnectionState = "connected" | "connecting" | "offline";

export interface ConnectionOptions {
    socket: RealtimeSocket;
    credentials: Credentials;
    platform: Pick<Platform, "lifecycle" | "logger" | "network">;
}

/** Keeps `socket` open while the device has a network, until the returned function is called. */
export function maintainConnection(
    { socket, credentials, platform }: ConnectionOptions,
    setState: (state: ConnectionState) => void,
): Unsubscribe {
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isRunning = true;

    function connectImmediately(): void {
        if (socket.connected || !platform.network.isOnline()) return;
        clearTimeout(reconnectTimer);
        failureCount = 0;
        setState("connecting");
        socket.connect();
    }

    function closeSocket(): void {
        socket.disconnect();
        clearTimeout(reconnectTimer);
        setState("offline");
    }

    function scheduleReconnect(): void {
        if (!isRunning || !platform.network.isOnline()) return;
        setState("connecting");
        failureCount += 1;
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(() => socket.connect(), getRetryDelayMs(failureCount));
    }

    function handleRefusal({ code }: { code: ErrorCode }): void {
        credentials.reportErrorCode(code);
        if (code !== "token_expired") return;
        credentials.refresh().catch((error: unknown) => {
            platform.logger.warn("Refreshing the socket's expired token failed", error);
        });
    }

    socket.on("connect", () => {
        failureCount = 0;
        setState("connected");
    });
    socket.on("connect_error", ({ message }) => {
        // The message is an error code if the server refused the handshake.
        const code = z.enum(ErrorCode).safeParse(message);
        if (code.success) handleRefusal({ code: code.data });
        scheduleReconnect();
    });
    socket.on("session:ended", handleRefusal);
    socket.on("disconnect", scheduleReconnect);

    const unsubscribeNetwork = platform.network.subscribe((isOnline) => {
        if (isOnline) connectImmediately();
        else closeSocket();
    });
    const unsubscribeLifecycle = platform.lifecycle.subscribe((isForeground) => {
        if (isForeground) connectImmediately();
    });
    connectImmediately();

    return () => {
        isRunning = false;
        unsubscribeNetwork();
        unsubscribeLifecycle();
        closeSocket();
    };
}
