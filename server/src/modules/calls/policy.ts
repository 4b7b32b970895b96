import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import type { Caller } from "../../api/caller.ts";
import type { Database } from "../../database/database.ts";
import type { DB } from "../../database/schema.generated.ts";
import type { CallRow } from "./repository.ts";

import { ApiError } from "../../api/api-error.ts";

/** Invitees, members of the call's channel and members who are in the call can see it. */
export function isCallVisibleTo(
    builder: ExpressionBuilder<DB, "calls">,
    userId: string,
): Expression<SqlBool> {
    const invitee = builder
        .selectFrom("callInvitees")
        .select("userId")
        .whereRef("callInvitees.callId", "=", "calls.id")
        .where("userId", "=", userId);
    const channelMember = builder
        .selectFrom("channelMembers")
        .select("userId")
        .whereRef("channelMembers.channelId", "=", "calls.channelId")
        .where("userId", "=", userId);
    const participant = builder
        .selectFrom("callParticipants")
        .select("userId")
        .whereRef("callParticipants.callId", "=", "calls.id")
        .where("userId", "=", userId)
        .where("callParticipants.status", "=", "joined");
    return builder.or([
        builder.exists(invitee),
        builder.exists(channelMember),
        builder.exists(participant),
    ]);
}

export async function authorizeCallAccess(
    database: Database,
    caller: Caller,
    callId: string,
): Promise<CallRow> {
    return database
        .selectFrom("calls")
        .selectAll()
        .where("id", "=", callId)
        .where((builder) => isCallVisibleTo(builder, caller.userId))
        .executeTakeFirstOrThrow(() => createCallNotFoundError(callId));
}

export function createCallNotFoundError(callId: string): ApiError {
    return new ApiError("not_found", `callId ${callId} is not a call of the caller`);
}

export async function authorizeHost(
    database: Database,
    caller: Caller,
    callId: string,
): Promise<void> {
    const call = await authorizeCallAccess(database, caller, callId);
    if (call.hostId !== caller.userId) {
        throw new ApiError("forbidden", `callId ${callId} requires its host`);
    }
}

/** While the host is absent, any member in the call answers waiting guests. */
export function canAdmitGuests(
    hostId: string,
    joinedUserIds: (string | null)[],
    userId: string | null,
): boolean {
    const isSubstitute = joinedUserIds.includes(userId) && !joinedUserIds.includes(hostId);
    return userId !== null && (userId === hostId || isSubstitute);
}

/** A call that is not live can start until it expires. Only a meeting can start twice. */
export function assertJoinable(call: CallRow, now: Date): void {
    if (call.status === "ended" && call.eventId === null) {
        throw new ApiError("call_ended", `callId ${call.id} has ended`);
    }
    if (call.status !== "live" && call.expiresAt <= now) {
        throw new ApiError("call_link_expired", `callId ${call.id} has expired`);
    }
}
