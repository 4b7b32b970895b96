import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { CallChange } from "../change-call.ts";
import type { ParticipantRow } from "../repository.ts";

import { ApiError } from "../../../api/api-error.ts";
import { changeCall, changeCallAsHost, updateCall } from "../change-call.ts";
import { authorizeCallAccess, canAdmitGuests } from "../policy.ts";
import { recordGuestEntry } from "./join.ts";
import { assertCapacity, endCallIfEmpty, updateParticipant } from "./slots.ts";

interface ParticipantAddress {
    id: string;
    participantId: string;
}

/** The SFU stops forwarding the microphone. Only the participant can turn it on again. */
export async function muteParticipant(
    context: ServerContext,
    caller: Caller,
    { id: callId, participantId }: ParticipantAddress,
): Promise<void> {
    await changeCallAsHost(context, caller, callId, async (change) => {
        const { hostMuteCount } = await getParticipant(change, participantId, "joined");
        await updateParticipant(change.transaction, participantId, {
            hostMuteCount: hostMuteCount + 1,
            isMicrophoneOn: false,
        });
    });
}

/** A guest has no identity to block, so removing one makes later guests wait for admission. */
export async function removeParticipant(
    context: ServerContext,
    caller: Caller,
    { id: callId, participantId }: ParticipantAddress,
): Promise<void> {
    await changeCallAsHost(context, caller, callId, async (change) => {
        const { userId } = await getParticipant(change, participantId, "joined");
        await updateParticipant(change.transaction, participantId, { status: "removed" });
        if (userId === null) {
            await updateCall(change, { isAdmissionRequired: true });
        }
        await endCallIfEmpty(context, change);
    });
}

export async function answerWaitingGuest(
    context: ServerContext,
    caller: Caller,
    { id: callId, participantId }: ParticipantAddress,
    isAdmitted: boolean,
): Promise<void> {
    await authorizeCallAccess(context.database, caller, callId);
    await changeCall(context, callId, async (change) => {
        await authorizeAdmission(change, caller);
        await getParticipant(change, participantId, "waiting");
        if (!isAdmitted) {
            await updateParticipant(change.transaction, participantId, { status: "removed" });
            return;
        }
        await assertCapacity(change, "joined");
        await updateParticipant(change.transaction, participantId, {
            joinedAt: context.clock.now(),
            status: "joined",
        });
        const guest = { ipAddress: null, orgId: caller.orgId, userId: null };
        await recordGuestEntry(context, change, guest);
    });
}

async function authorizeAdmission(
    { call, transaction }: CallChange,
    caller: Caller,
): Promise<void> {
    const participants = await transaction
        .selectFrom("callParticipants")
        .select("userId")
        .where("callId", "=", call.id)
        .where("status", "=", "joined")
        .execute();
    const joinedUserIds = participants.map(({ userId }) => userId);
    if (!canAdmitGuests(call.hostId, joinedUserIds, caller.userId)) {
        throw new ApiError("forbidden", `The caller cannot admit guests to callId ${call.id}`);
    }
}

function getParticipant(
    { call, transaction }: CallChange,
    participantId: string,
    status: ParticipantRow["status"],
): Promise<ParticipantRow> {
    return transaction
        .selectFrom("callParticipants")
        .selectAll()
        .where("callId", "=", call.id)
        .where("id", "=", participantId)
        .where("status", "=", status)
        .executeTakeFirstOrThrow(
            () => new ApiError("not_found", `participantId ${participantId} is not ${status}`),
        );
}
