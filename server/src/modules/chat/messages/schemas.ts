import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../../api/pagination.ts";
import { refuseWith } from "../../../api/parse-input.ts";
import { idSchema, textSchema, timestampSchema } from "../../../api/schemas.ts";
import { attachmentListSchema } from "../attachments/schemas.ts";
import { MAX_CIPHERTEXT_LENGTH, MAX_MENTIONS_PER_MESSAGE, MAX_MESSAGE_LENGTH } from "../limits.ts";

export const messageSchema = z
    .object({
        id: idSchema,
        channelId: idSchema,
        senderId: idSchema,
        parentId: idSchema.nullable(),
        sequenceNumber: z.int32().describe("The event that created the message"),
        version: z.int32().describe("The last event that changed the message"),
        timelineIndex: z.int32().describe("Gapless from 1 in the thread, or else in the channel"),
        body: z.string().nullable(),
        unreadableReason: z
            .enum(["missed", "not_joined", "undecryptable"])
            .optional()
            .describe("Why there is no content. Only a device sets missed and not_joined"),
        ciphertext: z
            .string()
            .optional()
            .describe("The MLS message as first sent, in an E2E channel"),
        attachments: attachmentListSchema,
        mentionedUserIds: z.array(idSchema),
        reactions: z.record(z.string(), z.array(idSchema)),
        replyCount: z.int32(),
        replierIds: z.array(idSchema),
        lastReplyAt: timestampSchema.nullable(),
        isPinned: z.boolean(),
        deleted: z.boolean(),
        editedAt: timestampSchema.nullable(),
        createdAt: timestampSchema,
    })
    .meta({ id: "Message" });

export const messagePageSchema = createPageSchema(messageSchema, "MessagePage");

export const historyQuerySchema = pageQuerySchema.extend({
    parentId: idSchema.optional().describe("Lists the replies to this message"),
    before: z.coerce
        .number()
        .pipe(z.int32().min(1))
        .optional()
        .describe("Starts below this timelineIndex, which allows a page around any message"),
});

export const messageBodySchema = textSchema.max(MAX_MESSAGE_LENGTH, refuseWith("message_too_long"));

/** The sender lists the mentions, so that notifying does not depend on reading the body. */
export const messageContentSchema = z.object({
    body: messageBodySchema.min(1).optional(),
    ciphertext: z.base64().max(MAX_CIPHERTEXT_LENGTH, refuseWith("message_too_long")).optional(),
    mentionedUserIds: z.array(idSchema).max(MAX_MENTIONS_PER_MESSAGE).default([]),
});

export const contentCheck = z.refine<{ body?: string; ciphertext?: string }>(
    ({ body, ciphertext }) => (body === undefined) !== (ciphertext === undefined),
    "Exactly one of body and ciphertext is required",
);

export const messageOperationSchema = z.object({ operationId: idSchema, messageId: idSchema });

export const messageEditSchema = messageOperationSchema
    .extend(messageContentSchema.shape)
    .check(contentCheck);

export const messagePinSchema = messageOperationSchema.extend({ isPinned: z.boolean() });

export type HistoryQuery = z.output<typeof historyQuerySchema>;
export type Message = z.output<typeof messageSchema>;
export type MessageEdit = z.output<typeof messageEditSchema>;
export type MessageOperation = z.output<typeof messageOperationSchema>;
export type MessagePin = z.output<typeof messagePinSchema>;
