import type { ServerContext } from "../../../context.ts";
import type { SocketHandler } from "../../../realtime/socket-handler.ts";

import { defineSocketHandler } from "../../../realtime/socket-handler.ts";
import { changeResultSchema } from "../events/schemas.ts";
import { newMessageSchema } from "./schemas.ts";
import { createMessageSender } from "./service.ts";

export function createSendHandler(context: ServerContext): SocketHandler {
    const sendMessage = createMessageSender(context);
    return defineSocketHandler({
        name: "message:send",
        payload: newMessageSchema,
        result: changeResultSchema,
        verifiesSession: true,
        handle: ({ caller, payload }) => sendMessage(caller, payload),
    });
}
