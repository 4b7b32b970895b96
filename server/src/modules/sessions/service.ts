import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { DeviceIdentity } from "../devices/index.ts";
import type { SessionTokens } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { registerDevice } from "../devices/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";
import { issueTokenPair } from "./token-pairs.ts";

/** Signs in a member whose identity is already proven, and ends the device's earlier session. */
export async function startSession(
    context: ServerContext,
    transaction: Transaction,
    member: { id: string; orgId: string },
    device: DeviceIdentity,
): Promise<SessionTokens> {
    const { id: userId, orgId } = member;
    await lockOrgAccounts(transaction, orgId);
    const { status } = await transaction
        .selectFrom("users")
        .select("status")
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();
    if (status !== "active") {
        throw new ApiError("deactivated", `Member ${userId} has status ${status}`);
    }

    const now = context.clock.now();
    const deviceId = await registerDevice(transaction, member, device, now);
    await transaction
        .updateTable("sessions")
        .set({ endedAt: now })
        .where("deviceId", "=", deviceId)
        .where("endedAt", "is", null)
        .execute();
    const { id: sessionId } = await transaction
        .insertInto("sessions")
        .values({ deviceId, orgId })
        .returning("id")
        .executeTakeFirstOrThrow();
    return issueTokenPair(context, transaction, { deviceId, orgId, sessionId, userId }, null);
}

/** Makes the caller's other devices sign in again, without erasing them. Returns their ids. */
export async function endOtherSessions(
    { clock }: ServerContext,
    transaction: Transaction,
    caller: Caller,
): Promise<string[]> {
    const sessions = await transaction
        .updateTable("sessions")
        .from("devices")
        .set({ endedAt: clock.now() })
        .whereRef("devices.id", "=", "sessions.deviceId")
        .where("devices.userId", "=", caller.userId)
        .where("sessions.id", "<>", caller.sessionId)
        .where("sessions.endedAt", "is", null)
        .returning("sessions.deviceId")
        .execute();
    return sessions.map((session) => session.deviceId);
}
