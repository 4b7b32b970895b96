/** Removes case and accents, for comparing typed text with stored text. */
export function foldText(text: string): string {
    return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}
