import { writeFile } from "node:fs/promises";

// Reduces emojibase-data (about 800 KB per language) to the fields that the emoji picker reads.
import german from "emojibase-data/de/data.json" with { type: "json" };
import english from "emojibase-data/en/data.json" with { type: "json" };
import french from "emojibase-data/fr/data.json" with { type: "json" };

/** The newest Emoji version that the system fonts of iOS 15.4 and Android 12L contain. */
const MAX_EMOJI_VERSION = 14;

const groupIndexByCategory = {
    activities: 6,
    flags: 9,
    food: 4,
    nature: 3,
    objects: 7,
    people: 1,
    smileys: 0,
    symbols: 8,
    travel: 5,
};

/** Returns the `[character, label, keywords]` rows of one group in Unicode's display order. */
function listGroupRows(dataset: typeof english, groupIndex: number): string[][] {
    return dataset
        .filter(({ group, version }) => group === groupIndex && version <= MAX_EMOJI_VERSION)
        .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
        .map(({ emoji, label, tags = [] }) => [
            // The dataset appends U+FE0F to characters whose fully-qualified form has none.
            emoji.replace(/^(\p{Emoji_Presentation})\uFE0F$/u, "$1"),
            label,
            tags.filter((tag) => !label.toLowerCase().includes(tag.toLowerCase())).join(" "),
        ]);
}

for (const [language, dataset] of Object.entries({ de: german, en: english, fr: french })) {
    const lines = Object.entries(groupIndexByCategory).flatMap(([category, groupIndex]) =>
        listGroupRows(dataset, groupIndex).map((row) => `${[category, ...row].join("\t")}\n`),
    );
    await writeFile(
        new URL(`src/emoji/generated/${language}.tsv`, import.meta.url),
        lines.join(""),
    );
}
