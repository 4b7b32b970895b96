import type { ChannelCommitEvent } from "../../../api";
import type { GroupState, ParsedCommit } from "../../../mls";
import type { E2eContext } from "../e2e-context";
import type { Group } from "../group";
import type { EventEffect } from "./event-effect";

import {
    applyCommit,
    consumeKeyPackage,
    findKeyPackage,
    findRefusedCredentials,
    getGroupVersion,
    isWelcomeUsed,
    joinByWelcome,
    listLeaves,
    markWelcomeUsed,
    parseCommit,
} from "../../../mls";
import { getNewestStoredIndex } from "../../storage/messages";
import { insertAppliedCommit } from "../applied-commits";
import { tryProtocolOperation } from "../e2e-context";
import { fetchGroupInfo } from "../group-info";
import { insertNotice } from "../notices";
import { insertCommitNotices } from "./commit-notices";

interface Transition {
    /** Null if this device is not in the next epoch, and undefined if it cannot enter it. */
    state: GroupState | null | undefined;
    hasNewLeafKey?: boolean;
    keyPackageReference?: string;
}

export async function readCommit(
    context: E2eContext,
    group: Group,
    event: ChannelCommitEvent,
): Promise<EventEffect> {
    const { channelId, leaves } = group;
    const commit = await tryProtocolOperation(context, () => parseCommit(event.commit));
    const transition: Transition = commit
        ? await getTransition(context, group, event, commit)
        : { state: undefined };
    const { hasNewLeafKey, keyPackageReference, state } = transition;
    const isNewGroup = commit?.epoch === 0;
    const hasJoined = Boolean(state) && (group.state === null || isNewGroup);
    const nextLeaves = state ? listLeaves(state.ratchetTree) : leaves;
    return {
        group: {
            channelId,
            state: state ?? null,
            leaves: nextLeaves,
            isBroken: state === undefined || (state === null && group.isBroken),
            pendingCommit: null,
            keyUpdatedAt: hasNewLeafKey ? Date.now() : group.keyUpdatedAt,
            // The commit can be one of several that add a channel's devices.
            changeSequenceNumber: hasJoined ? event.sequenceNumber : group.changeSequenceNumber,
        },
        async store(transaction) {
            await insertAppliedCommit(transaction, channelId, event);
            // An accepted message precedes this commit in the log, so the rest are stale.
            await transaction
                .deleteFrom("mlsOutgoingMessages")
                .where("channelId", "=", channelId)
                .execute();
            if (state && keyPackageReference) {
                await consumeKeyPackage(transaction, keyPackageReference);
                await markWelcomeUsed(transaction, getGroupVersion(state.groupContext));
            }
            if (leaves.length > 0) {
                await insertCommitNotices(transaction, event, {
                    commit,
                    leaves,
                    nextLeaves,
                    ownDeviceId: context.deviceId,
                });
            }
            if (
                hasJoined &&
                event.messageCount > (await getNewestStoredIndex(transaction, group))
            ) {
                await insertNotice(transaction, event, "history_hidden", [context.userId]);
            }
            return null;
        },
    };
}

async function getTransition(
    context: E2eContext,
    { channelId, pendingCommit, state }: Group,
    event: ChannelCommitEvent,
    commit: ParsedCommit,
): Promise<Transition> {
    const isNewGroup = commit.epoch === 0;
    if (pendingCommit?.request.commit === event.commit) {
        const hasNewLeafKey = isNewGroup || commit.pathCredential !== undefined;
        return { state: pendingCommit.nextState, hasNewLeafKey };
    }

    const identity = await context.device.getIdentity();
    const ownAddition = commit.joiners.find(({ deviceId }) => deviceId === context.deviceId);
    if (ownAddition?.keyPackage) {
        context.device.invalidateKeyPackageStatus();
        const keyPackage = await findKeyPackage(context.database, identity, ownAddition.keyPackage);
        const { groupInfo, welcome } = await fetchGroupInfo(
            context,
            channelId,
            event.sequenceNumber,
        );
        if (!keyPackage || !groupInfo || !welcome) return { state: undefined };
        if (await isWelcomeUsed(context.database, groupInfo)) return { state: undefined };
        return {
            state: await tryProtocolOperation(context, () =>
                joinByWelcome(identity, welcome, groupInfo, keyPackage),
            ),
            hasNewLeafKey: true,
            keyPackageReference: keyPackage.reference,
        };
    }

    if (!state || isNewGroup) return { state: null };
    const refusedCredentials = await findRefusedCredentials(context, commit.joiners);
    if (refusedCredentials.length > 0) return { state: undefined };
    return {
        state: await tryProtocolOperation(context, () => applyCommit(identity, state, commit)),
    };
}
