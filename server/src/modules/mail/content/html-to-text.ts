import type { DomNode, FormatCallback } from "html-to-text";

import { compile } from "html-to-text";

import { MAX_QUOTE_DEPTH } from "./quotes.ts";

/** Each level of quotes copies all lines inside it, so the deeper ones get no prefix. */
const formatQuote: FormatCallback = (element, walk, builder, options) => {
    const format = countQuoteLevels(element) > MAX_QUOTE_DEPTH ? "block" : "blockquote";
    builder.options.formatters[format]?.(element, walk, builder, options);
};

/** Takes sanitized HTML, whose nesting is bounded. */
export const convertHtmlToText: (sanitizedHtml: string) => string = compile({
    formatters: { quote: formatQuote },
    selectors: [
        { selector: "blockquote", format: "quote" },
        { selector: "img", format: "skip" },
        { selector: "td", format: "block" },
        { selector: "a", options: { ignoreHref: true } },
        ...["h1", "h2", "h3", "h4", "h5", "h6"].map((selector) => ({
            selector,
            options: { uppercase: false },
        })),
    ],
    wordwrap: false,
});

function countQuoteLevels({ name, parent }: DomNode): number {
    return Number(name === "blockquote") + (parent ? countQuoteLevels(parent) : 0);
}
