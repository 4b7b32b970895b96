import type { Page, PageQuery } from "../../api/pagination.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { Device, DeviceIdentity } from "./schemas.ts";

import { z } from "zod";

import { createPage, parseCursor } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";

/**
 * Returns `deviceId` if it is an active device of `member`, or one that is newer than the restored
 * database. Otherwise it returns the id of a new device.
 */
export async function registerDevice(
    transaction: Transaction,
    member: { id: string; orgId: string },
    { deviceId, deviceName, deviceOwnerId }: DeviceIdentity,
    now: Date,
): Promise<string> {
    const values = { lastActiveAt: now, name: deviceName, passwordResetAt: null };
    const newDevice = { ...values, createdAt: now, orgId: member.orgId, userId: member.id };
    if (deviceId !== undefined) {
        if (deviceOwnerId === member.id) {
            await transaction
                .insertInto("devices")
                .values({ ...newDevice, id: deviceId })
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        }
        const { numUpdatedRows } = await transaction
            .updateTable("devices")
            .set(values)
            .where("id", "=", deviceId)
            .where("userId", "=", member.id)
            .where("revokedAt", "is", null)
            .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) {
            return deviceId;
        }
    }
    const { id } = await transaction
        .insertInto("devices")
        .values(newDevice)
        .returning("id")
        .executeTakeFirstOrThrow();
    return id;
}

/** Lists the newest devices first. */
export async function listActiveDevices(
    database: Database,
    userId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Device>> {
    const sortKey = parseCursor(z.tuple([timestampSchema, idSchema]), cursor);
    let query = database
        .selectFrom("devices")
        .select(["id", "name", "createdAt", "lastActiveAt"])
        .where("userId", "=", userId)
        .where("revokedAt", "is", null);
    if (sortKey !== null) {
        const [createdAt, id] = sortKey;
        query = query.where((where) =>
            where(where.refTuple("createdAt", "id"), "<", where.tuple(new Date(createdAt), id)),
        );
    }
    const rows = await query
        .orderBy("createdAt", "desc")
        .orderBy("id", "desc")
        .limit(limit + 1)
        .execute();
    const devices = rows.map((row) => ({
        ...row,
        createdAt: row.createdAt.toISOString(),
        lastActiveAt: row.lastActiveAt.toISOString(),
    }));
    return createPage(devices, limit, (device) => [device.createdAt, device.id]);
}
