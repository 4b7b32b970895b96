import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { AuditActor } from "../../audit/index.ts";
import type { CallChange } from "../change-call.ts";
import type { Admission, GuestJoin } from "../schemas.ts";

import { randomUUID } from "node:crypto";

import { ApiError } from "../../../api/api-error.ts";
import { generateToken, hashToken } from "../../../crypto/tokens.ts";
import { appendAuditEntry } from "../../audit/index.ts";
import { changeCall, updateCall } from "../change-call.ts";
import { encryptCallText } from "../encryption.ts";
import { startCall } from "../lifecycle.ts";
import { authorizeLink } from "../links.ts";
import { assertJoinable, authorizeCallAccess, createCallNotFoundError } from "../policy.ts";
import { assertCapacity, getSlotExpiry } from "./slots.ts";

interface MemberJoin {
    callId: string;
    /** Admits a member of the call's org who was not invited. */
    linkToken?: string;
}

/** A member has one slot in a call. Joining again replaces its room token, and so its owner. */
export async function joinAsMember(
    context: ServerContext,
    caller: Caller,
    { callId, linkToken }: MemberJoin,
): Promise<Admission> {
    const call = await (linkToken === undefined
        ? authorizeCallAccess(context.database, caller, callId)
        : authorizeLink(context, linkToken));
    if (call.id !== callId || call.orgId !== caller.orgId) {
        throw createCallNotFoundError(callId);
    }
    return changeCall(context, callId, async (change) => {
        assertJoinable(change.call, context.clock.now());
        const admission = await claimMemberSlot(context, change, caller);
        if (change.call.calleeId === caller.userId) {
            await updateCall(change, { ringStatus: "accepted" });
        }
        await ensureCallStarted(context, change, caller);
        return admission;
    });
}

export async function joinAsGuest(
    context: ServerContext,
    ipAddress: string | null,
    { displayName, token }: GuestJoin,
): Promise<Admission> {
    const { id: callId, orgId } = await authorizeLink(context, token);
    return changeCall(context, callId, async (change) => {
        assertJoinable(change.call, context.clock.now());
        const status = change.call.isAdmissionRequired ? "waiting" : "joined";
        await assertCapacity(change, status);

        const admission = { participantId: randomUUID(), roomToken: generateToken() };
        const { participantId: id } = admission;
        await change.transaction
            .insertInto("callParticipants")
            .values({
                callId,
                encryptedGuestName: encryptCallText(context.config, id, displayName),
                expiresAt: getSlotExpiry(context),
                id,
                joinedAt: context.clock.now(),
                orgId,
                roomTokenHash: hashToken(admission.roomToken),
                status,
            })
            .execute();
        if (status === "joined") {
            await recordGuestEntry(context, change, { ipAddress, orgId, userId: null });
        }
        return admission;
    });
}

export async function recordGuestEntry(
    context: ServerContext,
    change: CallChange,
    actor: AuditActor,
): Promise<void> {
    await ensureCallStarted(context, change, actor);
    await appendAuditEntry(context, change.transaction, actor, {
        action: "call.guest_join",
        targetId: change.call.id,
    });
}

async function claimMemberSlot(
    context: ServerContext,
    change: CallChange,
    { deviceId, orgId, sessionId, userId }: Caller,
): Promise<Admission> {
    const { call, transaction } = change;
    const existing = await transaction
        .selectFrom("callParticipants")
        .select(["id", "joinedAt", "status"])
        .where("callId", "=", call.id)
        .where("userId", "=", userId)
        .executeTakeFirst();
    if (existing?.status === "removed") {
        throw new ApiError("removed_from_call", `The host removed the caller from ${call.id}`);
    }
    if (existing?.status !== "joined") {
        await assertCapacity(change, "joined");
    }

    const admission = { participantId: existing?.id ?? randomUUID(), roomToken: generateToken() };
    const values = {
        connectionId: null,
        deviceId,
        expiresAt: getSlotExpiry(context),
        hostMuteCount: 0,
        isSharingScreen: false,
        joinedAt: existing?.status === "joined" ? existing.joinedAt : context.clock.now(),
        roomTokenHash: hashToken(admission.roomToken),
        sessionId,
        status: "joined" as const,
    };
    await transaction
        .insertInto("callParticipants")
        .values({ ...values, callId: call.id, id: admission.participantId, orgId, userId })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(values))
        .execute();
    return admission;
}

async function ensureCallStarted(
    context: ServerContext,
    change: CallChange,
    actor: AuditActor,
): Promise<void> {
    if (change.call.status !== "live") {
        await startCall(context, change, actor.userId);
        await appendAuditEntry(context, change.transaction, actor, {
            action: "call.start",
            targetId: change.call.id,
        });
    }
}
