import type { z } from "zod";

import type { Config } from "../config.ts";

import { decryptBytes, deriveKey, encryptBytes } from "./aes-gcm.ts";

interface SecretCipher<Secret> {
    encrypt: (config: Config, orgId: string, secret: Secret) => Buffer;
    decrypt: (config: Config, orgId: string, ciphertext: Buffer) => Secret;
}

/** Encrypts JSON under `MASTER_KEY`, for secrets that must be readable without the org key. */
export function defineSecretCipher<Secret>(
    purpose: string,
    schema: z.ZodType<Secret>,
): SecretCipher<Secret> {
    return {
        encrypt(config, orgId, secret) {
            const plaintext = Buffer.from(JSON.stringify(secret));
            return encryptBytes(deriveKey(config.MASTER_KEY, purpose), plaintext, orgId);
        },
        decrypt(config, orgId, ciphertext) {
            const plaintext = decryptBytes(
                deriveKey(config.MASTER_KEY, purpose),
                ciphertext,
                orgId,
            );
            return schema.parse(JSON.parse(plaintext.toString()));
        },
    };
}
