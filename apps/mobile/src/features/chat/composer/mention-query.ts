/** "@" at the start of a word, followed by up to two words of a name. */
const MENTION_QUERY_PATTERN = /(?:^|[\s(])@((?:[^\s@]+(?: [^\s@]*)?)?)$/;

/** Returns the partial name that ends at `caretIndex`, or null when no mention is being typed. */
export function findMentionQuery(text: string, caretIndex: number): string | null {
    return MENTION_QUERY_PATTERN.exec(text.slice(0, caretIndex))?.[1] ?? null;
}

/** Replaces the partial name that ends at `caretIndex` with `displayName` and one space. */
export function completeMention(
    text: string,
    caretIndex: number,
    displayName: string,
): { caretIndex: number; text: string } {
    const nameIndex = text.lastIndexOf("@", caretIndex - 1) + 1;
    const prefix = `${text.slice(0, nameIndex)}${displayName} `;
    return { caretIndex: prefix.length, text: prefix + text.slice(caretIndex).replace(/^ /, "") };
}
