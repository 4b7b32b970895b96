import { createHmac } from "node:crypto";

const WORD_CHARACTER = String.raw`[\p{L}\p{N}]`;
const PREFIX_LENGTH = 3;
const WORD_PATTERN = new RegExp(`${WORD_CHARACTER}+`, "gu");
const PREFIX_PATTERN = new RegExp(
    `(?<!${WORD_CHARACTER})${WORD_CHARACTER}{1,${PREFIX_LENGTH}}`,
    "gu",
);

/** Returns the distinct words of `text`, without case or diacritics. */
export function extractWords(text: string): string[] {
    return [...new Set(normalizeText(text).match(WORD_PATTERN))];
}

/** Returns a function from a text to the distinct tokens of its words. It hashes each prefix once. */
export function createTokenizer(indexKey: Buffer): (text: string) => number[] {
    const tokensByPrefix = new Map<string, number>();

    function getToken(prefix: string): number {
        let token = tokensByPrefix.get(prefix);
        if (token === undefined) {
            token = createHmac("sha256", indexKey).update(prefix).digest().readInt32BE();
            tokensByPrefix.set(prefix, token);
        }
        return token;
    }

    return (text) => {
        const prefixes = new Set(normalizeText(text).match(PREFIX_PATTERN));
        // Sorting removes the order of the words.
        return [...prefixes].map(getToken).sort((left, right) => left - right);
    };
}

/** Returns the tokens that an entry must have, once for each of `indexKeys`. */
export function tokenizeQuery(indexKeys: Buffer[], queryWords: string[]): number[][] {
    // The token of a shorter word would find only that whole word.
    const longWords = queryWords.filter((word) => Array.from(word).length >= PREFIX_LENGTH);
    const text = (longWords.length > 0 ? longWords : queryWords).join(" ");
    return indexKeys.map((indexKey) => createTokenizer(indexKey)(text));
}

/** Returns a test of whether each of `queryWords` starts a word of a text. */
export function createMatcher(queryWords: string[]): (text: string) => boolean {
    // A word has only letters and digits, which need no escaping.
    const patterns = queryWords.map((word) => new RegExp(`(?<!${WORD_CHARACTER})${word}`, "u"));
    return (text) => {
        const normalizedText = normalizeText(text);
        return patterns.every((pattern) => pattern.test(normalizedText));
    };
}

/** Upper case turns ß into SS. */
function normalizeText(text: string): string {
    return text.normalize("NFKD").toUpperCase().replace(/\p{M}/gu, "");
}
