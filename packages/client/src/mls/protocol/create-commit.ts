import type { KeyPackage, Proposal } from "ts-mls";

import type { MlsClient } from "./credentials";
import type { GroupState } from "./group-state";

import { createCommit, createGroupInfoWithExternalPubAndRatchetTree } from "ts-mls/createCommit.js";

import { encodeMessage } from "./wire-format";

export interface OutgoingCommit {
    /** Becomes the group's state only if the server accepts the commit. */
    nextState: GroupState;
    commit: string;
    groupInfo: string;
    welcome: string | null;
}

export interface GroupChanges {
    keyPackages: KeyPackage[];
    removedLeafIndexes: number[];
}

/**
 * A commit without changes refreshes this device's leaf key. The Welcome omits the ratchet tree,
 * which HPKE would hash once per added device: a joiner reads it from the GroupInfo.
 */
export async function createMemberCommit(
    client: MlsClient,
    state: GroupState,
    { keyPackages, removedLeafIndexes }: GroupChanges,
): Promise<OutgoingCommit> {
    const extraProposals = [
        ...removedLeafIndexes.map((removed): Proposal => ({
            proposalType: "remove",
            remove: { removed },
        })),
        ...keyPackages.map((keyPackage): Proposal => ({
            proposalType: "add",
            add: { keyPackage },
        })),
    ];
    const { commit, newState, welcome } = await createCommit(
        { state, cipherSuite: client.suite },
        { extraProposals, wireAsPublicMessage: true },
    );
    return {
        nextState: newState,
        commit: encodeMessage(commit),
        groupInfo: await createGroupInfo(client, newState),
        welcome: welcome ? encodeMessage({ wireformat: "mls_welcome", welcome }) : null,
    };
}

export async function createGroupInfo({ suite }: MlsClient, state: GroupState): Promise<string> {
    const groupInfo = await createGroupInfoWithExternalPubAndRatchetTree(state, [], suite);
    return encodeMessage({ wireformat: "mls_group_info", groupInfo });
}
