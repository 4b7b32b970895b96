import { createHash } from "node:crypto";

/** A prime, so that every channel and member receives every text. */
export const TEXT_COUNT = 10_007;
const WORDS_PER_TEXT = 16;
const VOCABULARY_SIZE = 5000;

export function getWord(rank: number): string {
    return hashNumber(rank).readUInt32BE().toString(36).slice(-6);
}

/** Returns the same texts on every call. A word's frequency is inverse to its rank (Zipf's law). */
export function generateTexts(): string[] {
    const words = Array.from({ length: VOCABULARY_SIZE }, (_, rank) => getWord(rank));
    return Array.from({ length: TEXT_COUNT }, (_, textIndex) => {
        const digest = hashNumber(textIndex);
        return Array.from({ length: WORDS_PER_TEXT }, (_, wordIndex) => {
            const fraction = digest.readUInt16BE(2 * wordIndex) / 2 ** 16;
            return words[Math.floor(VOCABULARY_SIZE ** fraction)];
        }).join(" ");
    });
}

function hashNumber(value: number): Buffer {
    return createHash("sha256").update(String(value)).digest();
}
