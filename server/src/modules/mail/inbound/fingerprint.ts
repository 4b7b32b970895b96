import type { Email } from "postal-mime";

import type { MessagePart } from "./message-parts.ts";

import { createHash, randomUUID } from "node:crypto";

/**
 * Hashes what the author wrote, because servers on the route add headers on each attempt. The
 * Message-ID alone is not enough, since some senders reuse it.
 */
export function computeFingerprint(email: Email, parts: MessagePart[]): string {
    const { cc, date, from, html, messageId, subject, text, to } = email;
    if (!messageId && !date) {
        // A device's repeated alert cannot be told from a redelivery, and must not be dropped.
        return randomUUID();
    }
    const partNames = parts.map((part) => part.name);
    const hash = createHash("sha256").update(
        JSON.stringify([messageId, date, from, to, cc, subject, html, text, partNames]),
    );
    for (const part of parts) {
        hash.update(part.bytes);
    }
    return hash.digest("hex");
}
