import linkifyString from "linkify-string";

import { splitAtHistory } from "./quotes.ts";

const SNIPPET_LENGTH = 200;
const SNIPPET_SOURCE_LENGTH = 10_000;
const MAX_QUOTE_DEPTH = 8;
const QUOTED_LINES = /((?:^>.*\n?)+)/m;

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
    return convertLines(ownText, 0) + (history && quoteHtml(convertLines(history, 1)));
}

function convertLines(text: string, depth: number): string {
    return text
        .split(QUOTED_LINES)
        .filter((block) => block !== "")
        .map((block) =>
            block.startsWith(">") && depth < MAX_QUOTE_DEPTH
                ? quoteHtml(convertLines(block.replace(/^> ?/gm, ""), depth + 1))
                : `<div style="white-space:pre-wrap">${linkifyString(block, { defaultProtocol: "https" }).replaceAll("\n", "<br>")}</div>`,
        )
        .join("");
}
