import type { KeyPackage, Proposal, PublicMessage } from "ts-mls";

import type { DeviceCredential, MlsClient } from "./credentials";
import type { GroupState, GroupVersion } from "./group-state";

import { processPublicMessage } from "ts-mls/processMessages.js";
import { emptyPskIndex } from "ts-mls/pskIndex.js";

import { getLeafCredential, isSameCredential, readCredential } from "./credentials";
import { getGroupVersion } from "./group-state";
import { decodeMessage } from "./wire-format";

/** The version is the one that the commit applies to. */
export interface ParsedCommit extends GroupVersion {
    publicMessage: PublicMessage;
    isExternal: boolean;
    /** The devices that the commit adds, or the sender of an external commit. */
    joiners: (DeviceCredential & { keyPackage?: KeyPackage })[];
    /** The sender's new leaf, if the commit has an update path. */
    pathCredential?: DeviceCredential;
    /** The leaves that `pathCredential` replaces. */
    replacedLeafIndexes: number[];
}

const MEMBER_PROPOSAL_TYPES: Proposal["proposalType"][] = ["add", "remove"];
const EXTERNAL_PROPOSAL_TYPES: Proposal["proposalType"][] = ["external_init", "remove"];

/** Throws for a proposal that Kontor does not use, so `joiners` holds every new credential. */
export function parseCommit(encodedCommit: string): ParsedCommit {
    const { publicMessage } = decodeMessage("mls_public_message", encodedCommit);
    const { content } = publicMessage;
    if (content.contentType !== "commit") {
        throw new Error(`contentType ${content.contentType} is not commit`);
    }
    const { commit, sender } = content;
    const isExternal = sender.senderType !== "member";
    const allowedTypes = isExternal ? EXTERNAL_PROPOSAL_TYPES : MEMBER_PROPOSAL_TYPES;
    const proposals = commit.proposals.map((entry) => {
        if ("proposal" in entry && allowedTypes.includes(entry.proposal.proposalType)) {
            return entry.proposal;
        }
        throw new Error(`encodedCommit has a proposal other than ${allowedTypes.join(" or ")}`);
    });

    const pathCredential = commit.path && readCredential(commit.path.leafNode);
    const addedDevices = proposals
        .flatMap((proposal) => ("add" in proposal ? proposal.add.keyPackage : []))
        .map((keyPackage) => ({ ...readCredential(keyPackage.leafNode), keyPackage }));
    return {
        ...getGroupVersion(content),
        publicMessage,
        isExternal,
        pathCredential,
        joiners: isExternal && pathCredential ? [pathCredential] : addedDevices,
        replacedLeafIndexes: isExternal
            ? proposals.flatMap((proposal) => ("remove" in proposal ? proposal.remove.removed : []))
            : [sender.leafIndex],
    };
}

/** Resolves null if the commit removes this device. */
export async function applyCommit(
    { suite }: MlsClient,
    state: GroupState,
    { pathCredential, publicMessage, replacedLeafIndexes }: ParsedCommit,
): Promise<GroupState | null> {
    // ts-mls lets a member change its identity, and an external commit remove any leaf.
    for (const leafIndex of replacedLeafIndexes) {
        const replacedCredential = getLeafCredential(state.ratchetTree, leafIndex);
        if (pathCredential && !isSameCredential(pathCredential, replacedCredential)) {
            throw new Error(`The commit replaces leafIndex ${leafIndex} with another device`);
        }
    }
    const { newState } = await processPublicMessage(state, publicMessage, emptyPskIndex, suite);
    return newState.groupActiveState.kind === "active" ? newState : null;
}
