import type { SendMailOptions } from "nodemailer";

import type { ServerContext } from "../../../context.ts";
import type { MailAddress } from "../schemas.ts";
import type { MailContent } from "./mail-content.ts";

import { buffer } from "node:stream/consumers";

import { openFile } from "../../files/index.ts";
import { getInlineImageId, restoreRemoteImages } from "./html.ts";

/** Returns the headers, except Date and Bcc, and the parts of `content` as a MIME message. */
export async function buildMimeOptions(
    context: ServerContext,
    orgId: string,
    content: MailContent,
): Promise<SendMailOptions> {
    const files = [
        ...content.attachments.map((file) => ({ ...file, cid: undefined })),
        ...content.inlineImages.map((file, index) => ({ ...file, cid: getInlineImageId(index) })),
    ];
    const attachments: SendMailOptions["attachments"] = [];
    for (const { cid, id, mimeType, name } of files) {
        const bytes = await buffer(await openFile(context, orgId, id));
        attachments.push({ cid, content: bytes, contentType: mimeType, filename: name });
    }
    return {
        from: toMimeAddress(content.from),
        to: content.to.map(toMimeAddress),
        cc: content.cc.map(toMimeAddress),
        replyTo: content.replyTo.map(toMimeAddress),
        subject: content.subject,
        messageId: content.messageId ?? undefined,
        inReplyTo: content.references.at(-1),
        references: content.references,
        text: content.bodyText,
        html: restoreRemoteImages(content.bodyHtml),
        attachments,
    };
}

export function toMimeAddress({ email, name }: MailAddress): { address: string; name: string } {
    return { address: email, name };
}
