import { z } from "zod";

import { refuseWith } from "../../../api/parse-input.ts";
import { idSchema } from "../../../api/schemas.ts";
import { defineServerEvent } from "../../../realtime/events.ts";
import { MAX_CHANNEL_MEMBER_COUNT } from "../limits.ts";

export const memberIdsSchema = z
    .array(idSchema)
    .max(MAX_CHANNEL_MEMBER_COUNT, refuseWith("channel_full"));

/** Tells a member's devices that the member has joined or left the channel. */
export const channelMembershipEvent = defineServerEvent(
    "channel:membership",
    z.object({ channelId: idSchema }),
);
