import MarkdownIt from "markdown-it";

const OPENABLE_SCHEMAS = ["http:", "https:", "mailto:"];

const { linkify } = new MarkdownIt("zero");

/** Splits plain text at its web and e-mail addresses. The segments' texts add up to `text`. */
export function splitLinks(text: string): { text: string; url?: string }[] {
    const matches = (linkify.match(text) ?? []).filter(({ schema }) =>
        OPENABLE_SCHEMAS.includes(schema),
    );
    return [
        ...matches.flatMap(({ index, raw, url }, matchIndex) => [
            { text: text.slice(matches[matchIndex - 1]?.lastIndex, index) },
            { text: raw, url },
        ]),
        { text: text.slice(matches.at(-1)?.lastIndex) },
    ];
}
