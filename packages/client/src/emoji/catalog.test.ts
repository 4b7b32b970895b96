import { readFileSync } from "node:fs";

import { expect, it } from "vitest";

import { parseEmojiCatalog, searchEmoji } from "./catalog";

function listEmoji(language = "en") {
    return parseEmojiCatalog(
        readFileSync(new URL(`generated/${language}.tsv`, import.meta.url), "utf8"),
    );
}

function findCharacters(language: string, text: string): string[] {
    return searchEmoji(listEmoji(language), text).map(({ character }) => character);
}

it("lists every emoji in its fully-qualified form", () => {
    const qualifiedPattern = new RegExp("^\\p{RGI_Emoji}$", "v");

    expect(listEmoji().filter(({ character }) => !qualifiedPattern.test(character))).toEqual([]);
});

it("finds an emoji by its German label typed without accents", () => {
    expect(findCharacters("de", " KASE ")).toContain("🧀");
});

it("ranks a label match above a keyword match", () => {
    expect(findCharacters("en", "rocket")[0]).toBe("🚀");
});
