import type { ServerContext } from "../../../context.ts";
import type { SocketHandler } from "../../../realtime/socket-handler.ts";

import { defineSocketHandler } from "../../../realtime/socket-handler.ts";
import { changeResultSchema } from "../events/schemas.ts";
import { reactionToggleSchema } from "./schemas.ts";
import { setReaction } from "./service.ts";

export function createReactionHandler(context: ServerContext): SocketHandler {
    return defineSocketHandler({
        name: "reaction:toggle",
        payload: reactionToggleSchema,
        result: changeResultSchema,
        handle: ({ caller, payload }) => setReaction(context, caller, payload),
    });
}
