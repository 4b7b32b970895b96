import type { Config } from "../../config.ts";
import type { ServerContext } from "../../context.ts";

import { decryptBytes, deriveKey, encryptBytes } from "../../crypto/aes-gcm.ts";
import { isOrgKeyUnavailable } from "../keys/index.ts";

type TitleDecryptor = (callId: string, encryptedTitle: Buffer | null) => string | null;

/** Link tokens and guest names use the master key, so that calls work without the org key. */
export function encryptCallText(config: Config, recordId: string, text: string): Buffer {
    return encryptBytes(deriveKey(config.MASTER_KEY, "calls"), Buffer.from(text), recordId);
}

export function decryptCallText(config: Config, recordId: string, ciphertext: Buffer): string {
    return decryptBytes(deriveKey(config.MASTER_KEY, "calls"), ciphertext, recordId).toString();
}

/** While the org key is unavailable, the returned function gives null for every title. */
export async function createTitleDecryptor(
    { keyRing }: ServerContext,
    orgId: string,
): Promise<TitleDecryptor> {
    try {
        const cipher = await keyRing.getRecordCipher(orgId);
        return (callId, encryptedTitle) =>
            encryptedTitle && cipher.decryptDisplayText(callId, encryptedTitle);
    } catch (error) {
        if (isOrgKeyUnavailable(error)) {
            return () => null;
        }
        throw error;
    }
}
