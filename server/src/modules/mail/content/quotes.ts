import type { Attributes } from "sanitize-html";

export const MAX_QUOTE_DEPTH = 8;

const QUOTE_CLASS = /\b(gmail_quote|yahoo_quoted|protonmail_quote)\b/;
/** These clients put a marker before the quoted message instead of an element around it. */
const QUOTE_MARKER_ID =
    /^(x_)?(appendonsend|divRplyFwdMsg|zwchr|SkyDrivePlaceholder|stopSpelling|OLK_SRC_BODY_SECTION|AOLMsgPart_.*)$/;
const OUTLOOK_DIVIDER_STYLE = /border-top: ?solid #(b5c4df|e1e1e1)/i;

/** Outlook starts a quoted message with these two lines, in the language of its user. */
const FROM_LABEL = String.raw`(?:From|Von|De)\s?:`;
const SENT_LABEL = String.raw`(?:Sent|Gesendet|Envoyé)\s?:`;
const INLINE_TAGS = String.raw`(?:\s|<(?:b|font|span|strong)\b[^>]*>){0,8}`;
const HTML_HEADER_BLOCK = new RegExp(
    String.raw`<(?:div|p)\b(?![^>]*data-quote=)(?=[^>]*>${INLINE_TAGS}${FROM_LABEL}.{0,1000}?<br />${INLINE_TAGS}${SENT_LABEL})`,
    "s",
);
const TEXT_DIVIDER = "-{3,9} ?(?:Original Message|Ursprüngliche Nachricht|Message d'origine) ?-{3}";
const TEXT_HISTORY_START = new RegExp(
    String.raw`^(?:${TEXT_DIVIDER}|${FROM_LABEL}.*\r?\n${SENT_LABEL})`,
    "im",
);

export function getQuoteAttributes(tagName: string, attributes: Attributes): Attributes {
    const isCitation = tagName === "blockquote" && attributes.type === "cite";
    if (isCitation || QUOTE_CLASS.test(attributes.class ?? "")) {
        return { "data-quote": "element" };
    }
    const isMarker =
        QUOTE_MARKER_ID.test(attributes.id ?? "") ||
        OUTLOOK_DIVIDER_STYLE.test(attributes.style ?? "");
    return isMarker ? { "data-quote": "marker" } : {};
}

/** Marks a quoted message that only its header lines set apart from the answer. */
export function markHeaderBlock(sanitizedHtml: string): string {
    return sanitizedHtml.replace(HTML_HEADER_BLOCK, '$& data-quote="marker"');
}

/** Returns the sender's own text, and the earlier messages that follow it without ">" prefixes. */
export function splitAtHistory(text: string): [string, string] {
    const index = text.search(TEXT_HISTORY_START);
    return index > 0 ? [text.slice(0, index), text.slice(index)] : [text, ""];
}
