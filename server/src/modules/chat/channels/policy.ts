import type { Caller } from "../../../api/caller.ts";
import type { Database } from "../../../database/database.ts";
import type { ChannelRow } from "./repository.ts";

import { ApiError } from "../../../api/api-error.ts";
import { findMemberChannel } from "./repository.ts";

/** Returns the channel if `caller` is one of its members. The role admin grants no access. */
export async function authorizeChannelAccess(
    database: Database,
    caller: Caller,
    channelId: string,
): Promise<ChannelRow> {
    const channel = await findMemberChannel(database, caller.userId, channelId);
    if (channel === undefined) {
        throw createChannelNotFoundError(channelId);
    }
    return channel;
}

export function createChannelNotFoundError(channelId: string): ApiError {
    return new ApiError("not_found", `channelId ${channelId} is not a channel of the caller`);
}

/** Every member of a channel may add members and leave. */
export function authorizeMembershipChange(channel: ChannelRow): void {
    if (channel.kind === "dm") {
        throw new ApiError("forbidden", `channelId ${channel.id} is a DM, which cannot be changed`);
    }
}

/** Covers renaming the channel and removing another member. */
export function authorizeChannelManagement(caller: Caller, channel: ChannelRow): void {
    authorizeMembershipChange(channel);
    if (channel.creatorId !== caller.userId && caller.role !== "admin") {
        throw new ApiError("forbidden", `channelId ${channel.id} requires its creator or an admin`);
    }
}
