import type { GroupState } from "../../../mls";
import type { MessageAddress, MessageContent } from "../content";
import type { E2eContext } from "../e2e-context";
import type { Group } from "../group";

import { ApiError } from "../../../api";
import { encryptMessage, getPinnedDevices, listLeaves } from "../../../mls";
import { listMemberIds } from "../../storage/members";
import { encodeContent } from "../content";
import { isKeyUpdateDue, loadGroup, saveGroup } from "../group";

export interface OutgoingContent {
    operationId: string;
    address: MessageAddress;
    content: MessageContent;
}

/**
 * Resolves the operation's ciphertext, which stays the same until the epoch changes, or null if the
 * group must be updated first. The caller holds the channel's lock.
 */
export async function encryptContent(
    context: E2eContext,
    { address, content, operationId }: OutgoingContent,
    { wasGroupUpdated }: { wasGroupUpdated: boolean },
): Promise<string | null> {
    const { database, device } = context;
    const { channelId } = address;
    const storedMessage = await database
        .selectFrom("mlsOutgoingMessages")
        .select("ciphertext")
        .where("operationId", "=", operationId)
        .executeTakeFirst();
    if (storedMessage) return storedMessage.ciphertext;

    const group = await loadGroup(context, channelId);
    const state = getCurrentState(group);
    if (!state) return null;
    const leaves = listLeaves(state.ratchetTree);
    const memberIds = new Set(await listMemberIds(database, channelId));
    if (leaves.some(({ userId }) => !memberIds.has(userId))) return null;
    // No event announces the first device of a member, who can then be added before this message.
    const hasAbsentMember = new Set(leaves.map(({ userId }) => userId)).size < memberIds.size;
    if (hasAbsentMember && !wasGroupUpdated) return null;

    const deviceIds = leaves.map(({ deviceId }) => deviceId);
    for (const { deviceId, needsAcceptance } of (
        await getPinnedDevices(database, deviceIds)
    ).values()) {
        if (needsAcceptance) {
            throw new ApiError("device_not_accepted", `deviceId ${deviceId} is not accepted`);
        }
    }

    const message = encodeContent(address, content);
    const { ciphertext, nextState } = await encryptMessage(
        await device.getIdentity(),
        state,
        message,
    );
    await database.transaction().execute(async (transaction) => {
        await saveGroup(transaction, { ...group, state: nextState });
        await transaction
            .insertInto("mlsOutgoingMessages")
            .values({ ...message, operationId, channelId, ciphertext })
            .execute();
    });
    return ciphertext;
}

function getCurrentState({
    changeSequenceNumber,
    keyUpdatedAt,
    pendingCommit,
    state,
}: Group): GroupState | null {
    if (!state || pendingCommit || changeSequenceNumber !== null) return null;
    return isKeyUpdateDue(state, keyUpdatedAt) ? null : state;
}
