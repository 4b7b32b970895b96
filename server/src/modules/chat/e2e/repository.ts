import type { NotNull } from "kysely";

import type { Database, Transaction } from "../../../database/database.ts";
import type { MlsGroupInfos } from "../../../database/schema.generated.ts";
import type { GroupVersion } from "../../mls/index.ts";
import type { LeafAssignment } from "./leaf-changes.ts";
import type { GroupDevice } from "./schemas.ts";

import { sql } from "kysely";

import { presentDeviceKeys } from "../../mls/index.ts";

export async function listGroupDevices(
    database: Database,
    channelId: string,
): Promise<GroupDevice[]> {
    const rows = await database
        .selectFrom("channelMembers")
        .innerJoin("devices", "devices.userId", "channelMembers.userId")
        .leftJoin("mlsLeaves", (join) =>
            join
                .on("mlsLeaves.channelId", "=", channelId)
                .onRef("mlsLeaves.deviceId", "=", "devices.id"),
        )
        .select(["devices.id as deviceId", "devices.userId", "name", "signatureKey"])
        .select(sql<boolean>`leaf_index IS NOT NULL AND NOT is_stale`.as("hasLeaf"))
        .where("channelMembers.channelId", "=", channelId)
        .where("revokedAt", "is", null)
        .orderBy("devices.createdAt")
        .execute();
    return presentDeviceKeys(rows);
}

export function listLeaves(
    database: Database,
    channelId: string,
): Promise<(LeafAssignment & { isStale: boolean })[]> {
    return database
        .selectFrom("mlsLeaves")
        .select(["deviceId", "leafIndex", "isStale"])
        .where("channelId", "=", channelId)
        .where("leafIndex", "is not", null)
        .$narrowType<{ leafIndex: NotNull }>()
        .execute();
}

/** A device that stays entitled keeps its row, and with it `joinedSequenceNumber`. */
export async function releaseLeaves(
    transaction: Transaction,
    channelId: string,
    deviceIds: string[],
): Promise<void> {
    const isReleased = sql<boolean>`channel_id = ${channelId} AND device_id = ANY (${deviceIds})`;
    await transaction
        .deleteFrom("mlsLeaves")
        .where(isReleased)
        .where("isStale", "=", true)
        .execute();
    await transaction.updateTable("mlsLeaves").set({ leafIndex: null }).where(isReleased).execute();
}

export async function assignLeaves(
    transaction: Transaction,
    values: { channelId: string; joinedSequenceNumber: number; orgId: string },
    leaves: LeafAssignment[],
): Promise<void> {
    if (leaves.length === 0) {
        return;
    }
    await transaction
        .insertInto("mlsLeaves")
        .values(leaves.map((leaf) => ({ ...values, ...leaf })))
        .onConflict((conflict) =>
            conflict
                .columns(["channelId", "deviceId"])
                .doUpdateSet((builder) => ({ leafIndex: builder.ref("excluded.leafIndex") })),
        )
        .execute();
}

export async function updateGroupVersion(
    transaction: Transaction,
    channelId: string,
    { epoch, mlsGroupId }: GroupVersion,
): Promise<void> {
    const hasStaleLeaves = sql<boolean>`EXISTS (
        SELECT FROM mls_leaves WHERE channel_id = ${channelId} AND is_stale
    )`;
    await transaction
        .updateTable("channels")
        .set({ hasStaleLeaves, mlsEpoch: epoch, mlsGroupId })
        .where("id", "=", channelId)
        .execute();
}

/** Makes the channel refuse sends until a commit removes the devices. It must be locked. */
export async function markLeavesStale(
    transaction: Transaction,
    channelId: string,
    { deviceIds, userId }: { deviceIds?: string[]; userId: string },
): Promise<void> {
    const isAffected = sql<boolean>`channel_id = ${channelId} AND device_id = ANY (coalesce(
        ${deviceIds ?? null}::uuid[], ARRAY(SELECT id FROM devices WHERE user_id = ${userId})
    ))`;
    await transaction
        .deleteFrom("mlsLeaves")
        .where(isAffected)
        .where("leafIndex", "is", null)
        .execute();
    const { numUpdatedRows } = await transaction
        .updateTable("mlsLeaves")
        .set({ isStale: true })
        .where(isAffected)
        .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) {
        await transaction
            .updateTable("channels")
            .set({ hasStaleLeaves: true })
            .where("id", "=", channelId)
            .execute();
    }
}

export async function replaceGroupInfo(
    transaction: Transaction,
    row: MlsGroupInfos,
): Promise<void> {
    await transaction
        .deleteFrom("mlsGroupInfos")
        .where("channelId", "=", row.channelId)
        .where("welcome", "is", null)
        .execute();
    await transaction.insertInto("mlsGroupInfos").values(row).execute();
}

/** Without `sequenceNumber`, it finds the newest row. */
export function findGroupInfo(
    database: Database,
    filter: { channelId: string; sequenceNumber?: number },
): Promise<MlsGroupInfos | undefined> {
    return database
        .selectFrom("mlsGroupInfos")
        .selectAll()
        .where((where) => where.and(filter))
        .orderBy("sequenceNumber", "desc")
        .limit(1)
        .executeTakeFirst();
}
