import type { CiphersuiteImpl, Credential, LeafNode, RatchetTree } from "ts-mls";

import { bytesToUtf8, utf8ToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";

/** What a leaf claims about its device. */
export interface DeviceCredential {
    userId: string;
    deviceId: string;
    /** Base64. */
    signatureKey: string;
}

export interface Leaf extends DeviceCredential {
    leafIndex: number;
}

/** This device as an MLS client. */
export interface MlsClient extends DeviceCredential {
    suite: CiphersuiteImpl;
    signaturePrivateKey: Uint8Array;
}

export function createCredential({ deviceId, userId }: DeviceCredential): Credential {
    return { credentialType: "basic", identity: utf8ToBytes(`${userId}/${deviceId}`) };
}

export function readCredential({ credential, signaturePublicKey }: LeafNode): DeviceCredential {
    const identity = credential.credentialType === "basic" ? bytesToUtf8(credential.identity) : "";
    const [userId = "", deviceId = ""] = identity.split("/");
    return { userId, deviceId, signatureKey: base64.encode(signaturePublicKey) };
}

export function listLeaves(tree: RatchetTree): Leaf[] {
    return tree.flatMap((node, nodeIndex) =>
        node?.nodeType === "leaf" ? { ...readCredential(node.leaf), leafIndex: nodeIndex / 2 } : [],
    );
}

export function getLeafCredential(tree: RatchetTree, leafIndex: number): DeviceCredential {
    const node = tree[leafIndex * 2];
    if (node?.nodeType !== "leaf") throw new Error(`leafIndex ${leafIndex} is blank`);
    return readCredential(node.leaf);
}

export function isSameCredential(left: DeviceCredential, right?: DeviceCredential): boolean {
    return (
        left.deviceId === right?.deviceId &&
        left.userId === right.userId &&
        left.signatureKey === right.signatureKey
    );
}
