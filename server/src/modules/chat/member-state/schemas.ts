import { z } from "zod";

import { idSchema } from "../../../api/schemas.ts";
import { defineServerEvent } from "../../../realtime/events.ts";

export const channelStateSchema = z.object({
    id: idSchema,
    lastSequenceNumber: z.int32(),
    lastReadSequenceNumber: z.int32(),
    isMuted: z.boolean(),
});

const listedStateSchema = channelStateSchema
    .extend({
        lastEventKey: z
            .string()
            .nullable()
            .describe("The last event's message id if it is message.created, else its createdAt"),
    })
    .meta({ id: "ChannelState" });

export const channelStatesSchema = z.object({ channels: z.array(listedStateSchema) });

export const readStateSchema = z.object({ lastReadSequenceNumber: z.int32().min(0) });

export const muteStateSchema = z.object({ isMuted: z.boolean() });

export const channelReadEvent = defineServerEvent(
    "channel:read",
    readStateSchema.extend({ channelId: idSchema }),
);

export const channelMuteEvent = defineServerEvent(
    "channel:mute",
    muteStateSchema.extend({ channelId: idSchema }),
);

export type ChannelState = z.output<typeof listedStateSchema>;
