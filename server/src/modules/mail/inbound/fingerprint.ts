import type { Email } from "postal-mime";

import type { MessagePart } from "./message-parts.ts";

import { createHash, randomUUID } from "node:crypto";

/**
 * Hashes what the author wrote, because servers on the route add headers on each attempt. The
 * Message-ID alone is not enough, since some senders reuse it.
 */
export function computeFingerprint(email: Email, parts: MessagePart[]): string {
    const { cc, date, from, html, messageId, subject, text, to } = email;
    // A device's repeated alerts differ only in the time and queue id of their first relay. Without
    // one, an alert cannot be told from a redelivery, and must not be dropped.
    const firstHop = email.headers.findLast(({ key }) => key === "received")?.value;
    const identity = messageId || date ? messageId : (firstHop ?? randomUUID());
    const partNames = parts.map((part) => part.name);
    const hash = createHash("sha256").update(
        JSON.stringify([identity, date, from, to, cc, subject, html, text, partNames]),
    );
    for (const part of parts) {
        hash.update(part.bytes);
    }
    return hash.digest("hex");
}
