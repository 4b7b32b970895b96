import type { Address, Attachment, Email } from "postal-mime";

import type { MailContent } from "../content/mail-content.ts";
import type { MailAddress } from "../schemas.ts";

import { createHash } from "node:crypto";

import { TextDecoder } from "@exodus/bytes/encoding.js";
import { detectExtension } from "nodemailer/lib/mime-funcs";
import PostalMime from "postal-mime";

import { fileInfoSchema, MAX_FILE_NAME_LENGTH } from "../../files/index.ts";
import { convertHtmlToText, sanitizeBody } from "../content/html.ts";
import { toSingleLine } from "../content/text.ts";
import {
    MAX_ADDRESS_LENGTH,
    MAX_CALENDAR_BYTES,
    MAX_DISPLAYED_BODY_LENGTH,
    MAX_HEADER_ADDRESS_COUNT,
    MAX_INLINE_IMAGE_BYTES,
    MAX_MIME_PART_COUNT,
} from "../limits.ts";

// postal-mime uses the global decoder. That of Node 20 reads windows-1252 as Latin-1 and loses "€".
Object.assign(globalThis, { TextDecoder });

const DELIVERY_STATUS_TYPE = "message/delivery-status";

/** Headers that can differ between two deliveries of one message. */
const TRACE_HEADER = /^((x-)?received|return-path|dkim-signature|arc-|authentication-results)/;

const mimeTypeSchema = fileInfoSchema.shape.mimeType.catch("application/octet-stream");

export interface MessagePart {
    bytes: Buffer;
    contentId?: string;
    isAttachment: boolean;
    mimeType: string;
    name: string;
}

export interface ParsedMessage {
    fields: Partial<MailContent> & Pick<MailContent, "bodyText" | "from" | "subject">;
    attachments: MessagePart[];
    inlineImages: MessagePart[];
    calendarText: string | undefined;
    /** Equal for redeliveries. The Message-ID alone is not enough, since some senders reuse it. */
    fingerprint: string;
}

export async function parseMessage(source: Buffer): Promise<ParsedMessage> {
    const email = await PostalMime.parse(source, { maxPartCount: MAX_MIME_PART_COUNT });
    const allParts = removeCalendarCopy(email.attachments).map(convertAttachment);
    const statusParts = allParts.filter((part) => part.mimeType === DELIVERY_STATUS_TYPE);
    const parts = allParts.filter((part) => !statusParts.includes(part));
    const inlineImages: MessagePart[] = [];
    const bodyHtml = email.html?.trim()
        ? sanitizeBody(email.html.slice(0, MAX_DISPLAYED_BODY_LENGTH), (contentId) =>
              addInlineImage(inlineImages, parts, contentId),
          )
        : undefined;
    const mainText = email.text?.trim() ? email.text : convertHtmlToText(bodyHtml ?? "");
    const bodyText = [mainText, ...statusParts.map((part) => part.bytes.toString())]
        .filter(Boolean)
        .join("\n");
    const [from = { name: "", email: "" }] = convertAddresses(email.from && [email.from]);

    return {
        fields: {
            from,
            to: convertAddresses(email.to),
            cc: convertAddresses(email.cc),
            replyTo: convertAddresses(email.replyTo),
            subject: email.subject ?? "",
            messageId: extractMessageIds(email.messageId)[0] ?? null,
            references: extractMessageIds(email.references ?? email.inReplyTo),
            bodyHtml,
            bodyText: bodyText.slice(0, MAX_DISPLAYED_BODY_LENGTH).trimEnd(),
        },
        attachments: [
            ...parts.filter((part) => part.isAttachment || !inlineImages.includes(part)),
            ...listOversizedBodies(email),
        ],
        inlineImages,
        calendarText: parts.find(isCalendarPart)?.bytes.toString(),
        fingerprint: computeFingerprint(email, parts),
    };
}

function convertAddresses(addresses: Address[] = []): MailAddress[] {
    return addresses
        .flatMap((address) => address.group ?? [address])
        .slice(0, MAX_HEADER_ADDRESS_COUNT)
        .map(({ address, name }) => ({
            name: toSingleLine(name, MAX_ADDRESS_LENGTH),
            email: toSingleLine(address, MAX_ADDRESS_LENGTH).toLowerCase(),
        }));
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
        bytes: Buffer.from(content instanceof ArrayBuffer ? new Uint8Array(content) : content),
        contentId: attachment.contentId?.replace(/^<|>$/g, ""),
        isAttachment: attachment.disposition === "attachment",
        mimeType,
        name:
            toSingleLine(fileName, MAX_FILE_NAME_LENGTH) ||
            `${attachment.method ? "invitation" : "attachment"}.${detectExtension(mimeType)}`,
    };
}

/** Returns the index in `inlineImages`, or undefined if the part is missing or exceeds the limit. */
function addInlineImage(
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
function listOversizedBodies({ html = "", text = "" }: Email): MessagePart[] {
    return [
        { body: html, mimeType: "text/html", name: "message.html" },
        { body: text, mimeType: "text/plain", name: "message.txt" },
    ]
        .filter(({ body }) => body.length > MAX_DISPLAYED_BODY_LENGTH)
        .map(({ body, ...part }) => ({ ...part, bytes: Buffer.from(body), isAttachment: true }));
}

function isCalendarPart({ bytes, mimeType, name }: MessagePart): boolean {
    const hasCalendarType = mimeType === "text/calendar" || /\.ics$/i.test(name);
    return hasCalendarType && bytes.length <= MAX_CALENDAR_BYTES;
}

function extractMessageIds(headerValue = ""): string[] {
    return headerValue.match(/<[^<>\s]{1,900}>/g) ?? [];
}

function computeFingerprint({ headers, html, text }: Email, parts: MessagePart[]): string {
    const stableHeaders = headers.filter(({ key }) => !TRACE_HEADER.test(key));
    const partNames = parts.map((part) => part.name);
    const hash = createHash("sha256").update(
        JSON.stringify([stableHeaders, html, text, partNames]),
    );
    for (const part of parts) {
        hash.update(part.bytes);
    }
    return hash.digest("hex");
}
