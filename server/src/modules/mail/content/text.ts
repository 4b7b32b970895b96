import escapeHtml from "escape-html";
import linkifyString from "linkify-string";

import { MAX_QUOTE_DEPTH, splitAtHistory } from "./quotes.ts";

const SNIPPET_LENGTH = 200;
const SNIPPET_SOURCE_LENGTH = 10_000;
const QUOTED_LINES = /((?:^>.*\n?)+)/m;
/** Each block adds about 100 characters of HTML. */
const MAX_QUOTE_BLOCK_COUNT = 5000;
/** A word with one of these characters inside it can contain a link. */
const LINK_CANDIDATE = /(?<!\S)(\S+?[.:@]\S+)/;

export function toSingleLine(text: string, maxLength: number): string {
    const line = text
        .normalize("NFC")
        .replace(/[ \p{Cc}\p{Zl}\p{Zp}]+/gu, " ")
        .trim();
    return line.slice(0, maxLength).replace(/\p{Surrogate}/gu, "");
}

export function createSnippet(text: string): string {
    const [ownText] = splitAtHistory(text.slice(0, SNIPPET_SOURCE_LENGTH));
    return toSingleLine(ownText.replace(/^>.*/gm, ""), SNIPPET_LENGTH);
}

export function quoteText(text: string): string {
    return text.trimEnd().replace(/^/gm, "> ");
}

export function quoteHtml(html: string): string {
    return `<blockquote type="cite" data-quote="element">${html}</blockquote>`;
}

export function convertTextToHtml(text: string): string {
    const [ownText, history] = splitAtHistory(text.replace(/\r\n?/g, "\n").trimEnd());
    let remainingBlockCount = MAX_QUOTE_BLOCK_COUNT;

    function convertQuotes(lines: string, depth: number): string {
        const blocks = lines.split(QUOTED_LINES).filter((block) => block !== "");
        if (blocks.length > remainingBlockCount) {
            return convertBlock(lines);
        }
        remainingBlockCount -= blocks.length;
        return blocks
            .map((block) =>
                block.startsWith(">") && depth < MAX_QUOTE_DEPTH
                    ? quoteHtml(convertQuotes(block.replace(/^> ?/gm, ""), depth + 1))
                    : convertBlock(block),
            )
            .join("");
    }
    return convertQuotes(ownText, 0) + (history && quoteHtml(convertQuotes(history, 1)));
}

/** linkify takes a microsecond for each character, so it receives only the candidates. */
function convertBlock(text: string): string {
    const html = text
        .split(LINK_CANDIDATE)
        .map((piece, index) =>
            index % 2 === 1
                ? linkifyString(piece, { defaultProtocol: "https" })
                : escapeHtml(piece),
        )
        .join("");
    return `<div style="white-space:pre-wrap">${html.replaceAll("\n", "<br>")}</div>`;
}
