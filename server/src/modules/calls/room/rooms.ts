import type { Namespace, Socket } from "socket.io";

import type { ServerContext } from "../../../context.ts";
import type { SocketNamespace } from "../../../realtime/socket-namespace.ts";
import type { SlotOwner } from "../participants/ownership.ts";
import type { RoomConnection } from "./connection.ts";

import { parseInput } from "../../../api/parse-input.ts";
import { reportError } from "../../../api/report-error.ts";
import { tokenSchema } from "../../../api/schemas.ts";
import { coalesceRuns } from "../../../coalesce-runs.ts";
import { CALL_CHANGED_TOPIC } from "../change-call.ts";
import { acquireSlot } from "../participants/ownership.ts";
import { openRoomConnection } from "./connection.ts";
import { pingEvent } from "./events.ts";
import { createRoomHandlers } from "./handlers.ts";
import { loadRoomSnapshot } from "./snapshot.ts";

interface Room {
    connections: Set<RoomConnection>;
    refresh: () => Promise<void>;
}

/** This process's sockets in each call. */
export interface Rooms {
    namespace: SocketNamespace;
    /** Asks for heartbeats, and reloads every room in case a change signal was lost. */
    pingConnections: () => void;
}

export function createRooms(
    context: ServerContext,
    runInBackground: (task: Promise<void>) => void,
): Rooms {
    const handlers = createRoomHandlers(context);
    const rooms = new Map<string, Room>();
    const owners = new WeakMap<Socket, SlotOwner>();

    function createRoom(callId: string): Room {
        const connections = new Set<RoomConnection>();
        const refresh = coalesceRuns(async () => {
            // A connection that opens during the load may be newer than the snapshot.
            const recipients = [...connections];
            const snapshot = await loadRoomSnapshot(context, callId);
            for (const connection of recipients) {
                connection.applySnapshot(snapshot);
            }
        });
        return { connections, refresh };
    }

    function addConnection(socket: Socket, owner: SlotOwner): void {
        const connection = openRoomConnection(context, { handlers, owner, socket });
        const room = rooms.get(owner.callId) ?? createRoom(owner.callId);
        rooms.set(owner.callId, room);
        room.connections.add(connection);
        socket.on("disconnect", () => {
            room.connections.delete(connection);
            if (room.connections.size === 0) {
                rooms.delete(owner.callId);
            }
            runInBackground(connection.close());
        });
        context.processSignals.publish(CALL_CHANGED_TOPIC, owner.callId);
    }

    async function authenticateSocket(socket: Socket): Promise<void> {
        const roomToken = parseInput(tokenSchema, socket.handshake.auth.token);
        owners.set(socket, await acquireSlot(context, roomToken, socket.id));
    }

    function acceptConnections(namespace: Namespace): void {
        namespace.use((socket, next) => {
            authenticateSocket(socket).then(
                () => next(),
                (error: unknown) => next(new Error(reportError(context.logger, error).code)),
            );
        });
        namespace.on("connection", (socket) => {
            const owner = owners.get(socket);
            if (owner !== undefined) {
                addConnection(socket, owner);
            }
        });
    }

    context.processSignals.subscribe(CALL_CHANGED_TOPIC, (callId) => {
        const room = rooms.get(callId);
        if (room !== undefined) {
            runInBackground(room.refresh());
        }
    });

    return {
        namespace: { acceptConnections, componentPrefix: "Room", events: handlers, path: "/calls" },
        pingConnections() {
            for (const room of rooms.values()) {
                runInBackground(room.refresh());
                for (const connection of room.connections) {
                    connection.emitEvent(pingEvent, {});
                }
            }
        },
    };
}
