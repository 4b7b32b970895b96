import { foldText } from "./fold-text";

/** Words kept before the first match, which must fit a row of two lines. */
const LEADING_WORD_COUNT = 4;
const MAX_SEGMENT_COUNT = 80;
const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+)/u;

interface ExcerptSegment {
    isMatch: boolean;
    text: string;
}

/** Cuts `text` to the context of its first match, and marks words that start with a search term. */
export function createExcerpt(text: string, searchText: string): ExcerptSegment[] {
    const terms = foldText(searchText)
        .split(WORD_PATTERN)
        .filter((part) => WORD_PATTERN.test(part));
    // Words and separators alternate, because `split` keeps the captured group.
    const segments = text.split(WORD_PATTERN).map((part) => ({
        isMatch: terms.some((term) => foldText(part).startsWith(term)),
        text: part,
    }));
    const startIndex = segments.findIndex(({ isMatch }) => isMatch) - LEADING_WORD_COUNT * 2;
    const excerpt =
        startIndex > 1 ? [{ isMatch: false, text: "… " }, ...segments.slice(startIndex)] : segments;
    return excerpt.slice(0, MAX_SEGMENT_COUNT);
}
