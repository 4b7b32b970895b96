import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../database/database.ts";
import type { ParticipantRow } from "../repository.ts";

import { ApiError } from "../../../api/api-error.ts";
import { hashToken } from "../../../crypto/tokens.ts";
import { CALL_CHANGED_TOPIC, changeCall } from "../change-call.ts";
import { assertLinkValid } from "../links.ts";
import { assertCapacity, endCallIfEmpty, getSlotExpiry } from "./slots.ts";

/** The socket that holds a participant's slot. */
export interface SlotOwner {
    callId: string;
    connectionId: string;
    participantId: string;
    roomTokenHash: Buffer;
}

/** Makes `connectionId` the owner of the slot. A slot that timed out is taken again if one is free. */
export async function acquireSlot(
    context: ServerContext,
    roomToken: string,
    connectionId: string,
): Promise<SlotOwner> {
    const roomTokenHash = hashToken(roomToken);
    const participant = await context.database
        .selectFrom("callParticipants")
        .leftJoin("sessionStates", "sessionStates.sessionId", "callParticipants.sessionId")
        .select(["callId", "id", "refusalCode", "status", "callParticipants.userId"])
        .where("roomTokenHash", "=", roomTokenHash)
        .executeTakeFirst();
    if (participant?.status === "removed") {
        throw new ApiError("removed_from_call", "The host removed the participant");
    }
    if (participant?.status === "link_expired") {
        throw new ApiError("call_link_expired", "The link of the guest has expired");
    }
    if (participant?.refusalCode !== null || participant.status === "left") {
        throw new ApiError("call_ended", "roomToken does not belong to a current participant");
    }

    const { callId, id: participantId, status } = participant;
    if (status === "timed_out" || status === "waiting_timed_out") {
        await resumeSlot(context, participant);
    }
    await context.database
        .updateTable("callParticipants")
        .set({ connectionId, expiresAt: getSlotExpiry(context), isSharingScreen: false })
        .where("roomTokenHash", "=", roomTokenHash)
        .execute();
    return { callId, connectionId, participantId, roomTokenHash };
}

/** The host cannot remove a guest who timed out, so the link's expiry and admission apply again. */
function resumeSlot(
    context: ServerContext,
    { callId, id, status, userId }: Pick<ParticipantRow, "callId" | "id" | "status" | "userId">,
): Promise<void> {
    return changeCall(context, callId, async (change) => {
        const { call, transaction } = change;
        const isGuest = userId === null;
        if (isGuest) {
            await assertLinkValid(transaction, call, context.clock.now());
        }
        const mustWait = status === "waiting_timed_out" || (isGuest && call.isAdmissionRequired);
        const resumedStatus = mustWait ? "waiting" : "joined";
        await assertCapacity(change, resumedStatus);
        await transaction
            .updateTable("callParticipants")
            .set({ expiresAt: getSlotExpiry(context), status: resumedStatus })
            .where("id", "=", id)
            .where("status", "=", status)
            .execute();
    });
}

/** Extends the slot. Throws unless `owner` still holds it, with a usable session if it has one. */
export async function renewSlot(
    context: ServerContext,
    owner: SlotOwner,
): Promise<{ isAdmitted: boolean }> {
    const { status } = await updateOwnedSlot(context.database, owner)
        .set({ expiresAt: getSlotExpiry(context) })
        .where((builder) =>
            builder.not(
                builder.exists(
                    builder
                        .selectFrom("sessionStates")
                        .select("refusalCode")
                        .whereRef("sessionStates.sessionId", "=", "callParticipants.sessionId")
                        .where("refusalCode", "is not", null),
                ),
            ),
        )
        .returning("status")
        .executeTakeFirstOrThrow(
            () => new ApiError("forbidden", `The socket does not own ${owner.participantId}`),
        );
    return { isAdmitted: status === "joined" };
}

/** The slot stays reserved until it expires, so that the participant can resume in it. */
export async function detachSlot(context: ServerContext, owner: SlotOwner): Promise<void> {
    await updateOwnedSlot(context.database, owner)
        .set({ connectionId: null, isSharingScreen: false })
        .execute();
    context.processSignals.publish(CALL_CHANGED_TOPIC, owner.callId);
}

export function releaseSlot(context: ServerContext, owner: SlotOwner): Promise<void> {
    return changeCall(context, owner.callId, async (change) => {
        await updateOwnedSlot(change.transaction, owner).set({ status: "left" }).execute();
        await endCallIfEmpty(context, change);
    });
}

function updateOwnedSlot(database: Database, { connectionId, participantId }: SlotOwner) {
    return database
        .updateTable("callParticipants")
        .where("id", "=", participantId)
        .where("connectionId", "=", connectionId)
        .where("status", "in", ["joined", "waiting"]);
}
