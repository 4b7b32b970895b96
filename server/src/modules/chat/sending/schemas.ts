import type { z } from "zod";

import { idSchema } from "../../../api/schemas.ts";
import { attachmentListSchema, encryptedFileListSchema } from "../attachments/schemas.ts";
import { contentCheck, messageBodySchema, messageContentSchema } from "../messages/schemas.ts";

export const newMessageSchema = messageContentSchema
    .extend({
        id: idSchema.describe("Chosen by the client. A resend with the same id is stored once"),
        channelId: idSchema,
        parentId: idSchema.nullable().default(null),
        body: messageBodySchema.optional(),
        attachments: attachmentListSchema.optional(),
        encryptedFiles: encryptedFileListSchema.optional(),
    })
    .check(contentCheck)
    .refine(
        ({ attachments, ciphertext, encryptedFiles }) =>
            (ciphertext === undefined ? encryptedFiles : attachments) === undefined,
        "attachments require a body, and encryptedFiles a ciphertext",
    )
    .refine(
        ({ attachments = [], body }) => body !== "" || attachments.length > 0,
        "A message needs a body or an attachment",
    );

export type NewMessage = z.output<typeof newMessageSchema>;
