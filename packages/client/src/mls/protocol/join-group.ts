import type { GroupInfo, RatchetTree } from "ts-mls";

import type { OutgoingCommit } from "./create-commit";
import type { Leaf, MlsClient } from "./credentials";
import type { GroupState, GroupVersion } from "./group-state";
import type { OwnKeyPackage } from "./key-packages";

import { utf8ToBytes } from "@noble/ciphers/utils.js";
import { createGroup, joinGroup } from "ts-mls/clientState.js";
import { joinGroupExternal } from "ts-mls/createCommit.js";
import { ratchetTreeFromExtension } from "ts-mls/groupInfo.js";
import { emptyPskIndex } from "ts-mls/pskIndex.js";

import { createGroupInfo } from "./create-commit";
import { isSameCredential, listLeaves } from "./credentials";
import { CLIENT_CONFIG, getGroupVersion, isSameVersion } from "./group-state";
import { generateKeyPackage } from "./key-packages";
import { decodeMessage, encodeMessage } from "./wire-format";

interface ParsedGroupInfo extends GroupVersion {
    groupInfo: GroupInfo;
    tree: RatchetTree;
    leaves: Leaf[];
}

export function parseGroupInfo(encodedGroupInfo: string): ParsedGroupInfo {
    const { groupInfo } = decodeMessage("mls_group_info", encodedGroupInfo);
    const tree = ratchetTreeFromExtension(groupInfo);
    if (!tree) throw new Error("encodedGroupInfo has no ratchet_tree extension");
    return {
        ...getGroupVersion(groupInfo.groupContext),
        groupInfo,
        tree,
        leaves: listLeaves(tree),
    };
}

/** Resolves epoch 0 of a group whose only member is this device. */
export async function createInitialState(
    client: MlsClient,
    mlsGroupId: string,
): Promise<GroupState> {
    const { privatePackage, publicPackage } = await generateKeyPackage(client, new Date());
    const groupId = utf8ToBytes(mlsGroupId);
    return createGroup(groupId, publicPackage, privatePackage, [], client.suite, CLIENT_CONFIG);
}

/** Throws unless the Welcome leads to `groupInfo`, whose credentials the caller has checked. */
export async function joinByWelcome(
    { suite }: MlsClient,
    encodedWelcome: string,
    groupInfo: ParsedGroupInfo,
    { privatePackage, publicPackage }: OwnKeyPackage,
): Promise<GroupState> {
    const { welcome } = decodeMessage("mls_welcome", encodedWelcome);
    const state = await joinGroup(
        welcome,
        publicPackage,
        privatePackage,
        emptyPskIndex,
        suite,
        groupInfo.tree,
        undefined,
        CLIENT_CONFIG,
    );
    // ts-mls prefers a tree inside the Welcome to the one that it is given.
    if (state.ratchetTree !== groupInfo.tree) {
        throw new Error("encodedWelcome has a ratchet_tree extension");
    }
    if (!isSameVersion(getGroupVersion(state.groupContext), groupInfo)) {
        throw new Error(
            `encodedWelcome is not of the group and epoch ${groupInfo.epoch} of groupInfo`,
        );
    }
    return state;
}

/** Replaces this device's former leaf, if the group has one. */
export async function createExternalCommit(
    client: MlsClient,
    { groupInfo, leaves, tree }: ParsedGroupInfo,
): Promise<OutgoingCommit> {
    const { privatePackage, publicPackage } = await generateKeyPackage(client, new Date());
    // With `resync` and no former leaf, ts-mls does not terminate.
    const hasFormerLeaf = leaves.some((leaf) => isSameCredential(leaf, client));
    const { newState, publicMessage } = await joinGroupExternal(
        groupInfo,
        publicPackage,
        privatePackage,
        hasFormerLeaf,
        client.suite,
        tree,
        CLIENT_CONFIG,
    );
    return {
        nextState: newState,
        commit: encodeMessage({ wireformat: "mls_public_message", publicMessage }),
        groupInfo: await createGroupInfo(client, newState),
        welcome: null,
    };
}
