import type { Database } from "../../../database/database.ts";
import type { MailContent } from "../content/mail-content.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { Draft } from "../schemas.ts";

import { randomUUID } from "node:crypto";

import { ApiError } from "../../../api/api-error.ts";
import { getEmailDomain } from "../../orgs/index.ts";
import { createContent } from "../content/mail-content.ts";
import { convertTextToHtml, quoteHtml, quoteText } from "../content/text.ts";
import { getOwnerAddress } from "../mailbox/mailbox.ts";
import { findMail } from "../mailbox/repository.ts";

/** Returns a new message from the owner of `mailbox`. */
export async function composeContent(
    database: Database,
    mailbox: Mailbox,
    fields: Partial<Draft> & Pick<Draft, "bodyText" | "subject">,
): Promise<MailContent> {
    const from = await getOwnerAddress(database, mailbox);
    const messageId = `<${randomUUID()}@${getEmailDomain(from.email)}>`;
    return createContent({ ...fields, from, messageId, origin: "own", senderId: mailbox.ownerId });
}

/** Adds the threading references and the quote of the message that `content.source` names. */
export async function includeSource(
    database: Database,
    mailbox: Mailbox,
    { source, ...content }: MailContent,
): Promise<MailContent> {
    const original = source && (await findMail(database, mailbox, source.mailId));
    const references = [...(original?.references ?? []), original?.messageId ?? []].flat();
    if (!source?.attribution) {
        return createContent({ ...content, references });
    }
    if (!original) {
        throw new ApiError("quoted_mail_deleted", `source.mailId ${source.mailId} does not exist`);
    }
    const isReply = source.mode === "reply";
    const introduction = `${content.bodyText.trimEnd()}\n\n${source.attribution}`.trimStart();
    const quotedHtml = isReply ? quoteHtml(original.bodyHtml) : `<br>${original.bodyHtml}`;
    const quotedText = isReply ? quoteText(original.bodyText) : `\n${original.bodyText}`;
    return createContent({
        ...content,
        references,
        bodyHtml: convertTextToHtml(introduction) + quotedHtml,
        bodyText: `${introduction}\n${quotedText}`,
        inlineImages: original.inlineImages,
    });
}
