import type { DeviceCredential, MlsClient } from "./credentials";
import type { GroupState } from "./group-state";

import { bytesToUtf8, utf8ToBytes } from "@noble/ciphers/utils.js";
import { createApplicationMessage } from "ts-mls/createMessage.js";
import { decryptSenderData } from "ts-mls/privateMessage.js";
import { processPrivateMessage } from "ts-mls/processMessages.js";
import { emptyPskIndex } from "ts-mls/pskIndex.js";

import { getLeafCredential } from "./credentials";
import { decodeMessage, encodeMessage } from "./wire-format";

export interface ApplicationMessage {
    plaintext: string;
    /** Signed, but readable by the server. */
    authenticatedData: string;
}

export interface DecryptedMessage extends ApplicationMessage {
    sender: DeviceCredential;
    nextState: GroupState;
}

export async function encryptMessage(
    { suite }: MlsClient,
    state: GroupState,
    { authenticatedData, plaintext }: ApplicationMessage,
): Promise<{ ciphertext: string; nextState: GroupState }> {
    const { newState, privateMessage } = await createApplicationMessage(
        state,
        utf8ToBytes(plaintext),
        suite,
        utf8ToBytes(authenticatedData),
    );
    const ciphertext = encodeMessage({ wireformat: "mls_private_message", privateMessage });
    return { ciphertext, nextState: newState };
}

export async function decryptMessage(
    { suite }: MlsClient,
    state: GroupState,
    ciphertext: string,
): Promise<DecryptedMessage> {
    const { privateMessage } = decodeMessage("mls_private_message", ciphertext);
    const { senderDataSecret } = state.keySchedule;
    const senderData = await decryptSenderData(privateMessage, senderDataSecret, suite);
    const result = await processPrivateMessage(state, privateMessage, emptyPskIndex, suite);
    if (!senderData || result.kind !== "applicationMessage") {
        throw new Error(`contentType ${privateMessage.contentType} is not application`);
    }
    return {
        plaintext: bytesToUtf8(result.message),
        authenticatedData: bytesToUtf8(privateMessage.authenticatedData),
        sender: getLeafCredential(state.ratchetTree, senderData.leafIndex),
        nextState: result.newState,
    };
}
