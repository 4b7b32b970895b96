import type { ParsedCommit } from "./parse-commit.ts";
import type { GroupDevice } from "./schemas.ts";

import { ApiError } from "../../../api/api-error.ts";

export interface LeafAssignment {
    deviceId: string;
    leafIndex: number;
}

interface CommitContext {
    /** The devices that may be in the group. */
    devices: GroupDevice[];
    leaves: (LeafAssignment & { isStale: boolean })[];
    senderDeviceId: string;
}

/**
 * Checks that `commit` removes only stale leaves or its sender's former one, and adds only
 * `devices`. Added devices take the leftmost blank leaves, as in RFC 9420.
 */
export function resolveLeafChanges(
    commit: ParsedCommit,
    { devices, leaves, senderDeviceId }: CommitContext,
): { addedLeaves: LeafAssignment[]; removedDeviceIds: string[] } {
    const leavesByIndex = new Map(leaves.map((leaf) => [leaf.leafIndex, leaf]));
    const sender =
        commit.senderLeafIndex === null
            ? commit.joiners[0]
            : leaves.find((leaf) => leaf.leafIndex === commit.senderLeafIndex && !leaf.isStale);
    if (sender?.deviceId !== senderDeviceId) {
        throw new ApiError("invalid_commit", `deviceId ${senderDeviceId} is not the sender`);
    }

    const removedDeviceIds = commit.removedLeafIndexes.map((leafIndex) => {
        const leaf = leavesByIndex.get(leafIndex);
        const isFormerLeaf = commit.senderLeafIndex === null && leaf?.deviceId === senderDeviceId;
        if (!leaf || !(leaf.isStale || isFormerLeaf)) {
            throw new ApiError("invalid_commit", `leafIndex ${leafIndex} cannot be removed`);
        }
        leavesByIndex.delete(leafIndex);
        return leaf.deviceId;
    });

    const addableDevices = new Map(devices.map((device) => [device.deviceId, device]));
    for (const { deviceId } of leavesByIndex.values()) {
        addableDevices.delete(deviceId);
    }
    let leafIndex = 0;
    const addedLeaves = commit.joiners.map(({ deviceId, signatureKey, userId }) => {
        const device = addableDevices.get(deviceId);
        if (device?.userId !== userId || device.signatureKey !== signatureKey) {
            throw new ApiError(
                "invalid_commit",
                "An added leaf is not a missing device of a member",
            );
        }
        addableDevices.delete(deviceId);
        while (leavesByIndex.has(leafIndex)) {
            leafIndex += 1;
        }
        leavesByIndex.set(leafIndex, { deviceId, isStale: false, leafIndex });
        return { deviceId, leafIndex };
    });
    return { addedLeaves, removedDeviceIds };
}
