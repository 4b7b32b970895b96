/** Removes case and accents, for comparing typed text with stored text. */
export function foldText(text: string): string {
    return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Whether every word of `query` occurs in `text`, ignoring case and accents. */
export function containsWords(text: string, query: string): boolean {
    const foldedText = foldText(text);
    return foldText(query)
        .split(/\s+/)
        .every((word) => foldedText.includes(word));
}
