import type { LeafNode, MlsMessageContent } from "ts-mls";

import { decodeMlsMessage } from "ts-mls/message.js";

import { ApiError } from "../../api/api-error.ts";

const MAX_EPOCH = 2n ** 31n - 1n;
const GROUP_ID_PATTERN = /^[\da-f-]{36}\/[\da-f-]{36}$/;

type WireFormat = MlsMessageContent["wireformat"];
type MessageOf<Format extends WireFormat> = Extract<MlsMessageContent, { wireformat: Format }>;

export interface DeviceCredential {
    deviceId: string;
    /** Base64. */
    signatureKey: string;
    userId: string;
}

export interface GroupVersion {
    epoch: number;
    /** The channel's id, a slash and a uuid. */
    mlsGroupId: string;
}

/** Decodes an RFC 9420 `MLSMessage` from base64. */
export function decodeMessage<Format extends WireFormat>(
    format: Format,
    encodedMessage: string,
): MessageOf<Format> {
    let message: MlsMessageContent | undefined;
    try {
        message = decodeMlsMessage(new Uint8Array(Buffer.from(encodedMessage, "base64")), 0)?.[0];
    } catch {
        throw new ApiError("invalid_request", `The ${format} is malformed`);
    }
    if (!hasFormat(message, format)) {
        throw new ApiError("invalid_request", `The MLS message is not an ${format}`);
    }
    return message;
}

export function readCredential({ credential, signaturePublicKey }: LeafNode): DeviceCredential {
    const identity = credential.credentialType === "basic" ? credential.identity : [];
    const [userId = "", deviceId = ""] = Buffer.from(identity).toString().split("/");
    return { deviceId, signatureKey: Buffer.from(signaturePublicKey).toString("base64"), userId };
}

export function readGroupVersion({
    epoch,
    groupId,
}: {
    epoch: bigint;
    groupId: Uint8Array;
}): GroupVersion {
    const mlsGroupId = Buffer.from(groupId).toString();
    if (!GROUP_ID_PATTERN.test(mlsGroupId) || epoch > MAX_EPOCH) {
        throw new ApiError("invalid_request", `groupId or epoch ${epoch} is malformed`);
    }
    return { epoch: Number(epoch), mlsGroupId };
}

function hasFormat<Format extends WireFormat>(
    message: MlsMessageContent | undefined,
    format: Format,
): message is MessageOf<Format> {
    return message?.wireformat === format;
}
