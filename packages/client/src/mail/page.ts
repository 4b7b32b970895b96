import { v4 as createUuid } from "uuid";
import { z } from "zod";

import { PAGE_SCRIPT } from "./page-script";

const INLINE_IMAGE = /(<img [^>]*)src="cid:image-(\d+)@kontor"/g;
const REMOTE_IMAGE = /(<img [^>]*)data-remote-src=/g;

const pageMessageSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("height"), height: z.number() }),
    z.object({ type: z.literal("image"), index: z.number() }),
    z.object({ type: z.literal("link"), url: z.string().regex(/^(https?|mailto|tel):/i) }),
]);

type Palette = Record<"background" | "borderStrong" | "link" | "textBody" | "textMuted", string>;

interface PageOptions {
    /** Sanitised by the server. */
    bodyHtml: string;
    fontScale: number;
    inlineImageUris: string[] | undefined;
    loadsRemoteImages: boolean;
    palettes: Record<"dark" | "light", Palette>;
    quoteLabel: string;
    scheme: "dark" | "light";
}

/** The content security policy is a second barrier behind the server's sanitiser. */
export function buildMailPage(options: PageOptions): string {
    const { inlineImageUris, loadsRemoteImages } = options;
    const nonce = createUuid();
    const imageSources = loadsRemoteImages ? "data: https:" : "data:";
    const policy = `default-src 'none'; img-src ${imageSources}; style-src 'unsafe-inline'; script-src 'nonce-${nonce}'; base-uri 'none'; form-action 'none'`;
    const bodyHtml = options.bodyHtml.replace(INLINE_IMAGE, '$1data-image-index="$2"');
    return `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${buildStyles(options)}</style>
</head><body>
<details hidden><summary>${options.quoteLabel}</summary></details>
<main dir="auto">${loadsRemoteImages ? bodyHtml.replace(REMOTE_IMAGE, "$1src=") : bodyHtml}</main>
<script nonce="${nonce}">const imageUris = ${JSON.stringify(inlineImageUris ?? [])};${PAGE_SCRIPT}</script>
</body></html>`;
}

/** Returns undefined for a link that the app does not open. */
export function parsePageMessage(text: string): z.output<typeof pageMessageSchema> | undefined {
    return pageMessageSchema.safeParse(JSON.parse(text)).data;
}

function buildStyles({ fontScale, palettes, scheme }: PageOptions): string {
    const { dark, light } = palettes;
    const colors = palettes[scheme];
    return `
:root { --dark-text: ${dark.textBody}; --dark-link: ${dark.link};
    --light-text: ${light.textBody}; --light-link: ${light.link}; -webkit-text-size-adjust: 100%; }
body { margin: 0; background: ${colors.background}; color: ${colors.textBody};
    font: ${String(15 * fontScale)}px/1.45 -apple-system, Roboto, Inter, Helvetica, sans-serif;
    overflow-wrap: break-word; }
main { overflow: auto hidden; }
main > :first-child { margin-top: 0; }
a[href] { color: ${colors.link}; overflow-wrap: anywhere; }
img { max-width: 100%; }
img[src] { height: auto !important; }
img:not([src]):is(:not([alt]), [alt=""]) { display: none !important; }
pre { white-space: pre-wrap; }
blockquote { margin: 8px 0; padding-left: 12px; border-left: 2px solid ${colors.borderStrong}; }
summary { color: ${colors.textMuted}; font-size: 0.87em; font-weight: 600; line-height: 44px; }
.reflow * { box-sizing: border-box; max-width: 100% !important; }
.reflow :is(table, td, th, div) { width: auto !important; }
.reflow table[width] { width: 100% !important; }`;
}
