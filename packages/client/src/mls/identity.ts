import type { Platform } from "../platform";
import type { SessionContext } from "../session";
import type { MlsClient } from "./protocol/credentials";

import { ed25519 } from "@noble/curves/ed25519.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import { z } from "zod";

import { pinCredentials } from "./device-directory";
import { createCipherSuite } from "./protocol/cipher-suite";

const SECRETS_KEY = "mlsSecrets";
const SECRET_BYTES = 32;

/** Matches the results of `generateSecret`. */
export const secretSchema = z.string().regex(/^[A-Za-z\d+/]{43}=$/);

const secretsSchema = z.object({
    deviceId: z.string(),
    signingSeed: secretSchema,
    sealingKey: secretSchema,
});

export interface MlsIdentity extends MlsClient {
    /** Encrypts the private keys of the stored key packages. */
    sealingKey: Uint8Array;
}

/** Creates the device's secrets on first use. They never leave secure storage for the database. */
export async function loadIdentity(context: SessionContext): Promise<MlsIdentity> {
    const { database, deviceId, userId } = context;
    const secrets = await loadSecrets(context);
    const signaturePrivateKey = base64.decode(secrets.signingSeed);
    const signatureKey = base64.encode(ed25519.getPublicKey(signaturePrivateKey));
    const credential = { deviceId, userId, signatureKey };
    await pinCredentials(database, [credential], "accepted");
    return {
        ...credential,
        signaturePrivateKey,
        sealingKey: base64.decode(secrets.sealingKey),
        suite: createCipherSuite(),
    };
}

export function eraseIdentity({ secureStorage }: Platform): Promise<void> {
    return secureStorage.removeItem(SECRETS_KEY);
}

/** Returns 256 random bits in base64. */
export function generateSecret(): string {
    return base64.encode(randomBytes(SECRET_BYTES));
}

async function loadSecrets({ deviceId, platform }: SessionContext) {
    const json = await platform.secureStorage.getItem(SECRETS_KEY);
    const storedSecrets = json === null ? null : secretsSchema.parse(JSON.parse(json));
    // The iOS keychain can still hold the secrets of an uninstalled app.
    if (storedSecrets?.deviceId === deviceId) return storedSecrets;

    const secrets = { deviceId, signingSeed: generateSecret(), sealingKey: generateSecret() };
    await platform.secureStorage.setItem(SECRETS_KEY, JSON.stringify(secrets));
    return secrets;
}
