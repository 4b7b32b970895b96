import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** How much longer the result of `encryptBytes` is than its plaintext. */
export const ENCRYPTION_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;

export function generateKey(): Buffer {
    return randomBytes(KEY_BYTES);
}

/** Derives an independent key for each `purpose` with HKDF-SHA-256. */
export function deriveKey(key: Buffer, purpose: string): Buffer {
    return Buffer.from(hkdfSync("sha256", key, "", `kontor:${purpose}`, KEY_BYTES));
}

/** Returns nonce, ciphertext and tag. Decryption requires the same `associatedData`. */
export function encryptBytes(key: Buffer, plaintext: Buffer, associatedData: string): Buffer {
    return Buffer.concat(encryptIntoChunks(key, plaintext, associatedData));
}

/** `encryptBytes` for large data: the result is not copied into one buffer. */
export function encryptIntoChunks(
    key: Buffer,
    plaintext: Buffer,
    associatedData: string,
): Buffer[] {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedData));
    const ciphertext = cipher.update(plaintext);
    // In GCM, this only computes the tag and returns no bytes.
    cipher.final();
    return [nonce, ciphertext, cipher.getAuthTag()];
}

export function decryptBytes(key: Buffer, ciphertext: Buffer, associatedData: string): Buffer {
    const decipher = createDecipheriv(ALGORITHM, key, ciphertext.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
    })
        .setAAD(Buffer.from(associatedData))
        .setAuthTag(ciphertext.subarray(-TAG_BYTES));
    const plaintext = decipher.update(ciphertext.subarray(NONCE_BYTES, -TAG_BYTES));
    // In GCM, this only verifies the tag and returns no bytes.
    decipher.final();
    return plaintext;
}
