import type { Updateable } from "kysely";

import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { DB } from "../../database/schema.generated.ts";
import type { CallRow } from "./repository.ts";

import { getUserRoom } from "../../realtime/rooms.ts";
import { getChannelRoom } from "../chat/index.ts";
import { notifyMember } from "../notifications/index.ts";
import { authorizeHost } from "./policy.ts";

export const CALL_CHANGED_TOPIC = "call-changed";

export interface CallChange {
    /** The locked row. `updateCall` keeps it current. */
    call: CallRow;
    transaction: Transaction;
}

/**
 * Runs `applyChange` under the lock on the call's row, which orders the admissions and departures
 * of all server processes. After the commit it informs the participants and the call's audience.
 */
export async function changeCall<Result>(
    context: ServerContext,
    callId: string,
    applyChange: (change: CallChange) => Promise<Result>,
): Promise<Result> {
    const { call, previousCall, result } = await context.database
        .transaction()
        .execute(async (transaction) => {
            const lockedCall = await transaction
                .selectFrom("calls")
                .selectAll()
                .where("id", "=", callId)
                .forNoKeyUpdate()
                .executeTakeFirstOrThrow();
            const change = { call: lockedCall, transaction };
            return {
                result: await applyChange(change),
                call: change.call,
                previousCall: lockedCall,
            };
        });
    await announceChange(context, previousCall, call);
    return result;
}

export async function changeCallAsHost<Result>(
    context: ServerContext,
    caller: Caller,
    callId: string,
    applyChange: (change: CallChange) => Promise<Result>,
): Promise<Result> {
    await authorizeHost(context.database, caller, callId);
    return changeCall(context, callId, applyChange);
}

export async function updateCall(
    change: CallChange,
    values: Updateable<DB["calls"]>,
): Promise<void> {
    change.call = await change.transaction
        .updateTable("calls")
        .set(values)
        .where("id", "=", change.call.id)
        .returningAll()
        .executeTakeFirstOrThrow();
}

async function announceChange(
    context: ServerContext,
    previousCall: CallRow,
    { calleeId, channelId, hostId, id, ringStatus, status }: CallRow,
): Promise<void> {
    context.processSignals.publish(CALL_CHANGED_TOPIC, id);

    const invitees = await context.database
        .selectFrom("callInvitees")
        .select("userId")
        .where("callId", "=", id)
        .execute();
    const rooms = invitees.map(({ userId }) => getUserRoom(userId));
    if (channelId !== null) {
        rooms.push(getChannelRoom(channelId));
    }
    context.realtime.invalidateResource(rooms, "live-calls");
    if (status !== previousCall.status) {
        context.realtime.invalidateResource(rooms, "calls");
    }
    if (calleeId !== null && ringStatus === "ringing" && previousCall.ringStatus === null) {
        notifyMember(context, calleeId, { actorId: hostId, channelId, kind: "call", targetId: id });
    }
}
