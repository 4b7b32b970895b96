import type { ServerContext } from "../../../context.ts";
import type { MediaListener, MediaSession } from "../../../media/media-server.ts";
import type { SlotOwner } from "../participants/ownership.ts";

import { createHash } from "node:crypto";

import { ApiError } from "../../../api/api-error.ts";
import { CALL_CHANGED_TOPIC } from "../change-call.ts";

export interface AssignedSession {
    instanceId: string;
    session: MediaSession;
}

/** Connects to the call's instance. If it is unreachable, the whole call moves to the next one. */
export async function connectToInstance(
    { database, logger, mediaServer, processSignals }: ServerContext,
    { callId, participantId }: SlotOwner,
    listener: MediaListener,
): Promise<AssignedSession> {
    const { mediaInstanceId, roomName } = await database
        .selectFrom("calls")
        .select(["mediaInstanceId", "roomName"])
        .where("id", "=", callId)
        .executeTakeFirstOrThrow();

    // Rendezvous hashing spreads calls evenly, and gives every process the same order.
    const getRank = (instanceId: string) =>
        instanceId === mediaInstanceId
            ? -1
            : createHash("sha256").update(`${roomName}:${instanceId}`).digest().readUInt32BE();
    const instanceIds = mediaServer.instanceIds.toSorted(
        (first, second) => getRank(first) - getRank(second),
    );

    for (const instanceId of instanceIds) {
        let session: MediaSession | undefined;
        try {
            session = await mediaServer.connect({ instanceId, roomName }, participantId, listener);
            if (instanceId !== mediaInstanceId) {
                await database
                    .updateTable("calls")
                    .set({ mediaInstanceId: instanceId })
                    .where("id", "=", callId)
                    .execute();
                processSignals.publish(CALL_CHANGED_TOPIC, callId);
            }
            return { instanceId, session };
        } catch (error) {
            session?.close();
            logger.warn({ callId, instanceId, reason: String(error) }, "A media instance failed");
        }
    }
    throw new ApiError(
        "media_unavailable",
        `None of ${instanceIds.length} JANUS_URLS is reachable`,
    );
}
