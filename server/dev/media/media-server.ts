import type { Logger } from "pino";

import type { MediaServer } from "../../src/media/media-server.ts";
import type { RoomMember } from "./session.ts";

/** A small SFU in the server's own process, for development without Janus. */
export function createStandInMediaServer(logger: Logger): MediaServer {
    const rooms = new Map<string, Set<RoomMember>>();
    return {
        instanceIds: ["stand-in"],
        async connect({ roomName }, participantId, listener) {
            // werift is slow to load, and most server starts never hold a call.
            const { openSession } = await import("./session.ts");
            const room = rooms.get(roomName) ?? new Set();
            rooms.set(roomName, room);
            return openSession({ listener, logger, participantId, room });
        },
        destroyRoom({ roomName }) {
            rooms.delete(roomName);
            return Promise.resolve();
        },
        close: () => rooms.clear(),
    };
}
