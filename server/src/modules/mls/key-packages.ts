import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { KeyPackageStatus, KeyPackageUpload } from "./schemas.ts";

import { sql } from "kysely";

import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { registerDeviceKey } from "./device-keys.ts";
import { KEY_PACKAGE_COUNT } from "./schemas.ts";
import { verifyOwnKeyPackage } from "./verify-key-package.ts";

const KEY_PACKAGE_LIFETIME_MS = 90 * DAY_MS;
/** A device replaces its packages when less than this remains of their lifetime. */
const KEY_PACKAGE_RENEWAL_MARGIN_MS = 60 * DAY_MS;

export async function getKeyPackageStatus(
    { clock, database }: ServerContext,
    caller: Caller,
): Promise<KeyPackageStatus> {
    const now = clock.now();
    const rows = await database
        .selectFrom("mlsKeyPackages")
        .select("isLastResort")
        .where("deviceId", "=", caller.deviceId)
        .where("expiresAt", ">", addMilliseconds(now, KEY_PACKAGE_RENEWAL_MARGIN_MS))
        .execute();
    return {
        missingCount: KEY_PACKAGE_COUNT - rows.filter((row) => !row.isLastResort).length,
        needsLastResort: !rows.some((row) => row.isLastResort),
        expiresAt: addMilliseconds(now, KEY_PACKAGE_LIFETIME_MS).toISOString(),
        serverTime: now.toISOString(),
    };
}

/** Each new package replaces the oldest one of its kind once the device has the full number. */
export async function uploadKeyPackages(
    { clock, database }: ServerContext,
    caller: Caller,
    { keyPackages, lastResortKeyPackage }: KeyPackageUpload,
): Promise<void> {
    const { deviceId, orgId } = caller;
    const maxExpiryTime = clock.now().getTime() + KEY_PACKAGE_LIFETIME_MS;

    await database.transaction().execute(async (transaction) => {
        async function insertKeyPackage(keyPackage: string, isLastResort: boolean): Promise<void> {
            const { expiryTime, signatureKey } = await verifyOwnKeyPackage(caller, keyPackage);
            await registerDeviceKey(transaction, deviceId, signatureKey);
            const replacedIds = transaction
                .selectFrom("mlsKeyPackages")
                .select("id")
                .where((where) => where.and({ deviceId, isLastResort }))
                .orderBy("id", "desc")
                .offset(isLastResort ? 0 : KEY_PACKAGE_COUNT - 1);
            await transaction.deleteFrom("mlsKeyPackages").where("id", "in", replacedIds).execute();
            await transaction
                .insertInto("mlsKeyPackages")
                .values({
                    deviceId,
                    expiresAt: new Date(Math.min(expiryTime, maxExpiryTime)),
                    isLastResort,
                    keyPackage: Buffer.from(keyPackage, "base64"),
                    orgId,
                })
                .execute();
        }

        for (const keyPackage of keyPackages) {
            await insertKeyPackage(keyPackage, false);
        }
        if (lastResortKeyPackage !== null) {
            await insertKeyPackage(lastResortKeyPackage, true);
        }
    });
}

/**
 * Takes one unexpired package per device, if it has any. A last-resort package stays, and serves
 * only when no other is left.
 */
export async function claimKeyPackages(
    { clock, database }: ServerContext,
    deviceIds: string[],
): Promise<string[]> {
    const now = clock.now();
    const { rows } = await sql<{ keyPackage: Buffer }>`
        WITH claimed AS (
            DELETE FROM mls_key_packages
            WHERE id = ANY (ARRAY(
                SELECT oldest.id
                FROM unnest(${deviceIds}::uuid[]) AS device (id)
                CROSS JOIN LATERAL (
                    SELECT id FROM mls_key_packages
                    WHERE device_id = device.id AND NOT is_last_resort AND expires_at > ${now}
                    ORDER BY expires_at LIMIT 1 FOR UPDATE SKIP LOCKED
                ) AS oldest
            ))
            RETURNING device_id, key_package
        )
        SELECT key_package FROM claimed
        UNION ALL
        SELECT key_package FROM mls_key_packages
        WHERE device_id = ANY (${deviceIds}) AND is_last_resort AND expires_at > ${now}
            AND device_id NOT IN (SELECT device_id FROM claimed)
    `.execute(database);
    return rows.map((row) => row.keyPackage.toString("base64"));
}

export async function deleteKeyPackages(
    transaction: Transaction,
    deviceIds: string[],
): Promise<void> {
    await transaction
        .deleteFrom("mlsKeyPackages")
        .where("deviceId", "=", sql<string>`any(${deviceIds})`)
        .execute();
}
