import type { Caller } from "../../api/caller.ts";
import type { Database } from "../../database/database.ts";

import { sql } from "kysely";

export async function upsertLease(
    database: Database,
    { deviceId, orgId, userId }: Caller,
    lease: { expiresAt: Date; socketId: string },
): Promise<void> {
    await database
        .insertInto("presenceLeases")
        .values({ ...lease, deviceId, orgId, userId })
        .onConflict((conflict) => conflict.columns(["userId", "deviceId"]).doUpdateSet(lease))
        .execute();
}

/** Matches `socketId`, so that a socket that closes late does not end its successor's lease. */
export async function deleteLease(
    database: Database,
    userId: string,
    socketId: string,
): Promise<void> {
    await database
        .deleteFrom("presenceLeases")
        .where("userId", "=", userId)
        .where("socketId", "=", socketId)
        .execute();
}

export async function listPresentUserIds(
    database: Database,
    { now, orgId, userIds }: { now: Date; orgId: string; userIds: string[] },
): Promise<string[]> {
    const rows = await database
        .selectFrom("presenceLeases")
        .select("userId")
        .distinct()
        .where("orgId", "=", orgId)
        .where("userId", "=", sql<string>`any(${userIds})`)
        .where("expiresAt", ">", now)
        .execute();
    return rows.map((row) => row.userId);
}
