import { z } from "zod";

import { idSchema } from "../../../api/schemas.ts";
import { PLACEHOLDER_TEXT } from "../../keys/index.ts";
import { MAX_REFERENCE_COUNT, MAX_SUBJECT_LENGTH } from "../limits.ts";
import { messageSchema, summarySchema } from "../schemas.ts";
import { convertTextToHtml, createSnippet, toSingleLine } from "./text.ts";

/** The encrypted JSON documents of a message. A field that is added later needs a default. */
export const headerSchema = summarySchema.omit({
    id: true,
    folder: true,
    read: true,
    receivedAt: true,
});

export const bodySchema = messageSchema
    .pick({ replyTo: true, bodyHtml: true, inlineImages: true, source: true })
    .extend({
        isReduced: z.boolean().default(false),
        messageId: z.string().nullable(),
        references: z.array(z.string()),
        events: z.array(z.object({ id: idSchema, recurrenceId: z.string().nullable() })),
    });

export type MailHeader = z.output<typeof headerSchema>;
export type MailBody = z.output<typeof bodySchema>;
export type MailContent = MailBody & MailHeader & { bodyText: string };

type RequiredFields = Pick<MailContent, "bodyText" | "from" | "origin" | "subject">;

/** Supplies the fields of a damaged header or body. */
export const PLACEHOLDER_CONTENT = createContent({
    origin: "external",
    from: { name: PLACEHOLDER_TEXT, email: "" },
    subject: PLACEHOLDER_TEXT,
    bodyText: PLACEHOLDER_TEXT,
});

export function createContent(fields: Partial<MailContent> & RequiredFields): MailContent {
    const references = fields.references ?? [];
    return {
        senderId: null,
        to: [],
        cc: [],
        bcc: [],
        replyTo: [],
        attachments: [],
        inlineImages: [],
        eventTime: null,
        events: [],
        deliveryFailure: null,
        isReduced: false,
        messageId: null,
        source: null,
        ...fields,
        subject: toSingleLine(fields.subject, MAX_SUBJECT_LENGTH),
        snippet: createSnippet(fields.bodyText),
        bodyHtml: fields.bodyHtml ?? convertTextToHtml(fields.bodyText),
        // The first reference identifies the thread, so the cut removes the ones after it.
        references: references.filter(
            (_reference, index) => index === 0 || index > references.length - MAX_REFERENCE_COUNT,
        ),
    };
}

export function listFileIds({ attachments, inlineImages }: MailContent): string[] {
    return [...attachments, ...inlineImages].map((file) => file.id);
}
