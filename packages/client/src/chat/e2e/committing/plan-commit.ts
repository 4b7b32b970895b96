import type { MlsGroup } from "../../../api";
import type { GroupChanges, GroupState, OutgoingCommit } from "../../../mls";
import type { E2eContext } from "../e2e-context";
import type { Group } from "../group";
import type { ReportProgress } from "../progress";

import { ApiError } from "../../../api";
import {
    createExternalCommit,
    createInitialState,
    createMemberCommit,
    findRefusedCredentials,
    getGroupVersion,
    isSameVersion,
    listLeaves,
    parseKeyPackage,
} from "../../../mls";
import { findMemberChannel } from "../../storage/channels";
import { listMemberIds } from "../../storage/members";
import { tryProtocolOperation } from "../e2e-context";
import { isKeyUpdateDue, saveGroup } from "../group";
import { createGroupId, fetchGroupInfo } from "../group-info";

/** Bounds the work that a lost race discards, and gives the progress bar its steps. */
const MAX_ADDS_PER_COMMIT = 32;

export interface CommitPlanInput {
    /** The server's view. The channel is synchronised at least up to it. */
    serverGroup: MlsGroup;
    isReset: boolean;
    reportProgress: ReportProgress;
}

/** Resolves the next commit that the group needs from this device, or null if there is none. */
export async function planCommit(
    context: E2eContext,
    group: Group,
    input: CommitPlanInput,
): Promise<OutgoingCommit | null> {
    const { isReset, reportProgress, serverGroup } = input;
    const { channelId, keyUpdatedAt, state } = group;

    if (isReset || serverGroup.version === null) return planNewGroup(context, channelId, input);
    // The leaf of a member who was removed and added again is stale until it is replaced.
    const ownDevice = serverGroup.devices.find(({ deviceId }) => deviceId === context.deviceId);
    if (!state || !ownDevice?.hasLeaf) {
        reportProgress(0);
        return planExternalJoin(context, group, input);
    }
    const version = getGroupVersion(state.groupContext);
    if (await isAheadOfServer(context, channelId, version, serverGroup)) {
        return planNewGroup(context, channelId, input);
    }
    assertCurrentVersion(version, serverGroup);
    const changes = await collectChanges(context, channelId, state, input);
    const hasChanges = changes.keyPackages.length + changes.removedLeafIndexes.length > 0;
    if (!hasChanges && !isKeyUpdateDue(state, keyUpdatedAt)) return null;
    return createMemberCommit(await context.device.getIdentity(), state, changes);
}

async function planNewGroup(
    context: E2eContext,
    channelId: string,
    input: CommitPlanInput,
): Promise<OutgoingCommit> {
    const identity = await context.device.getIdentity();
    const initialState = await createInitialState(identity, createGroupId(channelId));
    const changes = await collectChanges(context, channelId, initialState, input);
    return createMemberCommit(identity, initialState, changes);
}

async function planExternalJoin(
    context: E2eContext,
    group: Group,
    input: CommitPlanInput,
): Promise<OutgoingCommit> {
    const identity = await context.device.getIdentity();
    const { groupInfo } = await fetchGroupInfo(context, group.channelId);
    if (groupInfo) {
        assertCurrentVersion(groupInfo, input.serverGroup);
        // ts-mls cannot replace a group's only leaf by external commit.
        if (groupInfo.leaves.every(({ deviceId }) => deviceId === context.deviceId)) {
            return planNewGroup(context, group.channelId, input);
        }
        const commit = await tryProtocolOperation(context, () =>
            createExternalCommit(identity, groupInfo),
        );
        if (commit) return commit;
    }
    await saveGroup(context.database, { ...group, isBroken: true });
    throw new ApiError(
        "group_broken",
        `The group of channelId ${group.channelId} cannot be joined`,
    );
}

/** Two versions at one position of the log show that a restore of the server lost a commit. */
async function isAheadOfServer(
    { database }: E2eContext,
    channelId: string,
    version: NonNullable<MlsGroup["version"]>,
    serverGroup: MlsGroup,
): Promise<boolean> {
    if (isSameVersion(version, serverGroup.version)) return false;
    const channel = await findMemberChannel(database, channelId);
    return channel?.lastSequenceNumber === serverGroup.lastSequenceNumber;
}

function assertCurrentVersion(
    version: NonNullable<MlsGroup["version"]>,
    serverGroup: MlsGroup,
): void {
    if (!isSameVersion(version, serverGroup.version)) {
        throw new ApiError("stale_epoch", `epoch ${version.epoch} is not that of serverGroup`);
    }
}

/** Only a member that the channel's details show can have a leaf, whatever the server lists. */
async function collectChanges(
    context: E2eContext,
    channelId: string,
    state: GroupState,
    { reportProgress, serverGroup }: CommitPlanInput,
): Promise<GroupChanges> {
    const memberIds = new Set(await listMemberIds(context.database, channelId));
    const devices = serverGroup.devices.filter(({ userId }) => memberIds.has(userId));
    const entitledIds = new Set(
        devices.flatMap((device) => (device.hasLeaf ? device.deviceId : [])),
    );

    const keptIds = new Set<string>();
    const removedLeafIndexes: number[] = [];
    for (const { deviceId, leafIndex } of listLeaves(state.ratchetTree)) {
        if (entitledIds.has(deviceId) || deviceId === context.deviceId) keptIds.add(deviceId);
        else removedLeafIndexes.push(leafIndex);
    }

    const missingIds = devices.map(({ deviceId }) => deviceId).filter((id) => !keptIds.has(id));
    let keyPackages: GroupChanges["keyPackages"] = [];
    while (keyPackages.length === 0 && missingIds.length > 0) {
        keyPackages = await claimKeyPackages(
            context,
            channelId,
            missingIds.splice(0, MAX_ADDS_PER_COMMIT),
        );
    }
    if (keyPackages.length > 0) reportProgress(keptIds.size / devices.length);
    return { keyPackages, removedLeafIndexes };
}

/** A device without a usable package joins by external commit when it is next online. */
async function claimKeyPackages(context: E2eContext, channelId: string, deviceIds: string[]) {
    const { data } = await context.api.claimKeyPackages(channelId, { deviceIds });
    const claims = data.keyPackages
        .map(parseKeyPackage)
        .filter((claim) => claim.isWithinLifetime && deviceIds.includes(claim.credential.deviceId));
    const credentials = claims.map((claim) => claim.credential);
    const refusedCredentials = await findRefusedCredentials(context, credentials);
    return claims
        .filter((claim) => !refusedCredentials.includes(claim.credential))
        .map((claim) => claim.keyPackage);
}
