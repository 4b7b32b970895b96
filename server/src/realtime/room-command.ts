import type { SocketServer } from "./socket-server.ts";

import { z } from "zod";

import { sessionEndedEvent } from "./events.ts";

const rooms = z.union([z.string(), z.array(z.string())]);

export const roomCommandSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("emit"), rooms, eventName: z.string(), payload: z.unknown() }),
    z.object({ type: z.literal(["join", "leave"]), rooms, targetRoom: z.string() }),
    z.object({ type: z.literal("close"), rooms, code: z.string() }),
]);

export type RoomCommand = z.output<typeof roomCommandSchema>;

/** Applies `command` to this process's sockets in `command.rooms`. */
export function applyRoomCommand(io: SocketServer, command: RoomCommand): void {
    const sockets = io.to(command.rooms);
    switch (command.type) {
        case "emit":
            sockets.emit(command.eventName, command.payload);
            break;
        case "join":
            sockets.socketsJoin(command.targetRoom);
            break;
        case "leave":
            sockets.socketsLeave(command.targetRoom);
            break;
        case "close":
            sockets.emit(sessionEndedEvent.name, { code: command.code });
            sockets.disconnectSockets(true);
            break;
    }
}
