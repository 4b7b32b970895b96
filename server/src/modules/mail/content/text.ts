import linkifyString from "linkify-string";

const SNIPPET_LENGTH = 200;
const SNIPPET_SOURCE_LENGTH = 10_000;
const MAX_QUOTE_DEPTH = 8;
const QUOTED_LINES = /((?:^>.*\n?)+)/m;
const ORIGINAL_MESSAGE_DIVIDER =
    /^-{3,9} ?(Original Message|Ursprüngliche Nachricht|Message d'origine) ?-{3}/im;

export function toSingleLine(text: string, maxLength: number): string {
    const line = text
        .normalize("NFC")
        .replace(/[ \p{Cc}\p{Zl}\p{Zp}]+/gu, " ")
        .trim();
    return line.slice(0, maxLength).replace(/\p{Surrogate}/gu, "");
}

export function createSnippet(text: string): string {
    const [ownText] = splitAtDivider(text.slice(0, SNIPPET_SOURCE_LENGTH));
    return toSingleLine(ownText.replace(/^>.*/gm, ""), SNIPPET_LENGTH);
}

export function quoteText(text: string): string {
    return text.trimEnd().replace(/^/gm, "> ");
}

export function quoteHtml(html: string): string {
    return `<blockquote type="cite" data-quote="element">${html}</blockquote>`;
}

export function convertTextToHtml(text: string): string {
    const [ownText, history] = splitAtDivider(text.replace(/\r\n?/g, "\n").trimEnd());
    return convertLines(ownText, 0) + (history && quoteHtml(convertLines(history, 1)));
}

function splitAtDivider(text: string): [string, string] {
    const index = text.search(ORIGINAL_MESSAGE_DIVIDER);
    return index > 0 ? [text.slice(0, index), text.slice(index)] : [text, ""];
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
