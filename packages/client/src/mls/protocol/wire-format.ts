import type { MlsMessageContent } from "ts-mls";

import { base64 } from "@scure/base";
import { decodeMlsMessage, encodeMlsMessage } from "ts-mls/message.js";

type WireFormat = MlsMessageContent["wireformat"];
type MessageOf<Format extends WireFormat> = Extract<MlsMessageContent, { wireformat: Format }>;

/** The API carries every MLS structure as an `MLSMessage` in base64. */
export function encodeMessage(message: MlsMessageContent): string {
    return base64.encode(encodeMlsMessage({ ...message, version: "mls10" }));
}

export function decodeMessage<Format extends WireFormat>(
    format: Format,
    encodedMessage: string,
): MessageOf<Format> {
    const message: MlsMessageContent | undefined = decodeMlsMessage(
        base64.decode(encodedMessage),
        0,
    )?.[0];
    if (!hasFormat(message, format)) throw new Error(`encodedMessage is not an ${format}`);
    return message;
}

function hasFormat<Format extends WireFormat>(
    message: MlsMessageContent | undefined,
    format: Format,
): message is MessageOf<Format> {
    return message?.wireformat === format;
}
