import { foldText } from "../text";
import german from "./generated/de.json";
import english from "./generated/en.json";
import french from "./generated/fr.json";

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

const catalogByLanguage: Record<string, typeof english> = { de: german, en: english, fr: french };

export function listEmoji(language = "en"): Emoji[] {
    const catalog = catalogByLanguage[language] ?? english;
    return EMOJI_CATEGORIES.flatMap((category) =>
        catalog[category].map(([character = "", label = "", keywords = ""]) => ({
            category,
            character,
            keywords,
            label,
        })),
    );
}

/** Every word of `text` must occur in the emoji's label or keywords. Label matches come first. */
export function searchEmoji(catalog: readonly Emoji[], text: string): Emoji[] {
    const words = foldText(text).split(/\s+/);

    function containsAllWords(candidate: string): boolean {
        const foldedCandidate = foldText(candidate);
        return words.every((word) => foldedCandidate.includes(word));
    }

    const matches = catalog.filter(({ character, keywords, label }) =>
        containsAllWords(`${character} ${label} ${keywords}`),
    );
    return [...new Set([...matches.filter(({ label }) => containsAllWords(label)), ...matches])];
}
