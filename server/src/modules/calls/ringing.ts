import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds } from "../../clock.ts";
import { changeCall, updateCall } from "./change-call.ts";
import { endCall } from "./lifecycle.ts";
import { RING_TIMEOUT_MS } from "./limits.ts";
import { authorizeCallAccess } from "./policy.ts";
import { countParticipants } from "./repository.ts";

export async function declineCall(
    context: ServerContext,
    caller: Caller,
    callId: string,
): Promise<void> {
    const { calleeId } = await authorizeCallAccess(context.database, caller, callId);
    if (calleeId !== caller.userId) {
        throw new ApiError("forbidden", `callId ${callId} does not ring the caller`);
    }
    await stopRinging(context, callId, "declined");
}

export async function expireRingingCalls(context: ServerContext): Promise<void> {
    const calls = await context.database
        .selectFrom("calls")
        .select("id")
        .where("ringStatus", "=", "ringing")
        .where("startedAt", "<=", addMilliseconds(context.clock.now(), -RING_TIMEOUT_MS))
        .execute();
    for (const { id } of calls) {
        await stopRinging(context, id, "unanswered");
    }
}

/** Ends the call, unless someone has joined its host through the link. */
function stopRinging(
    context: ServerContext,
    callId: string,
    ringStatus: "declined" | "unanswered",
): Promise<void> {
    return changeCall(context, callId, async (change) => {
        if (change.call.ringStatus !== "ringing") {
            return;
        }
        await updateCall(change, { ringStatus });
        if ((await countParticipants(change.transaction, callId, "joined")) <= 1) {
            await endCall(context, change);
        }
    });
}
