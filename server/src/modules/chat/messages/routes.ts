import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { pageQuerySchema } from "../../../api/pagination.ts";
import { idParamsSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { getMessage, listMessages, listPinnedMessages } from "./history.ts";
import { historyQuerySchema, messagePageSchema, messageSchema } from "./schemas.ts";

export function createMessageRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "listMessages",
            method: "get",
            path: "/channels/:id/messages",
            summary: "List the messages of a channel or of one of its threads, newest first",
            access: "member",
            input: { params: idParamsSchema, query: historyQuerySchema },
            output: messagePageSchema,
            handle: ({ caller, params, query }) => listMessages(context, caller, params.id, query),
        }),
        defineRoute({
            operationId: "listPinnedMessages",
            method: "get",
            path: "/channels/:id/pins",
            summary: "List a channel's pinned messages, newest first",
            access: "member",
            input: { params: idParamsSchema, query: pageQuerySchema },
            output: messagePageSchema,
            handle: ({ caller, params, query }) =>
                listPinnedMessages(context, caller, params.id, query),
        }),
        defineRoute({
            operationId: "getMessage",
            method: "get",
            path: "/messages/:id",
            summary: "Get a message",
            access: "member",
            input: { params: idParamsSchema },
            output: messageSchema,
            handle: ({ caller, params }) => getMessage(context, caller, params.id),
        }),
    ];
}
