import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../api/pagination.ts";
import { refuseWith } from "../../api/parse-input.ts";
import { idSchema, textSchema, timestampSchema } from "../../api/schemas.ts";
import { responseSchema } from "../calendar/index.ts";
import { fileInfoSchema, MAX_FILE_BYTES } from "../files/index.ts";
import {
    MAX_ADDRESS_LENGTH,
    MAX_ATTACHMENT_COUNT,
    MAX_ATTRIBUTION_LENGTH,
    MAX_BODY_LENGTH,
    MAX_RECIPIENT_COUNT,
    MAX_SIGNATURE_LENGTH,
    MAX_SUBJECT_LENGTH,
    MAX_UNREAD_COUNT,
} from "./limits.ts";

/** Unlike a member's address, a correspondent's may have letters outside ASCII. */
const RECIPIENT_PATTERN = /^[^\s@<>(),;:"\\[\]]+@([^\s@<>(),;:"\\[\].]+\.)+[^\s@<>(),;:"\\[\].]+$/;

const folderSchema = z
    .enum(["inbox", "sent", "drafts", "archive", "junk", "trash"])
    .meta({ id: "MailFolder" });

export const addressSchema = z
    .object({ name: z.string(), email: z.string() })
    .meta({ id: "MailAddress" });

const sourceSchema = z
    .object({
        mailId: idSchema,
        mode: z.enum(["reply", "forward"]),
        attribution: textSchema
            .max(MAX_ATTRIBUTION_LENGTH)
            .nullable()
            .describe("The text above the quoted message. Null omits the quote."),
    })
    .strict()
    .meta({ id: "MailSource" });

export const failedRecipientSchema = z.object({
    email: z.string(),
    reason: z.enum(["unknown_recipient", "rejected", "expired", "no_relay"]),
    serverReply: z.string().nullable(),
});

export const summarySchema = z
    .object({
        id: idSchema,
        folder: folderSchema,
        read: z.boolean(),
        receivedAt: timestampSchema,
        origin: z
            .enum(["own", "internal", "external", "forged"])
            .describe("`forged` marks an external message that failed DMARC"),
        from: addressSchema,
        senderId: idSchema.nullable().describe("Set when a member sent the message from the app"),
        to: z.array(addressSchema),
        cc: z.array(addressSchema),
        bcc: z.array(addressSchema).describe("Empty except in the sender's own copy"),
        subject: z.string(),
        snippet: z.string(),
        attachments: z.array(fileInfoSchema),
        eventTime: z
            .object({ start: timestampSchema, end: timestampSchema, isAllDay: z.boolean() })
            .nullable(),
        deliveryFailure: z
            .object({ subject: z.string(), recipients: z.array(failedRecipientSchema) })
            .meta({ id: "DeliveryFailure" })
            .nullable(),
    })
    .meta({ id: "MailSummary" });

const invitationSchema = z
    .object({
        eventId: idSchema,
        title: z.string(),
        location: z.string(),
        start: timestampSchema,
        end: timestampSchema,
        isAllDay: z.boolean(),
        isRecurring: z.boolean(),
        isCancelled: z.boolean(),
        organizer: addressSchema.nullable(),
        expectsReply: z.boolean(),
        response: responseSchema,
    })
    .meta({ id: "MailInvitation" });

export const messageSchema = summarySchema
    .extend({
        replyTo: z.array(addressSchema),
        bodyText: z.string(),
        bodyHtml: z.string().describe("Sanitised. A remote image has data-remote-src, not src."),
        inlineImages: z.array(fileInfoSchema).describe("Index N is `cid:image-N@kontor`"),
        hasRemoteImages: z.boolean(),
        isReduced: z
            .boolean()
            .describe("The body was too costly to parse. The only attachment is the original."),
        invitations: z.array(invitationSchema),
        source: sourceSchema.nullable().describe("The message that a draft answers or forwards"),
    })
    .meta({ id: "MailMessage" });

export const mailPageSchema = createPageSchema(summarySchema, "MailPage");
export const mailQuerySchema = pageQuerySchema.extend({ folder: folderSchema.default("inbox") });
export const emptyFolderQuerySchema = z.object({ folder: z.enum(["junk", "trash"]) });

export const mailChangeSchema = z.object({
    operationId: idSchema,
    folder: z.enum(["inbox", "sent", "archive", "junk", "trash"]).optional(),
    read: z.boolean().optional(),
});

export const signatureSchema = z.object({ signature: textSchema.max(MAX_SIGNATURE_LENGTH) });

export const mailboxSchema = z
    .object({
        signature: z.string(),
        unreadCounts: z
            .array(z.object({ folder: folderSchema, count: z.int() }))
            .describe(`A count stops at ${MAX_UNREAD_COUNT}`),
    })
    .meta({ id: "Mailbox" });

const addressTextSchema = textSchema.max(MAX_ADDRESS_LENGTH);

function createDraftSchema(emailSchema: z.ZodString) {
    const recipientsSchema = z
        .array(z.object({ name: addressTextSchema.default(""), email: emailSchema }))
        .max(MAX_RECIPIENT_COUNT, refuseWith("too_many_recipients"))
        .default([]);
    return z.object({
        operationId: idSchema,
        to: recipientsSchema,
        cc: recipientsSchema,
        bcc: recipientsSchema,
        subject: textSchema.max(MAX_SUBJECT_LENGTH).default(""),
        bodyText: z.string().normalize("NFC").max(MAX_BODY_LENGTH).default(""),
        attachments: z
            .array(fileInfoSchema)
            .max(MAX_ATTACHMENT_COUNT, refuseWith("mail_too_large"))
            .refine(
                (files) => files.reduce((sum, file) => sum + file.sizeBytes, 0) <= MAX_FILE_BYTES,
                refuseWith("mail_too_large"),
            )
            .default([]),
        source: sourceSchema.nullable().default(null),
    });
}

/** A draft keeps an address that is still incomplete. */
export const draftSchema = createDraftSchema(addressTextSchema);

export const submissionSchema = createDraftSchema(
    addressTextSchema.toLowerCase().regex(RECIPIENT_PATTERN),
).refine(({ bcc, cc, to }) => to.length + cc.length + bcc.length > 0, "to, cc and bcc are empty");

export const answerSchema = z.object({ response: z.enum(["yes", "no", "maybe"]) });

export type Draft = z.output<typeof draftSchema>;
export type FailedRecipient = z.output<typeof failedRecipientSchema>;
export type MailAddress = z.output<typeof addressSchema>;
export type MailboxState = z.output<typeof mailboxSchema>;
export type MailChange = z.output<typeof mailChangeSchema>;
export type MailFolder = z.output<typeof folderSchema>;
export type MailInvitation = z.output<typeof invitationSchema>;
export type MailMessage = z.output<typeof messageSchema>;
export type MailQuery = z.output<typeof mailQuerySchema>;
export type MailSummary = z.output<typeof summarySchema>;
