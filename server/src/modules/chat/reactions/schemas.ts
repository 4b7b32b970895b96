import { z } from "zod";

import { ENCRYPTED_EMOJI_LENGTH, MAX_EMOJI_LENGTH } from "../limits.ts";
import { messageOperationSchema } from "../messages/schemas.ts";

export const reactionToggleSchema = messageOperationSchema.extend({
    emoji: z.union([z.emoji().max(MAX_EMOJI_LENGTH), z.base64().length(ENCRYPTED_EMOJI_LENGTH)]),
    isActive: z.boolean().describe("The intended state, so that a repetition changes nothing"),
});

export type ReactionToggle = z.output<typeof reactionToggleSchema>;
