import type { ClientConfig, ClientState } from "ts-mls";

import type { MlsClient } from "./credentials";

import { bytesToUtf8 } from "@noble/ciphers/utils.js";
import { defaultClientConfig } from "ts-mls/clientConfig.js";
import { decodeGroupState, encodeGroupState } from "ts-mls/clientState.js";

/** Below the forward ratchet limit, so that no run of erased messages can exceed it. */
export const MAX_MESSAGES_PER_EPOCH = 100;

/** Immutable: each operation returns a new state, and the old one stays usable. */
export type GroupState = ClientState;

export interface GroupVersion {
    mlsGroupId: string;
    epoch: number;
}

/**
 * `authService` accepts every credential. Callers check the credentials that `parseCommit` and
 * `parseGroupInfo` report, because a failed directory request must not look like an invalid commit.
 */
export const CLIENT_CONFIG: ClientConfig = {
    ...defaultClientConfig,
    keyRetentionConfig: {
        ...defaultClientConfig.keyRetentionConfig,
        // A retried send can follow any later message of its sender and epoch.
        retainKeysForGenerations: MAX_MESSAGES_PER_EPOCH,
    },
};

/** Omits the signing key, and past epochs: the server accepts messages only in the current one. */
export function serializeGroupState(state: GroupState): Uint8Array {
    return encodeGroupState({
        ...state,
        historicalReceiverData: new Map(),
        signaturePrivateKey: new Uint8Array(),
    });
}

export function deserializeGroupState(
    { signaturePrivateKey }: MlsClient,
    bytes: Uint8Array,
): GroupState {
    const state = decodeGroupState(bytes, 0)?.[0];
    if (!state) throw new Error(`bytes of length ${bytes.length} are not a group state`);
    return { ...state, signaturePrivateKey, clientConfig: CLIENT_CONFIG };
}

export function getGroupVersion(context: { epoch: bigint; groupId: Uint8Array }): GroupVersion {
    return { mlsGroupId: bytesToUtf8(context.groupId), epoch: Number(context.epoch) };
}

export function isSameVersion(left: GroupVersion, right: GroupVersion | null): boolean {
    return left.mlsGroupId === right?.mlsGroupId && left.epoch === right.epoch;
}

/** Counts the messages that this device has encrypted in the current epoch. */
export function countOwnMessages({ privatePath, secretTree }: GroupState): number {
    return secretTree[privatePath.leafIndex * 2]?.application.generation ?? 0;
}
