import type { CiphersuiteImpl, Hpke } from "ts-mls";

import type { Scheduler } from "./scheduler";

import { gcm } from "@noble/ciphers/aes.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { ed25519 } from "@noble/curves/ed25519.js";
import { expand, extract } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { AEAD_AES_128_GCM, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256 } from "@panva/hpke-noble";
import { CipherSuite } from "hpke";

import { createScheduler } from "./scheduler";

type HpkeKeyPair = Awaited<ReturnType<Hpke["generateKeyPair"]>>;

/**
 * The crypto provider for RFC 9420 ciphersuite 1. Those of ts-mls need `crypto.subtle`, which Hermes
 * lacks. Its root module imports them, so values are imported from its subpaths throughout.
 */
export function createCipherSuite(): CiphersuiteImpl {
    const runOperation = createScheduler();
    return {
        name: "MLS_128_DHKEMX25519_AES128GCM_SHA256_Ed25519",
        rng: { randomBytes },
        hpke: createHpke(runOperation),
        hash: {
            digest: (data) => runOperation(() => sha256(data)),
            mac: (key, data) => runOperation(() => hmac(sha256, key, data)),
            verifyMac: (key, mac, data) =>
                runOperation(() => equalBytes(mac, hmac(sha256, key, data))),
        },
        kdf: {
            size: sha256.outputLen,
            extract: (salt, keyMaterial) => runOperation(() => extract(sha256, keyMaterial, salt)),
            expand: (key, info, length) => runOperation(() => expand(sha256, key, info, length)),
        },
        signature: {
            keygen: () => runOperation(() => deriveSignatureKeys(ed25519.utils.randomSecretKey())),
            sign: (signKey, message) => runOperation(() => ed25519.sign(message, signKey)),
            verify: (publicKey, message, signature) =>
                runOperation(() =>
                    ed25519.verify(signature, message, publicKey, { zip215: false }),
                ),
        },
    };
}

function deriveSignatureKeys(seed: Uint8Array) {
    return { signKey: seed, publicKey: ed25519.getPublicKey(seed) };
}

/** ts-mls types HPKE keys as `CryptoKey`, but only passes them back to these functions. */
function createHpke(runOperation: Scheduler): Hpke {
    const suite = new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_128_GCM);
    return {
        keyLength: suite.AEAD.Nk,
        nonceLength: suite.AEAD.Nn,
        generateKeyPair: () =>
            runOperation(() => suite.GenerateKeyPair(true) as Promise<HpkeKeyPair>),
        deriveKeyPair: (keyMaterial) =>
            runOperation(() => suite.DeriveKeyPair(keyMaterial, true) as Promise<HpkeKeyPair>),
        importPrivateKey: (bytes) =>
            suite.DeserializePrivateKey(bytes, true) as Promise<HpkeKeyPair["privateKey"]>,
        importPublicKey: (bytes) =>
            suite.DeserializePublicKey(bytes) as Promise<HpkeKeyPair["publicKey"]>,
        exportPrivateKey: (key) => suite.SerializePrivateKey(key),
        exportPublicKey: (key) => suite.SerializePublicKey(key),
        async seal(publicKey, plaintext, info, aad) {
            const result = await runOperation(() =>
                suite.Seal(publicKey, plaintext, { aad, info }),
            );
            return { ct: result.ciphertext, enc: result.encapsulatedSecret };
        },
        open: (privateKey, kemOutput, ciphertext, info, aad) =>
            runOperation(() => suite.Open(privateKey, kemOutput, ciphertext, { aad, info })),
        async exportSecret(publicKey, context, length, info) {
            const result = await runOperation(() =>
                suite.SendExport(publicKey, context, length, { info }),
            );
            return { enc: result.encapsulatedSecret, secret: result.exportedSecret };
        },
        importSecret: (privateKey, context, kemOutput, length, info) =>
            runOperation(() =>
                suite.ReceiveExport(privateKey, kemOutput, context, length, { info }),
            ),
        encryptAead: (key, nonce, aad, plaintext) =>
            runOperation(() => gcm(key, nonce, aad).encrypt(plaintext)),
        decryptAead: (key, nonce, aad, ciphertext) =>
            runOperation(() => gcm(key, nonce, aad).decrypt(ciphertext)),
    };
}
