import type { E2eContext } from "./e2e-context";

import { v4 as createUuid } from "uuid";

import { findRefusedCredentials, parseGroupInfo } from "../../mls";
import { tryProtocolOperation } from "./e2e-context";

/** The prefix keeps the server from presenting another channel's group. */
export function createGroupId(channelId: string): string {
    return `${channelId}/${createUuid()}`;
}

/**
 * Fetches what is needed to join at the commit `sequenceNumber`, or else at the newest one.
 * `groupInfo` is undefined if it is malformed, of another channel, or has a refused credential.
 */
export async function fetchGroupInfo(
    context: E2eContext,
    channelId: string,
    sequenceNumber?: number,
): Promise<{ groupInfo?: ReturnType<typeof parseGroupInfo>; welcome: string | null }> {
    const { data } = await context.api.getMlsGroupInfo(channelId, { sequenceNumber });
    const groupInfo = await tryProtocolOperation(context, () => parseGroupInfo(data.groupInfo));
    const isTrusted =
        groupInfo?.mlsGroupId.startsWith(`${channelId}/`) &&
        (await findRefusedCredentials(context, groupInfo.leaves)).length === 0;
    return { groupInfo: isTrusted ? groupInfo : undefined, welcome: data.welcome };
}
