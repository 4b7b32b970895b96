import type { Attachment, Email } from "postal-mime";

import { detectExtension } from "nodemailer/lib/mime-funcs";

import { fileInfoSchema, MAX_FILE_NAME_LENGTH } from "../../files/index.ts";
import { toSingleLine } from "../content/text.ts";
import { MAX_DISPLAYED_BODY_LENGTH, MAX_INLINE_IMAGE_BYTES } from "../limits.ts";

/** Senders also embed TIFF, HEIC and PDF files in `<img>`, which not every WebView displays. */
const DISPLAYABLE_IMAGE_TYPE = /^image\/(gif|jpe?g|png|webp)$/;

const mimeTypeSchema = fileInfoSchema.shape.mimeType.catch("application/octet-stream");

export interface MessagePart {
    bytes: Uint8Array;
    contentId?: string;
    /** The part is listed as an attachment even if the body embeds it. */
    isAttachment: boolean;
    mimeType: string;
    name: string;
}

export function listParts(attachments: Attachment[]): MessagePart[] {
    return removeCalendarCopy(attachments).map(convertAttachment);
}

/** An invitation usually has its calendar twice: as an unnamed alternative, and as a file. */
function removeCalendarCopy(attachments: Attachment[]): Attachment[] {
    const hasCalendarFile = attachments.some(({ filename }) => filename?.endsWith(".ics"));
    return attachments.filter(({ filename, method }) => !(hasCalendarFile && method && !filename));
}

function convertAttachment({ content, ...attachment }: Attachment): MessagePart {
    const mimeType = mimeTypeSchema.parse(attachment.mimeType);
    // A right-to-left override can disguise the extension.
    const fileName = (attachment.filename ?? "").replace(/\p{Bidi_Control}/gu, "");
    return {
        bytes: content instanceof ArrayBuffer ? new Uint8Array(content) : Buffer.from(content),
        contentId: attachment.contentId?.replace(/^<|>$/g, ""),
        isAttachment:
            attachment.disposition === "attachment" || !DISPLAYABLE_IMAGE_TYPE.test(mimeType),
        mimeType,
        name:
            toSingleLine(fileName, MAX_FILE_NAME_LENGTH) ||
            `${attachment.method ? "invitation" : "attachment"}.${detectExtension(mimeType)}`,
    };
}

/** Returns the index in `inlineImages`, or undefined if the part is missing or exceeds the limit. */
export function addInlineImage(
    inlineImages: MessagePart[],
    parts: MessagePart[],
    contentId: string,
): number | undefined {
    const part = parts.find((candidate) => candidate.contentId === contentId);
    if (part === undefined) {
        return undefined;
    }
    if (inlineImages.includes(part)) {
        return inlineImages.indexOf(part);
    }
    const totalBytes = [...inlineImages, part].reduce((sum, { bytes }) => sum + bytes.length, 0);
    return totalBytes > MAX_INLINE_IMAGE_BYTES ? undefined : inlineImages.push(part) - 1;
}

/** A body that is cut for display stays available in full as an attachment. */
export function listOversizedBodies({ html = "", text = "" }: Email): MessagePart[] {
    return [
        { body: html, mimeType: "text/html", name: "message.html" },
        { body: text, mimeType: "text/plain", name: "message.txt" },
    ]
        .filter(({ body }) => body.length > MAX_DISPLAYED_BODY_LENGTH)
        .map(({ body, ...part }) => ({ ...part, bytes: Buffer.from(body), isAttachment: true }));
}
