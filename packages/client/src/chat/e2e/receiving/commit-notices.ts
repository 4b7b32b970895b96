import type { ChannelCommitEvent } from "../../../api";
import type { Database } from "../../../database";
import type { DeviceCredential, ParsedCommit } from "../../../mls";

import { insertNotice } from "../notices";

interface GroupTransition {
    /** Undefined if the commit is malformed. */
    commit: ParsedCommit | undefined;
    leaves: DeviceCredential[];
    nextLeaves: DeviceCredential[];
    ownDeviceId: string;
}

/** Compares whole trees, so that a device cannot enter unseen through a reset or a new Welcome. */
export async function insertCommitNotices(
    transaction: Database,
    event: ChannelCommitEvent,
    { commit, leaves, nextLeaves, ownDeviceId }: GroupTransition,
): Promise<void> {
    const knownIds = new Set(leaves.map((leaf) => leaf.deviceId));
    const addedUserIds = nextLeaves
        .filter((leaf) => !knownIds.has(leaf.deviceId))
        .map((leaf) => leaf.userId);
    const isLaterDevice = (userId: string) =>
        commit?.isExternal === true || leaves.some((leaf) => leaf.userId === userId);
    const newMemberIds = addedUserIds.filter((userId) => !isLaterDevice(userId));
    // Only a device that lost the group's secrets replaces its leaf by external commit.
    const rejoinedUserIds = (commit?.isExternal ? commit.joiners : [])
        .filter(({ deviceId }) => knownIds.has(deviceId) && deviceId !== ownDeviceId)
        .map(({ userId }) => userId);

    if (commit?.epoch === 0) await insertNotice(transaction, event, "group_reset", [event.actorId]);
    await insertNotice(transaction, event, "devices_added", addedUserIds.filter(isLaterDevice));
    await insertNotice(transaction, event, "members_joined", newMemberIds);
    await insertNotice(transaction, event, "device_rejoined", rejoinedUserIds);
}
