import "./text-decoder-polyfill.ts";

import type { Address } from "postal-mime";

import type { MailContent } from "../content/mail-content.ts";
import type { MailAddress } from "../schemas.ts";
import type { MessagePart } from "./message-parts.ts";

import PostalMime from "postal-mime";

import { convertHtmlToText } from "../content/html-to-text.ts";
import { sanitizeBody } from "../content/html.ts";
import { convertTextToHtml, toSingleLine } from "../content/text.ts";
import { isCalendarFile } from "../itip/calendar-file.ts";
import {
    MAX_ADDRESS_LENGTH,
    MAX_DISPLAYED_BODY_LENGTH,
    MAX_HEADER_ADDRESS_COUNT,
    MAX_HEADER_BYTES,
    MAX_MIME_PART_COUNT,
} from "../limits.ts";
import { nameByContentLocation } from "./content-location.ts";
import { computeFingerprint } from "./fingerprint.ts";
import { addInlineImage, listOversizedBodies, listParts } from "./message-parts.ts";

const DELIVERY_STATUS_TYPE = "message/delivery-status";

/** Crosses a thread boundary, so it holds only plain data. */
export interface ParsedMessage {
    fields: Partial<MailContent> & Pick<MailContent, "bodyText" | "from" | "subject">;
    attachments: MessagePart[];
    inlineImages: MessagePart[];
    calendarText: string | undefined;
    /** Equal for the deliveries of one message. */
    fingerprint: string;
}

/** Resolves null for a malformed message, and drops the error, which can quote the sender's text. */
export function tryParseMessage(source: Uint8Array): Promise<ParsedMessage | null> {
    return parseMessage(source).catch(() => null);
}

export async function parseMessage(source: Uint8Array): Promise<ParsedMessage> {
    const email = await PostalMime.parse(source, {
        maxHeadersSize: MAX_HEADER_BYTES,
        maxPartCount: MAX_MIME_PART_COUNT,
    });
    const allParts = listParts(await nameByContentLocation(email.attachments, source));
    const statusParts = allParts.filter((part) => part.mimeType === DELIVERY_STATUS_TYPE);
    const parts = allParts.filter((part) => !statusParts.includes(part));
    const inlineImages: MessagePart[] = [];
    const bodyHtml = email.html?.trim()
        ? sanitizeBody(email.html.slice(0, MAX_DISPLAYED_BODY_LENGTH), (contentId) =>
              addInlineImage(inlineImages, parts, contentId),
          )
        : undefined;
    const mainText = email.text?.trim() ? email.text : convertHtmlToText(bodyHtml ?? "");
    const bodyText = [mainText, ...statusParts.map((part) => decodeUtf8(part.bytes))]
        .filter(Boolean)
        .join("\n")
        .slice(0, MAX_DISPLAYED_BODY_LENGTH)
        .trimEnd();
    const [from = { name: "", email: "" }] = convertAddresses(email.from && [email.from]);
    const calendarPart = parts.find((part) =>
        isCalendarFile({ ...part, sizeBytes: part.bytes.length }),
    );

    return {
        fields: {
            from,
            to: convertAddresses(email.to),
            cc: convertAddresses(email.cc),
            replyTo: convertAddresses(email.replyTo),
            subject: email.subject ?? "",
            messageId: extractMessageIds(email.messageId)[0] ?? null,
            references: extractMessageIds(email.references ?? email.inReplyTo),
            bodyHtml: bodyHtml ?? convertTextToHtml(bodyText),
            bodyText,
        },
        attachments: [
            ...parts.filter((part) => part.isAttachment || !inlineImages.includes(part)),
            ...listOversizedBodies(email),
        ],
        inlineImages,
        calendarText: calendarPart && decodeUtf8(calendarPart.bytes),
        fingerprint: computeFingerprint(email, parts),
    };
}

function decodeUtf8(bytes: Uint8Array): string {
    return new TextDecoder().decode(bytes);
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

function extractMessageIds(headerValue = ""): string[] {
    return headerValue.match(/<[^<>\s]{1,900}>/g) ?? [];
}
