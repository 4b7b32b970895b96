import type { ServerContext } from "../../../context.ts";
import type { FileInfo } from "../../files/index.ts";
import type { MailContent } from "../content/mail-content.ts";
import type { Recipient } from "../mailbox/mailbox.ts";
import type { NewMail } from "../mailbox/repository.ts";
import type { DmarcVerdict } from "./authentication.ts";
import type { MessagePart } from "./message-parts.ts";
import type { ParsedMessage } from "./parse-message.ts";

import pLimit from "p-limit";

import { storeFile } from "../../files/index.ts";
import { getEmailDomain } from "../../orgs/index.ts";
import { createContent } from "../content/mail-content.ts";
import { deriveId } from "../derive-id.ts";
import { parseCalendar } from "../itip/parse-calendar.ts";
import { receiveCalendar } from "../itip/receive-calendar.ts";
import { deliverMails } from "../mailbox/delivery.ts";
import { openMailbox } from "../mailbox/mailbox.ts";
import { findOwnMailId } from "../mailbox/policy.ts";

const PARALLEL_FILE_COUNT = 4;

type StoredFiles = Pick<MailContent, "attachments" | "inlineImages">;

interface InboundMessage {
    message: ParsedMessage;
    recipients: Recipient[];
    verdict: DmarcVerdict;
}

/** Resolves when every recipient's copy is committed. A repeated call stores no second copy. */
export async function receiveMessage(
    context: ServerContext,
    { message, recipients, verdict }: InboundMessage,
): Promise<void> {
    const { calendarText, fields, fingerprint } = message;
    const events = calendarText && verdict !== "fail" ? parseCalendar(context, calendarText) : [];
    const content = createContent({ ...fields, origin: "external" });
    const filesByOrgId = new Map<string, StoredFiles>();
    const mails: NewMail[] = [];

    for (const recipient of recipients) {
        const id = deriveId(context.config, ["message", recipient.userId, fingerprint]);
        if (await findOwnMailId(context.database, recipient, [id])) {
            continue;
        }
        const mailbox = await openMailbox(context, recipient);
        const files =
            filesByOrgId.get(mailbox.orgId) ?? (await storeParts(context, mailbox.orgId, message));
        filesByOrgId.set(mailbox.orgId, files);
        mails.push({
            id,
            mailbox,
            folder: verdict === "fail" ? "junk" : "inbox",
            receivedAt: context.clock.now(),
            content: {
                ...content,
                ...files,
                ...(await receiveCalendar(context, mailbox, fields.from.email, events)),
                origin: getOrigin(verdict, fields.from.email, recipient),
            },
        });
    }
    await deliverMails(context, () => mails);
}

/** The org's own domain counts as internal only when DMARC proves it. */
function getOrigin(
    verdict: DmarcVerdict,
    senderEmail: string,
    recipient: Recipient,
): MailContent["origin"] {
    if (verdict === "fail") {
        return "forged";
    }
    const isOwnDomain = getEmailDomain(senderEmail) === getEmailDomain(recipient.email);
    return verdict === "pass" && isOwnDomain ? "internal" : "external";
}

async function storeParts(
    context: ServerContext,
    orgId: string,
    { attachments, inlineImages }: ParsedMessage,
): Promise<StoredFiles> {
    const filesByPart = new Map<MessagePart, FileInfo>();
    await pLimit(PARALLEL_FILE_COUNT).map(
        new Set([...attachments, ...inlineImages]),
        async (part) => {
            const file = await storeFile(context, orgId, part.bytes);
            filesByPart.set(part, { ...file, mimeType: part.mimeType, name: part.name });
        },
    );
    return {
        attachments: attachments.flatMap((part) => filesByPart.get(part) ?? []),
        inlineImages: inlineImages.flatMap((part) => filesByPart.get(part) ?? []),
    };
}
