import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { defineServerEvent } from "../../realtime/events.ts";

const MAX_WATCHED_MEMBER_COUNT = 200;

export const presenceReportSchema = z.object({ isPresent: z.boolean() });

export const presenceWatchSchema = z.object({
    userIds: z.array(idSchema).max(MAX_WATCHED_MEMBER_COUNT),
});

export const presenceUpdateEvent = defineServerEvent(
    "presence:update",
    z.object({ userId: idSchema, isPresent: z.boolean() }),
);
