import type { z } from "zod";

import { idSchema } from "../../../api/schemas.ts";
import { attachmentListSchema } from "../attachments/schemas.ts";
import { messageBodySchema, messageContentSchema } from "../messages/schemas.ts";

export const newMessageSchema = messageContentSchema
    .extend({
        id: idSchema.describe("Chosen by the client. A resend with the same id is stored once"),
        channelId: idSchema,
        parentId: idSchema.nullable().default(null),
        body: messageBodySchema,
        attachments: attachmentListSchema.optional(),
    })
    .refine(
        ({ attachments = [], body }) => body !== "" || attachments.length > 0,
        "A message needs a body or an attachment",
    );

export type NewMessage = z.output<typeof newMessageSchema>;
