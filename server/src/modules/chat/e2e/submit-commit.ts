import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { ChannelRow } from "../channels/repository.ts";
import type { ChangeResult } from "../events/schemas.ts";
import type { ParsedCommit } from "./parse-commit.ts";
import type { NewCommit } from "./schemas.ts";

import { isDeepStrictEqual } from "node:util";

import { ApiError } from "../../../api/api-error.ts";
import { changeChannel } from "../events/change-channel.ts";
import { appendEvent } from "../events/repository.ts";
import { assertEncryptionMatches } from "./content.ts";
import { getGroupVersion } from "./group.ts";
import { resolveLeafChanges } from "./leaf-changes.ts";
import { parseCommit } from "./parse-commit.ts";
import {
    assignLeaves,
    listGroupDevices,
    listLeaves,
    releaseLeaves,
    replaceGroupInfo,
    updateGroupVersion,
} from "./repository.ts";

/** A commit in epoch 0 creates the channel's group, or replaces it. */
export function submitCommit(
    context: ServerContext,
    caller: Caller,
    channelId: string,
    input: NewCommit,
): Promise<ChangeResult> {
    const { deviceId, orgId } = caller;
    return changeChannel(context, caller, channelId, async ({ channel, transaction }) => {
        assertEncryptionMatches(channel, true);
        if (!isDeepStrictEqual(input.baseVersion, getGroupVersion(channel))) {
            throw new ApiError("stale_epoch", `The group is in epoch ${channel.mlsEpoch}`);
        }
        const commit = parseCommit(input);
        const { epoch, mlsGroupId } = commit.version;
        const isNewGroup = startsNewGroup(channel, commit);
        if (!isNewGroup && !isDeepStrictEqual(commit.version, input.baseVersion)) {
            throw new ApiError(
                "invalid_commit",
                `A commit in epoch ${epoch} does not fit baseVersion`,
            );
        }

        const leaves = await listLeaves(transaction, channelId);
        const creatorLeaves = isNewGroup ? [{ deviceId, isStale: false, leafIndex: 0 }] : [];
        const { addedLeaves, removedDeviceIds } = resolveLeafChanges(commit, {
            devices: await listGroupDevices(transaction, channelId),
            leaves: isNewGroup ? creatorLeaves : leaves,
            senderDeviceId: deviceId,
        });

        const sequenceNumber = await appendEvent(transaction, caller, {
            type: "mls.committed",
            channelId,
            messageCount: channel.messageCount,
            mlsMessage: Buffer.from(input.commit, "base64"),
        });
        const releasedIds = isNewGroup ? leaves.map((leaf) => leaf.deviceId) : removedDeviceIds;
        await releaseLeaves(transaction, channelId, releasedIds);
        const leafValues = { channelId, joinedSequenceNumber: sequenceNumber, orgId };
        await assignLeaves(transaction, leafValues, [...creatorLeaves, ...addedLeaves]);
        await updateGroupVersion(transaction, channelId, { epoch: epoch + 1, mlsGroupId });
        await replaceGroupInfo(transaction, {
            channelId,
            groupInfo: Buffer.from(input.groupInfo, "base64"),
            orgId,
            sequenceNumber,
            welcome: input.welcome === null ? null : Buffer.from(input.welcome, "base64"),
        });
    });
}

function startsNewGroup(channel: ChannelRow, { senderLeafIndex, version }: ParsedCommit): boolean {
    return (
        version.epoch === 0 &&
        senderLeafIndex === 0 &&
        version.mlsGroupId.startsWith(`${channel.id}/`) &&
        version.mlsGroupId !== channel.mlsGroupId
    );
}
