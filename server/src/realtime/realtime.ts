import type { ErrorCode } from "../api/api-error.ts";
import type { ServerEvent } from "./events.ts";
import type { RoomCommand } from "./room-command.ts";
import type { MemberSocket, SocketServer } from "./socket-server.ts";

import { resourceChangedEvent } from "./events.ts";
import { applyRoomCommand } from "./room-command.ts";

type Rooms = string | string[];

/** Addresses sockets by room, in every server process. Call it after the transaction commits. */
export interface Realtime {
    emit: <Payload>(rooms: Rooms, event: ServerEvent<Payload>, payload: NoInfer<Payload>) => void;
    invalidateResource: (rooms: Rooms, resource: string) => void;
    joinRoom: (rooms: Rooms, targetRoom: string) => void;
    leaveRoom: (rooms: Rooms, targetRoom: string) => void;
    closeSockets: (rooms: Rooms, code: ErrorCode) => void;
    getLocalSockets: () => Iterable<MemberSocket>;
}

/** `relayCommand` forwards a command to the other server processes, if there are any. */
export function createRealtime(
    io: SocketServer,
    relayCommand?: (command: RoomCommand) => void,
): Realtime {
    function runCommand(command: RoomCommand): void {
        // Socket.IO treats an empty room list as every socket.
        if (command.rooms.length > 0) {
            applyRoomCommand(io, command);
            relayCommand?.(command);
        }
    }

    return {
        emit(rooms, event, payload) {
            runCommand({ type: "emit", rooms, eventName: event.name, payload });
        },
        invalidateResource(rooms, resource) {
            runCommand({
                type: "emit",
                rooms,
                eventName: resourceChangedEvent.name,
                payload: { resource },
            });
        },
        joinRoom(rooms, targetRoom) {
            runCommand({ type: "join", rooms, targetRoom });
        },
        leaveRoom(rooms, targetRoom) {
            runCommand({ type: "leave", rooms, targetRoom });
        },
        closeSockets(rooms, code) {
            runCommand({ type: "close", rooms, code });
        },
        getLocalSockets: () => io.sockets.sockets.values(),
    };
}
