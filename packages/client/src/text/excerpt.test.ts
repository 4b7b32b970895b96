import { expect, it } from "vitest";

import { createExcerpt } from "./excerpt";

it("marks words that start with a term, ignoring case and accents", () => {
    const excerpt = createExcerpt("Die Übergabe ist vorüber", "uber");

    expect(excerpt.filter(({ isMatch }) => isMatch)).toEqual([{ isMatch: true, text: "Übergabe" }]);
});

it("starts four words before the first match", () => {
    const excerpt = createExcerpt("one two three four five six seven", "six");

    expect(excerpt.map(({ text }) => text).join("")).toBe("… two three four five six seven");
});

it("keeps the start of a text without a match", () => {
    const excerpt = createExcerpt("one two three", "");

    expect(excerpt.map(({ text }) => text).join("")).toBe("one two three");
});
