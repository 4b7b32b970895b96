import type { Signature } from "ts-mls";

import type { Caller } from "../../api/caller.ts";

import { createPublicKey, verify } from "node:crypto";

import { verifyKeyPackage } from "ts-mls/keyPackage.js";
import { verifyLeafNodeSignatureKeyPackage } from "ts-mls/leafNode.js";

import { ApiError } from "../../api/api-error.ts";
import { decodeMessage, readCredential } from "./wire-format.ts";

const PUBLIC_KEY_BYTES = 32;

const ED25519_VERIFIER: Signature = {
    keygen: () => Promise.reject(new Error("The server has no MLS keys")),
    sign: () => Promise.reject(new Error("The server has no MLS keys")),
    verify(publicKey, message, signature) {
        const x = Buffer.from(publicKey).toString("base64url");
        const key = createPublicKey({ format: "jwk", key: { crv: "Ed25519", kty: "OKP", x } });
        return Promise.resolve(verify(null, message, key, signature));
    },
};

/** One invalid package would fail every commit that adds its device. */
export async function verifyOwnKeyPackage(
    caller: Caller,
    encodedKeyPackage: string,
): Promise<{ expiryTime: number; signatureKey: Buffer }> {
    const { keyPackage } = decodeMessage("mls_key_package", encodedKeyPackage);
    const { cipherSuite, initKey, leafNode } = keyPackage;
    const { deviceId, userId } = readCredential(leafNode);
    const publicKeys = [initKey, leafNode.hpkePublicKey, leafNode.signaturePublicKey];
    const isValid =
        deviceId === caller.deviceId &&
        userId === caller.userId &&
        cipherSuite === "MLS_128_DHKEMX25519_AES128GCM_SHA256_Ed25519" &&
        leafNode.capabilities.credentials.includes("basic") &&
        leafNode.extensions.length === 0 &&
        publicKeys.every((key) => key.length === PUBLIC_KEY_BYTES) &&
        Buffer.compare(initKey, leafNode.hpkePublicKey) !== 0 &&
        (await verifyKeyPackage(keyPackage, ED25519_VERIFIER)) &&
        (await verifyLeafNodeSignatureKeyPackage(leafNode, ED25519_VERIFIER));
    if (!isValid) {
        throw new ApiError(
            "invalid_request",
            `A key package is not valid for deviceId ${caller.deviceId}`,
        );
    }
    return {
        expiryTime: Number(leafNode.lifetime.notAfter) * 1000,
        signatureKey: Buffer.from(leafNode.signaturePublicKey),
    };
}
