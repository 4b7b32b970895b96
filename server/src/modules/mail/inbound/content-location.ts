import type { Attachment } from "postal-mime";

import { unescape } from "node:querystring";

import PostalMime, { decodeWords } from "postal-mime";

import { MAX_MIME_PART_COUNT } from "../limits.ts";

/** A boundary, and the lines up to the next empty one. */
const PART_HEADER = /^--.+\r?\n((?:.+\r?\n){1,50})/gm;

type PartIdentity = Pick<Attachment, "contentId" | "mimeType">;

/**
 * Names each attachment without a file name after its Content-Location, as some phones send
 * pictures. postal-mime omits a part's other headers, so this reads them from `source` again.
 */
export async function nameByContentLocation(
    attachments: Attachment[],
    source: Uint8Array,
): Promise<Attachment[]> {
    if (attachments.every(({ filename }) => filename)) {
        return attachments;
    }
    const namesByIdentity = await readLocationNames(source);
    return attachments.map((attachment) => {
        if (attachment.filename) {
            return attachment;
        }
        const filename = namesByIdentity.get(getIdentity(attachment))?.shift() ?? null;
        return { ...attachment, filename };
    });
}

/** Lists one entry for each part without a file name, in the order of `source`. */
async function readLocationNames(source: Uint8Array): Promise<Map<string, (string | null)[]>> {
    const text = Buffer.from(source.buffer, source.byteOffset, source.length).toString();
    const namesByIdentity = new Map<string, (string | null)[]>();
    if (!/^Content-Location:/im.test(text)) {
        return namesByIdentity;
    }
    for (const [, header = ""] of [...text.matchAll(PART_HEADER)].slice(0, MAX_MIME_PART_COUNT)) {
        const { attachments, headers } = await PostalMime.parse(`${header}\r\n`);
        const [part] = attachments;
        if (part && !part.filename) {
            const location = headers.find(({ key }) => key === "content-location")?.value ?? "";
            const names = namesByIdentity.get(getIdentity(part)) ?? [];
            namesByIdentity.set(getIdentity(part), [...names, extractFileName(location)]);
        }
    }
    return namesByIdentity;
}

function getIdentity({ contentId = "", mimeType }: PartIdentity): string {
    return `${mimeType} ${contentId}`;
}

/** A URL's last segment is a usable name only if it has an extension. */
function extractFileName(location: string): string | null {
    const [path = ""] = decodeWords(location).split(/[?#]/, 1);
    const name = unescape(path.slice(path.lastIndexOf("/") + 1));
    return /.\.\w+$/.test(name) ? name : null;
}
