import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { Revocation } from "../../hooks/revocation.ts";

import { getDeviceRoom, getUserRoom } from "../../realtime/rooms.ts";

/**
 * Revokes `deviceId`, or without it every device of the member. Pass the result to
 * `announceRevocation` after the commit.
 */
export async function revokeDevices(
    { clock, revocationListeners }: ServerContext,
    transaction: Transaction,
    { deviceId, ...scope }: Omit<Revocation, "deviceIds"> & { deviceId?: string },
): Promise<Revocation> {
    const devices = await transaction
        .updateTable("devices")
        .set({ revokedAt: clock.now() })
        .where((where) => where.and({ id: deviceId, userId: scope.userId }))
        .where("revokedAt", "is", null)
        .returning("id")
        .execute();
    const revocation = { ...scope, deviceIds: devices.map((device) => device.id) };
    for (const listener of revocationListeners) {
        await listener.beforeCommit?.(transaction, revocation);
    }
    return revocation;
}

export async function announceRevocation(
    { logger, realtime, revocationListeners }: ServerContext,
    revocation: Revocation,
): Promise<void> {
    realtime.closeSockets(revocation.deviceIds.map(getDeviceRoom), revocation.reason);
    realtime.invalidateResource(getUserRoom(revocation.userId), "devices");
    for (const listener of revocationListeners) {
        try {
            await listener.afterCommit?.(revocation);
        } catch (error) {
            logger.error({ err: error, ...revocation }, "A revocation listener failed");
        }
    }
}
