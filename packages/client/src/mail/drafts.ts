import type { MailAddress, MailMessage } from "../api";

import {
    sendMailBodyAttachmentsItemSizeBytesMax,
    sendMailBodyAttachmentsMax,
    sendMailBodySourceOneAttributionOneMax,
    sendMailBodySubjectMax,
} from "../schemas";
import { removeDuplicates } from "./recipients";

/** Mail clients recognise a signature by this line, including its space (RFC 3676). */
const SIGNATURE_SEPARATOR = "\n\n-- \n";
const REPLY_PREFIX = /^(re|aw|sv|odp|antw) ?:/i;
const FORWARD_PREFIX = /^(fwd?|wg|tr) ?:/i;

export type MailDraft = Pick<
    MailMessage,
    "attachments" | "bcc" | "bodyText" | "cc" | "source" | "subject" | "to"
>;

export type ResponseMode = "forward" | "reply" | "replyAll";

export function createDraft(signature: string): MailDraft {
    return {
        to: [],
        cc: [],
        bcc: [],
        subject: "",
        bodyText: signature && SIGNATURE_SEPARATOR + signature,
        attachments: [],
        source: null,
    };
}

export function hasOwnText(bodyText: string): boolean {
    return bodyText !== "" && !bodyText.startsWith(SIGNATURE_SEPARATOR);
}

/** Returns the fields in which a reply or forward differs from a new message. */
export function getResponseFields(
    mail: MailMessage,
    mode: ResponseMode,
    options: { attribution: string; ownEmail: string },
): Partial<MailDraft> {
    const attribution = options.attribution.slice(0, sendMailBodySourceOneAttributionOneMax);
    if (mode === "forward") {
        return {
            subject: prefixSubject(mail.subject, FORWARD_PREFIX, "Fwd:"),
            attachments: mail.attachments,
            source: { attribution, mailId: mail.id, mode },
        };
    }
    return {
        to: listReplyRecipients(mail),
        cc: mode === "replyAll" ? listOtherRecipients(mail, options.ownEmail) : [],
        subject: prefixSubject(mail.subject, REPLY_PREFIX, "Re:"),
        source: { attribution, mailId: mail.id, mode: "reply" },
    };
}

/** The people that "Reply all" reaches in addition to those of "Reply". */
export function listOtherRecipients(mail: MailMessage, ownEmail: string): MailAddress[] {
    const excludedEmails = [ownEmail, ...listReplyRecipients(mail).map(({ email }) => email)];
    return removeDuplicates([...mail.to, ...mail.cc]).filter(
        ({ email }) => !excludedEmails.includes(email),
    );
}

export function exceedsAttachmentLimit({ attachments }: MailDraft): boolean {
    const totalBytes = attachments.reduce((sum, file) => sum + file.sizeBytes, 0);
    return (
        attachments.length > sendMailBodyAttachmentsMax ||
        totalBytes > sendMailBodyAttachmentsItemSizeBytesMax
    );
}

function listReplyRecipients({ from, origin, replyTo, to }: MailMessage): MailAddress[] {
    if (origin === "own") return to;
    return replyTo.length > 0 ? replyTo : [from];
}

function prefixSubject(subject: string, existingPrefix: RegExp, prefix: string): string {
    return existingPrefix.test(subject)
        ? subject
        : `${prefix} ${subject}`.slice(0, sendMailBodySubjectMax);
}
