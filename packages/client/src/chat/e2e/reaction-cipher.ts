import { gcmsiv } from "@noble/ciphers/aes.js";
import { bytesToUtf8, utf8ToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import { z } from "zod";

const PADDED_EMOJI_BYTES = 64;
const NONCE_BYTES = 12;

const emojiSchema = z.emoji();

/** Equal emoji on one message give equal results, so that the server can count and toggle them. */
export function encryptEmoji(reactionKey: string, emoji: string): string {
    const paddedBytes = new Uint8Array(PADDED_EMOJI_BYTES);
    paddedBytes.set(utf8ToBytes(emoji));
    return base64.encode(createCipher(reactionKey).encrypt(paddedBytes));
}

export function decryptEmoji(reactionKey: string, encryptedEmoji: string): string {
    const paddedBytes = createCipher(reactionKey).decrypt(base64.decode(encryptedEmoji));
    return emojiSchema.parse(bytesToUtf8(paddedBytes.filter((byte) => byte !== 0)));
}

/** With a fixed nonce, AES-GCM-SIV reveals only which plaintexts are equal. */
function createCipher(reactionKey: string) {
    return gcmsiv(base64.decode(reactionKey), new Uint8Array(NONCE_BYTES));
}
