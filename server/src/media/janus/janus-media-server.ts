import type { Logger } from "pino";

import type { Config } from "../../config.ts";
import type { MediaServer } from "../media-server.ts";
import type { JanusConnection, JanusHandle } from "./connection.ts";

import { openJanusConnection } from "./connection.ts";
import { NO_SUCH_ROOM, ROOM_EXISTS } from "./messages.ts";
import { openJanusSession } from "./session.ts";

const ROOM_SETTINGS = {
    is_private: true,
    // PostgreSQL limits the participants. Screens and the feeds of replaced connections count too.
    publishers: 200,
    audiocodec: "opus",
    videocodec: "vp8",
    opus_dtx: true,
    opus_fec: true,
    audiolevel_event: true,
    // A participant is speaking when 10 packets (200 ms) average above -50 dBov.
    audio_active_packets: 10,
    audio_level_average: 50,
};

/** Connects to an instance on first use, and again on the first use after a disconnection. */
export function createJanusMediaServer(config: Config, logger: Logger): MediaServer {
    const connections = new Map<string, JanusConnection>();

    function getConnection(url: string): JanusConnection {
        const connection =
            connections.get(url) ??
            openJanusConnection({ apiSecret: config.JANUS_API_SECRET, logger, url }, () =>
                connections.delete(url),
            );
        connections.set(url, connection);
        return connection;
    }

    return {
        instanceIds: config.JANUS_URLS,
        async connect({ instanceId, roomName }, participantId, listener) {
            const connection = getConnection(instanceId);
            const handle = await connection.attachHandle();
            await ensureRoomExists(handle, roomName).finally(handle.detach);
            return openJanusSession({ connection, listener, logger, participantId, roomName });
        },
        async destroyRoom({ instanceId, roomName: room }) {
            const handle = await getConnection(instanceId).attachHandle();
            await handle
                .sendMessage({ request: "destroy", room }, { acceptedErrorCode: NO_SUCH_ROOM })
                .finally(handle.detach);
        },
        close() {
            for (const connection of connections.values()) {
                connection.close();
            }
        },
    };
}

async function ensureRoomExists(handle: JanusHandle, room: string): Promise<void> {
    const reply = await handle.sendMessage({ request: "exists", room });
    if (!reply.plugindata.data.exists) {
        await handle.sendMessage(
            { ...ROOM_SETTINGS, request: "create", room },
            { acceptedErrorCode: ROOM_EXISTS },
        );
    }
}
