import type { FileCipher } from "@kontor/client/platform";

const NONCE_BYTES = 12;

/** Runs in Node and in the browser. */
export const webCryptoFileCipher: FileCipher = {
    async encryptSegment(key, plaintext, additionalData) {
        const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
        const ciphertext = await runCipher("encrypt", { additionalData, key, nonce }, plaintext);
        const segment = new Uint8Array(NONCE_BYTES + ciphertext.length);
        segment.set(nonce);
        segment.set(ciphertext, NONCE_BYTES);
        return segment;
    },
    decryptSegment: (key, segment, additionalData) =>
        runCipher(
            "decrypt",
            { additionalData, key, nonce: segment.subarray(0, NONCE_BYTES) },
            segment.subarray(NONCE_BYTES),
        ),
};

async function runCipher(
    operation: "decrypt" | "encrypt",
    { additionalData, key, nonce }: Record<"additionalData" | "key" | "nonce", Uint8Array>,
    input: Uint8Array,
): Promise<Uint8Array> {
    const algorithm = {
        name: "AES-GCM",
        iv: nonce.slice(),
        additionalData: additionalData.slice(),
    };
    const cryptoKey = await crypto.subtle.importKey("raw", key.slice(), algorithm, false, [
        operation,
    ]);
    return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, input.slice()));
}
