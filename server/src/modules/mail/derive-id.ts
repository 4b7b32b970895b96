import type { Config } from "../../config.ts";

import { createHmac } from "node:crypto";

import { v4 as createUuid } from "uuid";

import { deriveKey } from "../../crypto/aes-gcm.ts";

/** Returns the same id for the same `parts`. The key keeps a database dump from confirming a guess. */
export function deriveId(config: Config, parts: string[]): string {
    const key = deriveKey(config.MASTER_KEY, "mail-ids");
    return createUuid({ random: createHmac("sha256", key).update(JSON.stringify(parts)).digest() });
}
