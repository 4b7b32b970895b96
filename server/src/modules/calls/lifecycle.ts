import type { ServerContext } from "../../context.ts";
import type { CallChange } from "./change-call.ts";
import type { CallRow } from "./repository.ts";
import type { RecentCall } from "./schemas.ts";

import { randomUUID } from "node:crypto";

import { z } from "zod";

import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { defineJob } from "../../jobs/job.ts";
import { updateCall } from "./change-call.ts";

// Janus 1.1.2 can crash when a room is destroyed while its last handles are still detaching.
const ROOM_DESTRUCTION_DELAY_MS = MINUTE_MS;

export const destroyRoomJob = defineJob({
    name: "calls.destroy-room",
    payload: z.object({ instanceId: z.string(), roomName: z.string() }),
    retryLimit: 3,
});

/** `userId` is the first participant, who becomes the host of a channel's call. A DM call rings. */
export async function startCall(
    { clock }: ServerContext,
    change: CallChange,
    userId: string | null,
): Promise<void> {
    await updateCall(change, {
        endedAt: null,
        mediaInstanceId: null,
        roomName: randomUUID(),
        startedAt: clock.now(),
        status: "live",
    });
    if (change.call.channelId === null || userId === null) {
        return;
    }
    const members = await change.transaction
        .selectFrom("channelMembers")
        .innerJoin("channels", "channels.id", "channelMembers.channelId")
        .select("userId")
        .where("channelId", "=", change.call.channelId)
        .where((builder) =>
            builder.or([builder("kind", "=", "dm"), builder("userId", "=", userId)]),
        )
        .execute();
    if (members.some((member) => member.userId === userId)) {
        const calleeId = members.find((member) => member.userId !== userId)?.userId ?? null;
        const ringStatus = calleeId === null ? null : "ringing";
        await updateCall(change, { calleeId, hostId: userId, ringStatus });
    }
}

/** Replaces the participants by history entries. A call that still rings counts as unanswered. */
export async function endCall({ clock, jobs }: ServerContext, change: CallChange): Promise<void> {
    const endedAt = clock.now();
    const { ringStatus } = change.call;
    await updateCall(change, {
        endedAt,
        ringStatus: ringStatus === "ringing" ? "unanswered" : ringStatus,
        status: "ended",
    });

    const { call, transaction } = change;
    const participants = await transaction
        .deleteFrom("callParticipants")
        .where("callId", "=", call.id)
        .returning("userId")
        .execute();
    const userIds = new Set([call.calleeId, ...participants.map(({ userId }) => userId)]);
    const entries = [...userIds]
        .filter((userId) => userId !== null)
        .map((userId) => ({
            callId: call.id,
            channelId: call.channelId,
            endedAt,
            orgId: call.orgId,
            outcome: getOutcome(call, userId, participants.length),
            startedAt: call.startedAt ?? endedAt,
            userId,
        }));
    if (entries.length > 0) {
        await transaction.insertInto("callHistoryEntries").values(entries).execute();
    }
    if (call.mediaInstanceId !== null) {
        const room = { instanceId: call.mediaInstanceId, roomName: call.roomName };
        const startAfter = addMilliseconds(endedAt, ROOM_DESTRUCTION_DELAY_MS);
        await jobs.enqueue(transaction, destroyRoomJob, room, { startAfter });
    }
}

function getOutcome(
    { calleeId, ringStatus }: CallRow,
    userId: string,
    participantCount: number,
): RecentCall["outcome"] {
    if (ringStatus === null || ringStatus === "accepted") {
        return "joined";
    }
    if (userId === calleeId) {
        return ringStatus === "declined" ? "declined" : "missed";
    }
    return participantCount > 1 ? "joined" : "unanswered";
}
