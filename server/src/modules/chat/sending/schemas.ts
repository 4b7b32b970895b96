import type { z } from "zod";

import { idSchema } from "../../../api/schemas.ts";
import { messageContentSchema } from "../messages/schemas.ts";

export const newMessageSchema = messageContentSchema.extend({
    id: idSchema.describe("Chosen by the client. A resend with the same id is stored once"),
    channelId: idSchema,
    parentId: idSchema.nullable().default(null),
});

export type NewMessage = z.output<typeof newMessageSchema>;
