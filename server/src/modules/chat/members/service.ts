import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { ChannelRow } from "../channels/repository.ts";

import { ApiError } from "../../../api/api-error.ts";
import { assertActiveMembers } from "../../members/index.ts";
import { authorizeChannelManagement, authorizeMembershipChange } from "../channels/policy.ts";
import { markLeavesStale } from "../e2e/repository.ts";
import { changeChannel } from "../events/change-channel.ts";
import { appendEvent } from "../events/repository.ts";
import { MAX_CHANNEL_MEMBER_COUNT, MAX_E2E_CHANNEL_MEMBER_COUNT } from "../limits.ts";
import { deleteMember, insertMembers, listMemberIds } from "./repository.ts";
import { subscribeMembers, unsubscribeMember } from "./subscriptions.ts";

export async function addMembers(
    context: ServerContext,
    caller: Caller,
    channelId: string,
    userIds: string[],
): Promise<void> {
    await changeChannel(context, caller, channelId, async ({ channel, transaction }) => {
        authorizeMembershipChange(channel);
        await admitMembers(transaction, caller, channel, userIds);
    });
    subscribeMembers(context, channelId, userIds);
}

export async function removeMember(
    context: ServerContext,
    caller: Caller,
    channelId: string,
    userId: string,
): Promise<void> {
    await changeChannel(context, caller, channelId, async ({ channel, transaction }) => {
        if (userId === caller.userId) {
            authorizeMembershipChange(channel);
        } else {
            authorizeChannelManagement(caller, channel);
        }
        if (!(await deleteMember(transaction, channelId, userId))) {
            throw new ApiError("not_found", `userId ${userId} is not in channelId ${channelId}`);
        }
        await markLeavesStale(transaction, channelId, { userId });
        await appendEvent(transaction, caller, {
            channelId,
            type: "members.removed",
            userIds: [userId],
        });
    });
    unsubscribeMember(context, channelId, userId);
}

/** Adds and returns those of `userIds` that are not members yet. The channel must be locked. */
export async function admitMembers(
    transaction: Transaction,
    caller: Caller,
    { e2e, id: channelId }: Pick<ChannelRow, "e2e" | "id">,
    userIds: string[],
): Promise<string[]> {
    const memberIds = new Set(await listMemberIds(transaction, channelId));
    const newIds = [...new Set(userIds)].filter((userId) => !memberIds.has(userId));
    if (newIds.length === 0) {
        return [];
    }
    const memberCount = memberIds.size + newIds.length;
    const maxCount = e2e ? MAX_E2E_CHANNEL_MEMBER_COUNT : MAX_CHANNEL_MEMBER_COUNT;
    if (memberCount > maxCount) {
        throw new ApiError(
            e2e ? "e2e_channel_full" : "channel_full",
            `memberCount ${memberCount} exceeds ${maxCount}`,
        );
    }
    await assertActiveMembers(transaction, caller.orgId, newIds);

    const sequenceNumber = await appendEvent(transaction, caller, {
        channelId,
        type: "members.added",
        userIds: newIds,
    });
    await insertMembers(transaction, {
        channelId,
        lastReadSequenceNumber: sequenceNumber,
        orgId: caller.orgId,
        userIds: newIds,
    });
    return newIds;
}
