import type { Config } from "../../config.ts";

import { createHmac } from "node:crypto";

import { decryptBytes, deriveKey, encryptBytes } from "../../crypto/aes-gcm.ts";

const WRAPPING_PURPOSE = "audit-key-wrapping";

interface ChainedFields {
    action: string;
    actorId: string | null;
    at: Date;
    id: string;
    sequenceNumber: number;
    subjectId: string | null;
    targetId: string;
}

export function wrapAuditKey(config: Config, orgId: string, key: Buffer): Buffer {
    return encryptBytes(deriveKey(config.MASTER_KEY, WRAPPING_PURPOSE), key, orgId);
}

export function unwrapAuditKey(config: Config, orgId: string, wrappedKey: Buffer): Buffer {
    return decryptBytes(deriveKey(config.MASTER_KEY, WRAPPING_PURPOSE), wrappedKey, orgId);
}

export function computeEntryHash(key: Buffer, previousLink: Buffer, entry: ChainedFields): Buffer {
    const { action, actorId, at, id, sequenceNumber, subjectId, targetId } = entry;
    return createHmac("sha256", key)
        .update("entry")
        .update(previousLink)
        .update(JSON.stringify([sequenceNumber, id, action, actorId, targetId, subjectId, at]))
        .digest();
}

/**
 * Returns the value that the next entry chains to; `entryHash` is null for an empty log. Only the
 * newest link is stored, so moving the head back to an earlier entry requires the key.
 */
export function computeLink(key: Buffer, entryHash: Buffer | null): Buffer {
    return createHmac("sha256", key)
        .update("link")
        .update(entryHash ?? "")
        .digest();
}
