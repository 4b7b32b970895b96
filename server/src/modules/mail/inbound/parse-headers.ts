import type { ParsedMessage } from "./parse-message.ts";

import { createHash } from "node:crypto";

import { MAX_HEADER_BYTES } from "../limits.ts";
import { tryParseMessage } from "./parse-message.ts";

const EMPTY_LINE = /\r?\n\r?\n/;
const MAX_EMPTY_LINE_BYTES = 4;

/** Parses only the header section, and attaches `source` whole. Resolves null if it is malformed. */
export async function tryParseHeaders(source: Uint8Array): Promise<ParsedMessage | null> {
    const prefix = Buffer.from(source.subarray(0, MAX_HEADER_BYTES + MAX_EMPTY_LINE_BYTES));
    const headerBytes = EMPTY_LINE.exec(prefix.toString("latin1"))?.index ?? prefix.length;
    const message = await tryParseMessage(prefix.subarray(0, headerBytes));
    if (message === null) {
        return null;
    }
    return {
        ...message,
        fields: { ...message.fields, isReduced: true },
        attachments: [
            { bytes: source, isAttachment: true, mimeType: "message/rfc822", name: "message.eml" },
        ],
        calendarText: undefined,
        fingerprint: createHash("sha256")
            .update(message.fingerprint)
            .update(source.subarray(headerBytes))
            .digest("hex"),
    };
}
