/** Removes case and accents, for comparing typed text with stored text. */
export function foldText(text: string): string {
    // Upper case comes first because it expands "ß" to "SS".
    return text.toUpperCase().normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Whether every word of `query` occurs in `text`, ignoring case and accents. */
export function containsWords(text: string, query: string): boolean {
    return createWordMatcher(query)(foldText(text));
}

/** `containsWords` for many texts, which have already passed through `foldText`. */
export function createWordMatcher(query: string): (foldedText: string) => boolean {
    const words = foldText(query).split(/[\s,]+/);
    return (foldedText) => words.every((word) => foldedText.includes(word));
}
