import type { Logger } from "pino";

import type { Authenticator } from "../api/caller.ts";
import type { SocketHandler } from "./socket-handler.ts";
import type { MemberSocket, SocketServer } from "./socket-server.ts";

import pLimit from "p-limit";
import proxyAddress from "proxy-addr";

import { ApiError } from "../api/api-error.ts";
import { reportError } from "../api/report-error.ts";
import { createAcknowledgedListener } from "./acknowledged-listener.ts";
import { getDeviceRoom, getOrgRoom, getUserRoom } from "./rooms.ts";

/** Further handshakes wait outside the database pool, so a mass reconnection stalls no request. */
const MAX_CONCURRENT_HANDSHAKE_COUNT = 8;

export type ConnectionListener = (socket: MemberSocket) => Promise<void>;

interface ConnectionOptions {
    authenticator: Authenticator;
    connectionListeners: ConnectionListener[];
    handlers: SocketHandler[];
    logger: Logger;
    trustedProxyCount: number;
}

/** A refused handshake reaches the client as `connect_error`, with the error code as its message. */
export function acceptConnections(io: SocketServer, options: ConnectionOptions): void {
    const { authenticator, connectionListeners, logger, trustedProxyCount } = options;
    const limitHandshakes = pLimit(MAX_CONCURRENT_HANDSHAKE_COUNT);
    const handlersByName = new Map<unknown, SocketHandler>(
        options.handlers.map((handler) => [handler.name, handler]),
    );

    async function authenticateSocket(socket: MemberSocket): Promise<void> {
        const token: unknown = socket.handshake.auth.token;
        if (typeof token !== "string") {
            throw new ApiError("unauthenticated", "The handshake has no auth.token");
        }
        const ipAddress = proxyAddress(
            socket.request,
            (_address, hopIndex) => hopIndex < trustedProxyCount,
        );
        socket.data.caller = await authenticator.authenticateToken(token, ipAddress);
    }

    async function initializeSocket(socket: MemberSocket): Promise<void> {
        const { caller } = socket.data;
        await socket.join([
            getOrgRoom(caller.orgId),
            getUserRoom(caller.userId),
            getDeviceRoom(caller.deviceId),
        ]);
        // A revocation between the handshake and the join has not reached this socket.
        await authenticator.verifySession(caller);
        await Promise.all(connectionListeners.map((listener) => listener(socket)));
    }

    async function dispatchEvent(
        socket: MemberSocket,
        eventName: unknown,
        payload: unknown,
    ): Promise<object> {
        const handler = handlersByName.get(eventName);
        if (handler === undefined) {
            throw new ApiError("invalid_request", "The event name is unknown");
        }
        const caller = handler.verifiesSession
            ? socket.data.caller
            : await authenticator.verifySession(socket.data.caller);
        return handler.handle({ caller, payload, socket });
    }

    io.use((socket, next) => {
        limitHandshakes(authenticateSocket, socket).then(
            () => {
                next();
            },
            (error: unknown) => {
                next(new Error(reportError(logger, error).code));
            },
        );
    });

    io.on("connection", (socket) => {
        const initialization = initializeSocket(socket).catch((error: unknown) => {
            reportError(logger, error);
            // Closing the transport makes the client reconnect and repeat the handshake.
            socket.conn.close();
        });
        socket.onAny(
            createAcknowledgedListener(logger, async (eventName, payload) => {
                // Any acknowledgement therefore proves that the socket has joined its rooms.
                await initialization;
                return dispatchEvent(socket, eventName, payload);
            }),
        );
    });
}
