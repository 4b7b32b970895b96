import type { Database, Transaction } from "../../database/database.ts";
import type { DeviceCredential } from "./wire-format.ts";

import { ApiError } from "../../api/api-error.ts";

/** The first key of a device is final. Locks the device's row. */
export async function registerDeviceKey(
    transaction: Transaction,
    deviceId: string,
    signatureKey: Buffer,
): Promise<void> {
    const { numUpdatedRows } = await transaction
        .updateTable("devices")
        .set({ signatureKey })
        .where("id", "=", deviceId)
        .where((where) => where("signatureKey", "is", null).or("signatureKey", "=", signatureKey))
        .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
        throw new ApiError("device_key_changed", `deviceId ${deviceId} has another signatureKey`);
    }
}

/** Includes revoked devices. */
export async function listDeviceKeys(
    database: Database,
    orgId: string,
    deviceIds: string[],
): Promise<DeviceCredential[]> {
    const rows = await database
        .selectFrom("devices")
        .select(["id as deviceId", "userId", "signatureKey"])
        .where("orgId", "=", orgId)
        .where("id", "in", deviceIds)
        .execute();
    return presentDeviceKeys(rows);
}

/** Omits the devices that have not registered a key. */
export function presentDeviceKeys<Row extends { signatureKey: Buffer | null }>(
    rows: Row[],
): (Omit<Row, "signatureKey"> & { signatureKey: string })[] {
    return rows.flatMap(({ signatureKey, ...row }) =>
        signatureKey ? [{ ...row, signatureKey: signatureKey.toString("base64") }] : [],
    );
}
