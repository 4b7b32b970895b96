import type { ServerContext } from "../../../context.ts";
import type { SocketHandler } from "../../../realtime/socket-handler.ts";

import { defineSocketHandler } from "../../../realtime/socket-handler.ts";
import { changeResultSchema } from "../events/schemas.ts";
import { messageEditSchema, messageOperationSchema, messagePinSchema } from "./schemas.ts";
import { deleteMessage, editMessage, pinMessage } from "./service.ts";

export function createMessageHandlers(context: ServerContext): SocketHandler[] {
    return [
        defineSocketHandler({
            name: "message:edit",
            payload: messageEditSchema,
            result: changeResultSchema,
            handle: ({ caller, payload }) => editMessage(context, caller, payload),
        }),
        defineSocketHandler({
            name: "message:delete",
            payload: messageOperationSchema,
            result: changeResultSchema,
            handle: ({ caller, payload }) => deleteMessage(context, caller, payload),
        }),
        defineSocketHandler({
            name: "message:pin",
            payload: messagePinSchema,
            result: changeResultSchema,
            handle: ({ caller, payload }) => pinMessage(context, caller, payload),
        }),
    ];
}
