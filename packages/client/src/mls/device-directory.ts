import type { Database } from "../database";
import type { SessionContext } from "../session";
import type { DeviceCredential } from "./protocol/credentials";
import type { DeviceTrust } from "./tables";

import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { validate as isUuid } from "uuid";

import { isSameCredential } from "./protocol/credentials";

const FINGERPRINT_BYTES = 16;

export interface PinnedDevice extends DeviceCredential {
    isVerified: boolean;
    /** The server or a commit has presented another key for the device. */
    hasChangedKey: boolean;
    /** The device appeared after another device of its member was verified. */
    needsAcceptance: boolean;
}

/** Keeps the pinned credential of a known device. */
export async function pinCredentials(
    database: Database,
    credentials: DeviceCredential[],
    trust: DeviceTrust = "unverified",
): Promise<void> {
    if (credentials.length === 0) return;
    const rows = credentials.map(({ deviceId, signatureKey, userId }) => ({
        deviceId,
        userId,
        signatureKey,
        trust,
        hasChangedKey: 0,
    }));
    await database.insertInto("mlsDevices").orIgnore().values(rows).execute();
}

/** Resolves those of `credentials` that differ from the pinned ones, and records the change. */
export async function findRefusedCredentials(
    { api, database }: SessionContext,
    credentials: DeviceCredential[],
): Promise<DeviceCredential[]> {
    const deviceIds = credentials.map(({ deviceId }) => deviceId);
    const knownDevices = await getPinnedDevices(database, deviceIds);
    const unknownIds = deviceIds.filter((id) => isUuid(id) && !knownDevices.has(id));
    if (unknownIds.length > 0) {
        const { data } = await api.listDeviceKeys({ deviceIds: unknownIds });
        await pinCredentials(database, data.devices);
    }

    const devices = await getPinnedDevices(database, deviceIds);
    const refusedCredentials = credentials.filter(
        (credential) => !isSameCredential(credential, devices.get(credential.deviceId)),
    );
    for (const { deviceId } of refusedCredentials) {
        await database
            .updateTable("mlsDevices")
            .set({ hasChangedKey: 1 })
            .where("deviceId", "=", deviceId)
            .execute();
    }
    return refusedCredentials;
}

export async function getPinnedDevices(
    database: Database,
    deviceIds: string[],
): Promise<Map<string, PinnedDevice>> {
    const verifiedUserIds = database
        .selectFrom("mlsDevices")
        .select("userId")
        .where("trust", "=", "verified");
    const rows = await database
        .selectFrom("mlsDevices")
        .selectAll()
        .select((builder) => builder("userId", "in", verifiedUserIds).as("isMemberVerified"))
        .where("deviceId", "in", deviceIds)
        .execute();
    return new Map(
        rows.map(({ hasChangedKey, isMemberVerified, trust, ...credential }) => [
            credential.deviceId,
            {
                ...credential,
                isVerified: trust === "verified",
                hasChangedKey: hasChangedKey === 1,
                needsAcceptance: trust === "unverified" && Boolean(isMemberVerified),
            },
        ]),
    );
}

export async function setDeviceTrust(
    database: Database,
    deviceIds: string[],
    trust: DeviceTrust,
): Promise<void> {
    await database
        .updateTable("mlsDevices")
        .set({ trust })
        .where("deviceId", "in", deviceIds)
        .execute();
}

/** Returns groups of four hexadecimal digits. They cover the member, the device and its key. */
export function getFingerprint({ deviceId, signatureKey, userId }: DeviceCredential): string {
    const digest = sha256(utf8ToBytes(JSON.stringify([userId, deviceId, signatureKey])));
    return bytesToHex(digest.slice(0, FINGERPRINT_BYTES))
        .toUpperCase()
        .replace(/.{4}(?!$)/g, "$& ");
}
