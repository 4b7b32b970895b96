import type { ServerContext } from "../../../context.ts";
import type { NewMail } from "../mailbox/repository.ts";
import type { FailedRecipient } from "../schemas.ts";
import type { OutgoingMessage } from "./queue.ts";

import { randomUUID } from "node:crypto";

import { getEmailDomain } from "../../orgs/index.ts";
import { readAttachedEvents } from "../itip/calendar-file.ts";
import { receiveCalendar } from "../itip/receive-calendar.ts";
import { findRecipients } from "../mailbox/mailbox.ts";
import { createFailureNotices } from "./failure-notice.ts";

interface RoutedMail {
    /** The colleagues' copies, and the sender's notice about unknown addresses of the org. */
    internalMails: NewMail[];
    outgoingMessage: OutgoingMessage;
}

/** Splits a sent message by recipient domain, without its Bcc list. Call it outside a transaction. */
export async function routeMail(
    context: ServerContext,
    { content: { bcc, ...fields }, mailbox, receivedAt }: Omit<NewMail, "folder" | "id">,
): Promise<RoutedMail> {
    const content: NewMail["content"] = { ...fields, bcc: [], origin: "internal" };
    const emails = [...new Set([...content.to, ...content.cc, ...bcc].map(({ email }) => email))];
    const ownDomain = getEmailDomain(content.from.email);
    const internalEmails = emails.filter((email) => getEmailDomain(email) === ownDomain);
    const externalEmails = emails.filter((email) => getEmailDomain(email) !== ownDomain);

    const members = (await findRecipients(context.database, internalEmails)).filter(
        ({ orgId }) => orgId === mailbox.orgId,
    );
    const failures = internalEmails
        .filter((email) => !members.some((member) => member.email === email))
        .map((email): FailedRecipient => ({
            email,
            reason: "unknown_recipient",
            serverReply: null,
        }));
    const events = await readAttachedEvents(context, mailbox.orgId, content.attachments);
    const copies: NewMail[] = [];
    for (const { userId } of members) {
        const memberMailbox = { ...mailbox, ownerId: userId };
        const eventFields = await receiveCalendar(
            context,
            memberMailbox,
            content.from.email,
            events,
        );
        copies.push({
            id: randomUUID(),
            mailbox: memberMailbox,
            folder: "inbox",
            receivedAt,
            content: { ...content, ...eventFields },
        });
    }
    return {
        internalMails: [...copies, ...createFailureNotices(context, mailbox, content, failures)],
        outgoingMessage: { content, recipients: externalEmails },
    };
}
