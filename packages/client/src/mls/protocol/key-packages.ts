import type { KeyPackage, PrivateKeyPackage } from "ts-mls";

import type { DeviceCredential, MlsClient } from "./credentials";

import { base64 } from "@scure/base";
import { generateKeyPackageWithKey, makeKeyPackageRef } from "ts-mls/keyPackage.js";

import { createCredential, readCredential } from "./credentials";
import { decodeMessage } from "./wire-format";

export interface OwnKeyPackage {
    publicPackage: KeyPackage;
    privatePackage: PrivateKeyPackage;
}

interface ParsedKeyPackage {
    keyPackage: KeyPackage;
    credential: DeviceCredential;
    isWithinLifetime: boolean;
}

/** The lifetime has no lower bound, so that a committer whose clock is slow accepts it. */
export function generateKeyPackage(client: MlsClient, expiresAt: Date): Promise<OwnKeyPackage> {
    const { signatureKey, signaturePrivateKey, suite } = client;
    return generateKeyPackageWithKey(
        createCredential(client),
        {
            versions: ["mls10"],
            ciphersuites: [suite.name],
            credentials: ["basic"],
            extensions: [],
            proposals: [],
        },
        { notBefore: 0n, notAfter: toUnixSeconds(expiresAt) },
        [],
        { publicKey: base64.decode(signatureKey), signKey: signaturePrivateKey },
        suite,
    );
}

export function parseKeyPackage(encodedKeyPackage: string): ParsedKeyPackage {
    const { keyPackage } = decodeMessage("mls_key_package", encodedKeyPackage);
    const { notAfter, notBefore } = keyPackage.leafNode.lifetime;
    const now = toUnixSeconds(new Date());
    return {
        keyPackage,
        credential: readCredential(keyPackage.leafNode),
        isWithinLifetime: notBefore <= now && now < notAfter,
    };
}

export async function getKeyPackageReference(
    { suite }: MlsClient,
    keyPackage: KeyPackage,
): Promise<string> {
    return base64.encode(await makeKeyPackageRef(keyPackage, suite.hash));
}

function toUnixSeconds(date: Date): bigint {
    return BigInt(Math.floor(date.getTime() / 1000));
}
