import type { ServerContext } from "../../context.ts";
import type { SocketHandler } from "../../realtime/socket-handler.ts";

import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { defineServerEvent } from "../../realtime/events.ts";
import { defineSocketHandler } from "../../realtime/socket-handler.ts";
import { authorizeChannelAccess } from "./channels/policy.ts";
import { getChannelRoom } from "./rooms.ts";

const typingSchema = z.object({ channelId: idSchema, parentId: idSchema.nullable() });

export const typingUpdateEvent = defineServerEvent(
    "typing:update",
    typingSchema.extend({ userId: idSchema }),
);

export function createTypingHandler({ database, realtime }: ServerContext): SocketHandler {
    return defineSocketHandler({
        name: "typing:report",
        payload: typingSchema,
        result: z.object({}),
        async handle({ caller, payload }) {
            const channel = await authorizeChannelAccess(database, caller, payload.channelId);
            realtime.emit(getChannelRoom(channel.id), typingUpdateEvent, {
                ...payload,
                userId: caller.userId,
            });
            return {};
        },
    });
}
