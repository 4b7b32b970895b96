import type { ServerContext } from "../../../context.ts";
import type { Revocation } from "../../../hooks/revocation.ts";

import { changeCall } from "../change-call.ts";
import { isLinkValid } from "../links.ts";
import { endCallIfEmpty, updateParticipant } from "./slots.ts";

/** Frees the slots whose heartbeat has stopped, whichever server process held their sockets. */
export async function expireSlots(context: ServerContext): Promise<void> {
    const now = context.clock.now();
    const calls = await context.database
        .selectFrom("callParticipants")
        .select("callId")
        .distinct()
        .where("status", "in", ["waiting", "joined"])
        .where("expiresAt", "<=", now)
        .execute();
    for (const { callId } of calls) {
        await changeCall(context, callId, async (change) => {
            const update = change.transaction
                .updateTable("callParticipants")
                .set({ connectionId: null })
                .where("callId", "=", callId)
                .where("expiresAt", "<=", now);
            await update.where("status", "=", "joined").set({ status: "timed_out" }).execute();
            await update
                .where("status", "=", "waiting")
                .set({ status: "waiting_timed_out" })
                .execute();
            await endCallIfEmpty(context, change);
        });
    }
}

/** Takes guests out of the calls whose link has expired, and deletes their names. */
export async function evictExpiredGuests(context: ServerContext): Promise<void> {
    const callsWithGuests = context.database
        .selectFrom("callParticipants")
        .select("callId")
        .where("encryptedGuestName", "is not", null);
    const calls = await context.database
        .selectFrom("calls")
        .select("id")
        .where("id", "in", callsWithGuests)
        .where((builder) => builder.not(isLinkValid(builder, context.clock.now())))
        .execute();
    for (const { id } of calls) {
        await changeCall(context, id, async (change) => {
            await change.transaction
                .updateTable("callParticipants")
                .set({ encryptedGuestName: null, status: "link_expired" })
                .where("callId", "=", id)
                .where("userId", "is", null)
                .execute();
            await endCallIfEmpty(context, change);
        });
    }
}

export async function evictRevokedDevices(
    context: ServerContext,
    { deviceIds, userId }: Revocation,
): Promise<void> {
    const participants = await context.database
        .selectFrom("callParticipants")
        .select(["callId", "deviceId", "id"])
        .where("userId", "=", userId)
        .where("status", "=", "joined")
        .execute();
    for (const { callId, deviceId, id } of participants) {
        if (deviceId !== null && deviceIds.includes(deviceId)) {
            await changeCall(context, callId, async (change) => {
                await updateParticipant(change.transaction, id, { status: "left" });
                await endCallIfEmpty(context, change);
            });
        }
    }
}
