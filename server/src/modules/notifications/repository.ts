import type { Caller } from "../../api/caller.ts";
import type { Database } from "../../database/database.ts";
import type { PushRegistration } from "./schemas.ts";

import { sql } from "kysely";

export async function upsertRegistration(
    database: Database,
    { deviceId, orgId }: Caller,
    registration: PushRegistration,
): Promise<void> {
    await database
        .insertInto("pushRegistrations")
        .values({ ...registration, deviceId, orgId })
        .onConflict((conflict) => conflict.column("deviceId").doUpdateSet(registration))
        .execute();
}

export async function deleteRegistrations(database: Database, deviceIds: string[]): Promise<void> {
    await database
        .deleteFrom("pushRegistrations")
        .where("deviceId", "=", sql<string>`any(${deviceIds})`)
        .execute();
}

/**
 * Lists the registered devices that hold no presence lease. The lease is more accurate than the
 * socket, which stays open until its ping timeout after iOS suspends the app.
 */
export function listDisconnectedDevices(
    database: Database,
    userIds: string[],
    now: Date,
): Promise<{ kinds: string[]; token: string; userId: string }[]> {
    return database
        .selectFrom("devices")
        .innerJoin("pushRegistrations", "pushRegistrations.deviceId", "devices.id")
        .leftJoin("presenceLeases as lease", (join) =>
            join
                .onRef("lease.userId", "=", "devices.userId")
                .onRef("lease.deviceId", "=", "devices.id")
                .on("lease.expiresAt", ">", now),
        )
        .select(["devices.userId", "kinds", "token"])
        .where("devices.userId", "=", sql<string>`any(${userIds})`)
        .where("devices.revokedAt", "is", null)
        .where("lease.deviceId", "is", null)
        .execute();
}
