import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { GroupVersion } from "../../mls/index.ts";
import type { ChannelRow } from "../channels/repository.ts";
import type { Group, GroupInfo } from "./schemas.ts";

import { ApiError } from "../../../api/api-error.ts";
import { claimKeyPackages } from "../../mls/index.ts";
import { authorizeChannelAccess } from "../channels/policy.ts";
import { assertEncryptionMatches } from "./content.ts";
import { findGroupInfo, listGroupDevices } from "./repository.ts";

export function getGroupVersion({ mlsEpoch, mlsGroupId }: ChannelRow): GroupVersion | null {
    return mlsGroupId === null ? null : { epoch: mlsEpoch, mlsGroupId };
}

/** Reads one snapshot, so that `devices` is consistent with `version`. */
export function getGroup(
    { database }: ServerContext,
    caller: Caller,
    channelId: string,
): Promise<Group> {
    return database
        .transaction()
        .setIsolationLevel("repeatable read")
        .execute(async (transaction) => {
            const channel = await authorizeChannelAccess(transaction, caller, channelId);
            assertEncryptionMatches(channel, true);
            return {
                devices: await listGroupDevices(transaction, channelId),
                lastSequenceNumber: channel.lastSequenceNumber,
                version: getGroupVersion(channel),
            };
        });
}

export async function getGroupInfo(
    { database }: ServerContext,
    caller: Caller,
    filter: { channelId: string; sequenceNumber?: number },
): Promise<GroupInfo> {
    await authorizeChannelAccess(database, caller, filter.channelId);
    const row = await findGroupInfo(database, filter);
    if (row === undefined) {
        throw new ApiError("not_found", `channelId ${filter.channelId} has no such GroupInfo`);
    }
    return {
        groupInfo: row.groupInfo.toString("base64"),
        sequenceNumber: row.sequenceNumber,
        welcome: row.welcome?.toString("base64") ?? null,
    };
}

/** Ignores those of `deviceIds` that are not active devices of the channel's members. */
export async function claimGroupKeyPackages(
    context: ServerContext,
    caller: Caller,
    channelId: string,
    deviceIds: string[],
): Promise<{ keyPackages: string[] }> {
    const { devices } = await getGroup(context, caller, channelId);
    const memberDeviceIds = devices
        .map(({ deviceId }) => deviceId)
        .filter((id) => deviceIds.includes(id));
    return { keyPackages: await claimKeyPackages(context, memberDeviceIds) };
}
