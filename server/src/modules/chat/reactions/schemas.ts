import { z } from "zod";

import { MAX_EMOJI_LENGTH } from "../limits.ts";
import { messageOperationSchema } from "../messages/schemas.ts";

export const reactionToggleSchema = messageOperationSchema.extend({
    emoji: z.emoji().max(MAX_EMOJI_LENGTH),
    isActive: z.boolean().describe("The intended state, so that a repetition changes nothing"),
});

export type ReactionToggle = z.output<typeof reactionToggleSchema>;
