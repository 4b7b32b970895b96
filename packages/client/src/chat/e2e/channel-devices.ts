import type { MlsGroup, MlsGroupDevice } from "../../api";
import type { Database } from "../../database";
import type { PinnedDevice } from "../../mls";
import type { SessionContext } from "../../session";

import {
    findRefusedCredentials,
    getFingerprint,
    getPinnedDevices,
    pinCredentials,
    setDeviceTrust,
} from "../../mls";
import { listOutboxEntries } from "../../outbox";
import { listMemberIds } from "../storage/members";
import { getGroupSummary } from "./group";

export interface ChannelDevice extends PinnedDevice {
    /** Null for a device that has a leaf but that the server does not list. */
    name: string | null;
    fingerprint: string;
    hasLeaf: boolean;
}

export interface EncryptionStatus {
    isBroken: boolean;
    /** Members without a device in the group, who cannot read what is sent now. */
    absentUserIds: string[];
    /** Verified members whose new device holds this device's sends. */
    unacceptedUserIds: string[];
    changedKeyUserIds: string[];
}

/** Also pins the devices that are new, and records each changed key. */
export async function fetchServerGroup(
    context: SessionContext,
    channelId: string,
): Promise<MlsGroup> {
    const { data: serverGroup } = await context.api.getMlsGroup(channelId);
    await pinCredentials(context.database, serverGroup.devices);
    await findRefusedCredentials(context, serverGroup.devices);
    return serverGroup;
}

/** Lists `serverDevices` and every further device of the group, so that the server hides none. */
export async function listChannelDevices(
    database: Database,
    channelId: string,
    serverDevices: MlsGroupDevice[] = [],
): Promise<ChannelDevice[]> {
    const { leaves } = await getGroupSummary(database, channelId);
    const leafIds = new Set(leaves.map(({ deviceId }) => deviceId));
    const namesById = new Map(serverDevices.map(({ deviceId, name }) => [deviceId, name]));
    const devices = await getPinnedDevices(database, [...leafIds, ...namesById.keys()]);
    return [...devices.values()].map((device) => ({
        ...device,
        name: namesById.get(device.deviceId) ?? null,
        fingerprint: getFingerprint(device),
        hasLeaf: leafIds.has(device.deviceId),
    }));
}

export async function getEncryptionStatus(
    database: Database,
    channelId: string,
): Promise<EncryptionStatus> {
    const { isBroken } = await getGroupSummary(database, channelId);
    const devices = await listChannelDevices(database, channelId);
    const memberIds = await listMemberIds(database, channelId);
    const changedDevices = await database
        .selectFrom("mlsDevices")
        .select("userId")
        .where("userId", "in", memberIds)
        .where("hasChangedKey", "=", 1)
        .execute();
    const presentIds = listUserIds(devices);
    return {
        isBroken,
        absentUserIds: devices.length > 0 ? memberIds.filter((id) => !presentIds.includes(id)) : [],
        unacceptedUserIds: listUserIds(devices.filter((device) => device.needsAcceptance)),
        changedKeyUserIds: listUserIds(changedDevices),
    };
}

/** `visibleDevices` of the same member were on the screen, so they do not count as new. */
export async function setDeviceVerified(
    context: SessionContext,
    { deviceId, userId }: ChannelDevice,
    { isVerified, visibleDevices }: { isVerified: boolean; visibleDevices: ChannelDevice[] },
): Promise<void> {
    const knownIds = visibleDevices
        .filter((other) => other.userId === userId && !other.isVerified && !other.needsAcceptance)
        .map((other) => other.deviceId);
    await context.database.transaction().execute(async (transaction) => {
        await setDeviceTrust(transaction, knownIds, "accepted");
        await setDeviceTrust(transaction, [deviceId], isVerified ? "verified" : "accepted");
    });
    await retryHeldOperations(context);
}

export async function acceptDevice(context: SessionContext, deviceId: string): Promise<void> {
    await setDeviceTrust(context.database, [deviceId], "accepted");
    await retryHeldOperations(context);
}

async function retryHeldOperations({ database, outbox }: SessionContext): Promise<void> {
    for (const { errorCode, id } of await listOutboxEntries(database)) {
        if (errorCode === "device_not_accepted") await outbox.retry(id);
    }
}

function listUserIds(devices: { userId: string }[]): string[] {
    return [...new Set(devices.map(({ userId }) => userId))];
}
