import type { DefaultEventsMap, Socket } from "socket.io";

import type { Caller } from "../api/caller.ts";

import { Server } from "socket.io";

const MAX_SOCKET_PAYLOAD_BYTES = 1024 * 1024;

interface SocketData {
    caller: Caller;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function createSocketServer(): SocketServer {
    const io: SocketServer = new Server({
        maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
        serveClient: false,
        // Without long polling, a load balancer needs no session affinity.
        transports: ["websocket"],
    });
    io.on("connection", corkDuringFlush);
    return io;
}

/** Engine.IO writes each buffered packet separately. Corking joins them in one system call. */
function corkDuringFlush({ conn, request: { socket } }: MemberSocket): void {
    conn.on("flush", () => socket.cork());
    conn.on("drain", () => socket.uncork());
}
