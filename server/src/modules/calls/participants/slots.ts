import type { Updateable } from "kysely";

import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../database/database.ts";
import type { DB } from "../../../database/schema.generated.ts";
import type { CallChange } from "../change-call.ts";

import { ApiError } from "../../../api/api-error.ts";
import { addMilliseconds } from "../../../clock.ts";
import { endCall } from "../lifecycle.ts";
import { HEARTBEAT_TIMEOUT_MS, MAX_PARTICIPANT_COUNT, MAX_WAITING_GUEST_COUNT } from "../limits.ts";
import { countParticipants } from "../repository.ts";

const MAX_COUNT_BY_STATUS = { joined: MAX_PARTICIPANT_COUNT, waiting: MAX_WAITING_GUEST_COUNT };

export async function assertCapacity(
    { call, transaction }: CallChange,
    status: "joined" | "waiting",
): Promise<void> {
    const count = await countParticipants(transaction, call.id, status);
    if (count >= MAX_COUNT_BY_STATUS[status]) {
        throw new ApiError("full", `callId ${call.id} has ${count} ${status} participants`);
    }
}

export function getSlotExpiry({ clock }: ServerContext): Date {
    return addMilliseconds(clock.now(), HEARTBEAT_TIMEOUT_MS);
}

export async function updateParticipant(
    database: Database,
    participantId: string,
    values: Updateable<DB["callParticipants"]>,
): Promise<void> {
    await database
        .updateTable("callParticipants")
        .set(values)
        .where("id", "=", participantId)
        .execute();
}

/** Their room tokens would otherwise outlive the link that they came from. */
export async function revokeTimedOutGuests({ call, transaction }: CallChange): Promise<void> {
    await transaction
        .updateTable("callParticipants")
        .set({ status: "removed" })
        .where("callId", "=", call.id)
        .where("userId", "is", null)
        .where("status", "in", ["timed_out", "waiting_timed_out"])
        .execute();
}

export async function endCallIfEmpty(context: ServerContext, change: CallChange): Promise<void> {
    const { call, transaction } = change;
    if (call.status === "live" && (await countParticipants(transaction, call.id, "joined")) === 0) {
        await endCall(context, change);
    }
}
