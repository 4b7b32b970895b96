import type { Attributes } from "sanitize-html";

import { unescape } from "node:querystring";

import sanitizeHtml from "sanitize-html";

import { getQuoteAttributes, markHeaderBlock } from "./quotes.ts";

const MAX_NESTING_DEPTH = 100;
const REMOTE_SOURCE_ATTRIBUTE = "data-remote-src";
const REMOTE_IMAGE = /(<img [^>]*)data-remote-src=/g;

const LAYOUT_ATTRIBUTES =
    "align bgcolor border cellpadding cellspacing colspan dir height rowspan style valign width";
const STYLE_PROPERTIES = `background background-color border border-bottom border-collapse
    border-color border-left border-radius border-right border-spacing border-style border-top
    border-width color display float font font-family font-size font-style font-weight height
    letter-spacing line-height list-style-type margin margin-bottom margin-left margin-right
    margin-top max-height max-width overflow padding padding-bottom padding-left padding-right
    padding-top text-align text-decoration text-indent text-transform vertical-align white-space
    width`;

// Excludes escapes and every function but the colours, so that no value can name a URL. Viewport
// units would make the content grow with the view that the app sizes to it.
const STYLE_VALUE = /^(?!.*\d[dls]?v(h|b|min|max))(?:(?:rgb|hsl)a?\([\d\s.,%/]*\)|[^()\\])*$/is;

export function getInlineImageId(index: number): string {
    return `image-${index}@kontor`;
}

/** `getImageIndex` returns the position in `inlineImages` of the part with a Content-ID. */
export function sanitizeBody(
    html: string,
    getImageIndex: (contentId: string) => number | undefined,
): string {
    function getSourceAttributes(source: string): Attributes {
        if (/^cid:/i.test(source)) {
            const index = getImageIndex(unescape(source.slice("cid:".length)));
            return index === undefined ? {} : { src: `cid:${getInlineImageId(index)}` };
        }
        if (/^(https?:)?\/\//i.test(source)) {
            return { [REMOTE_SOURCE_ATTRIBUTE]: source.replace(/^(http:)?\/\//i, "https://") };
        }
        return /^data:image\/(gif|jpeg|png|webp);/i.test(source) ? { src: source } : {};
    }

    const sanitizedHtml = sanitizeHtml(html, {
        allowedTags: [...sanitizeHtml.defaults.allowedTags, "center", "del", "font", "img", "ins"],
        allowedAttributes: {
            "*": [...LAYOUT_ATTRIBUTES.split(" "), "data-quote"],
            a: ["href"],
            blockquote: ["type"],
            font: ["color", "face", "size"],
            img: ["alt", "src", REMOTE_SOURCE_ATTRIBUTE],
            ol: ["start", "type"],
        },
        allowedStyles: {
            "*": Object.fromEntries(
                STYLE_PROPERTIES.split(/\s+/).map((property) => [property, [STYLE_VALUE]]),
            ),
        },
        allowedSchemes: ["http", "https", "mailto", "tel"],
        allowedSchemesByTag: { img: ["cid", "data"] },
        allowProtocolRelative: false,
        nestingLimit: MAX_NESTING_DEPTH,
        nonTextTags: ["option", "script", "style", "textarea", "title", "xml", "xmp"],
        transformTags: {
            "*": (tagName, { src = "", ...attributes }) => ({
                tagName,
                attribs: {
                    ...Object.fromEntries(
                        Object.entries(attributes).filter(([name]) => !name.startsWith("data-")),
                    ),
                    ...getQuoteAttributes(tagName, attributes),
                    ...(tagName === "img" && getSourceAttributes(src.trim())),
                },
            }),
        },
    });
    return markHeaderBlock(sanitizedHtml);
}

export function hasRemoteImages(sanitizedHtml: string): boolean {
    return sanitizedHtml.search(REMOTE_IMAGE) >= 0;
}

/** For a quoted message that leaves the org: its recipient's client decides what to load. */
export function restoreRemoteImages(sanitizedHtml: string): string {
    return sanitizedHtml.replace(REMOTE_IMAGE, "$1src=");
}
