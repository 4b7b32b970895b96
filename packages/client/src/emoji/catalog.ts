import { createWordMatcher, foldText } from "../text";

export const EMOJI_CATEGORIES = [
    "smileys",
    "people",
    "nature",
    "food",
    "activities",
    "travel",
    "objects",
    "symbols",
    "flags",
] as const;

export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number];

export interface Emoji {
    category: EmojiCategory;
    character: string;
    keywords: string;
    label: string;
}

/** Each line of `catalogText` holds category, character, label and keywords, separated by tabs. */
export function parseEmojiCatalog(catalogText: string): Emoji[] {
    const rows = catalogText.split("\n").map((line) => line.split("\t"));
    return EMOJI_CATEGORIES.flatMap((category) =>
        rows
            .filter(([rowCategory]) => rowCategory === category)
            .map(([, character = "", label = "", keywords = ""]) => ({
                category,
                character,
                keywords,
                label,
            })),
    );
}

/** Every word of `text` must occur in the emoji's label or keywords. Label matches come first. */
export function searchEmoji(catalog: readonly Emoji[], text: string): Emoji[] {
    const isMatch = createWordMatcher(text);
    const matches = catalog.filter(({ character, keywords, label }) =>
        isMatch(foldText(`${character} ${label} ${keywords}`)),
    );
    return [...new Set([...matches.filter(({ label }) => isMatch(foldText(label))), ...matches])];
}
