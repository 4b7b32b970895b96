// The part of Vault's Transit API that Kontor calls. Every key name exists. Key material derives
// from the name and version, so ciphertexts stay readable after a restart.
import type { TransitKey } from "../../src/modules/keys/schemas.ts";

import express, { Router } from "express";
import { z } from "zod";

import { decryptBytes, deriveKey, encryptBytes } from "../../src/crypto/aes-gcm.ts";

export const KEY_SERVICE_ORIGIN = "https://vault.example";

const ROOT_KEY = Buffer.alloc(32, "kontor fake key service");
const TOKEN_PREFIX = "kontor-dev-token";

const batchSchema = z.object({
    batch_input: z.array(
        z.object({ ciphertext: z.string().default(""), plaintext: z.base64().default("") }),
    ),
});

interface FakeKey {
    latestVersion: number;
    minDecryptionVersion: number;
    name: string;
    revokedTokens: Set<string>;
    /** An `unresponsive` key leaves its requests open. */
    state: "available" | "deleted" | "revoked" | "sealed" | "unresponsive";
}

export interface FakeKeyService {
    /** Changing the returned object changes the service's responses for that key. */
    getKey: (name: string) => FakeKey;
    router: Router;
}

/** The service accepts every token that starts with the returned one. */
export function describeFakeKey(name: string): TransitKey {
    return { keyRef: `transit/keys/${name}`, serviceUrl: KEY_SERVICE_ORIGIN, token: TOKEN_PREFIX };
}

export function createFakeKeyService(): FakeKeyService {
    const keys = new Map<string, FakeKey>();

    function getKey(name: string): FakeKey {
        const key = keys.get(name) ?? {
            latestVersion: 1,
            minDecryptionVersion: 1,
            name,
            revokedTokens: new Set(),
            state: "available",
        };
        keys.set(name, key);
        return key;
    }

    const router = Router().use(express.json({ limit: "1mb" }));
    router.param("name", (request, response, next, name: string) => {
        const { revokedTokens, state } = getKey(name);
        const token = request.get("X-Vault-Token") ?? "";
        if (state === "sealed") {
            response.status(503).json({ errors: ["Vault is sealed"] });
        } else if (
            state === "revoked" ||
            !token.startsWith(TOKEN_PREFIX) ||
            revokedTokens.has(token)
        ) {
            response.status(403).json({ errors: ["permission denied"] });
        } else if (state !== "unresponsive") {
            next();
        }
    });
    // Like Vault with a token that may create keys, this also succeeds for a deleted key.
    router.post("/v1/transit/encrypt/:name", (request, response) => {
        const key = getKey(request.params.name);
        const inputs = batchSchema.parse(request.body).batch_input;
        const results = inputs.map(({ plaintext }) => encryptItem(key, plaintext));
        response.json({ data: { batch_results: results } });
    });
    router.post("/v1/transit/decrypt/:name", (request, response) => {
        const key = getKey(request.params.name);
        const inputs = batchSchema.parse(request.body).batch_input;
        const results = inputs.map(({ ciphertext }) => decryptItem(key, ciphertext));
        const status = results.some((result) => "error" in result) ? 400 : 200;
        response.status(status).json({ data: { batch_results: results } });
    });
    router.post("/v1/transit/keys/:name/rotate", (request, response) => {
        getKey(request.params.name).latestVersion += 1;
        response.sendStatus(204);
    });
    router.post("/v1/auth/token/renew-self", (_request, response) => {
        response.json({ auth: { renewable: true } });
    });
    return { getKey, router };
}

function encryptItem({ latestVersion, name }: FakeKey, plaintext: string): { ciphertext: string } {
    const material = deriveKey(ROOT_KEY, `${name}:${latestVersion}`);
    const bytes = encryptBytes(material, Buffer.from(plaintext, "base64"), name);
    return { ciphertext: `vault:v${latestVersion}:${bytes.toString("base64")}` };
}

function decryptItem(key: FakeKey, ciphertext: string): { error: string } | { plaintext: string } {
    const [, version = "0", payload = ""] = /^vault:v(\d+):(.+)$/.exec(ciphertext) ?? [];
    if (key.state === "deleted" || Number(version) < key.minDecryptionVersion) {
        return { error: `key ${key.name} has no usable version ${version}` };
    }
    try {
        const material = deriveKey(ROOT_KEY, `${key.name}:${version}`);
        const bytes = decryptBytes(material, Buffer.from(payload, "base64"), key.name);
        return { plaintext: bytes.toString("base64") };
    } catch (error) {
        return { error: String(error) };
    }
}
