import { createHmac } from "node:crypto";

const PREFIX_LENGTH = 3;

/** Returns the distinct words of `text`, without case or diacritics. Upper case turns ß into SS. */
export function extractWords(text: string): string[] {
    const normalizedText = text.normalize("NFKD").toUpperCase().replace(/\p{M}/gu, "");
    return [...new Set(normalizedText.match(/[\p{L}\p{N}]+/gu))];
}

/** Returns a function from words to their distinct tokens. It hashes each prefix once. */
export function createTokenizer(indexKey: Buffer): (words: string[]) => number[] {
    const tokensByPrefix = new Map<string, number>();

    function getToken(word: string): number {
        const prefix = Array.from(word).slice(0, PREFIX_LENGTH).join("");
        const token =
            tokensByPrefix.get(prefix) ??
            createHmac("sha256", indexKey).update(prefix).digest().readInt32BE();
        tokensByPrefix.set(prefix, token);
        return token;
    }

    // Sorting removes the order of the words.
    return (words) => [...new Set(words.map(getToken))].sort((left, right) => left - right);
}

/** The token of a word below `PREFIX_LENGTH` finds only that whole word, so longer words win. */
export function selectLookupWords(queryWords: string[]): string[] {
    const longWords = queryWords.filter((word) => Array.from(word).length >= PREFIX_LENGTH);
    return longWords.length > 0 ? longWords : queryWords;
}

/** Whether each of `queryWords` starts a word of `text`. */
export function matchesWords(text: string, queryWords: string[]): boolean {
    const words = extractWords(text);
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
