import type { ServerContext } from "../../../context.ts";
import type { MailContent } from "../content/mail-content.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { NewMail } from "../mailbox/repository.ts";
import type { FailedRecipient } from "../schemas.ts";

import { randomUUID } from "node:crypto";

import { getEmailDomain } from "../../orgs/index.ts";
import { createContent } from "../content/mail-content.ts";

/** For search and forwarding. The app shows `deliveryFailure` in the member's language. */
const EXPLANATIONS: Record<FailedRecipient["reason"], string> = {
    unknown_recipient: "Nobody in your organisation has this address.",
    rejected: "The mail server refused the message.",
    expired: "The mail server did not accept the message within two days.",
    no_relay: "This server is not set up to send mail outside your organisation.",
};

/** Returns one notice for the sender's inbox, or none if `recipients` is empty. */
export function createFailureNotices(
    { clock }: ServerContext,
    mailbox: Mailbox,
    { from, subject }: MailContent,
    recipients: FailedRecipient[],
): NewMail[] {
    if (recipients.length === 0) {
        return [];
    }
    const paragraphs = recipients.map(({ email, reason, serverReply }) =>
        `${email}: ${EXPLANATIONS[reason]}\n${serverReply ?? ""}`.trim(),
    );
    const content = createContent({
        origin: "internal",
        from: { name: "Kontor", email: `mailer-daemon@${getEmailDomain(from.email)}` },
        to: [from],
        subject: `Not delivered: ${subject}`,
        bodyText: ["Your message did not reach these recipients.", ...paragraphs].join("\n\n"),
        deliveryFailure: { subject, recipients },
    });
    return [{ id: randomUUID(), mailbox, folder: "inbox", receivedAt: clock.now(), content }];
}
