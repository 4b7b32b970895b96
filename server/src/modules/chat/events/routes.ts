import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { createPageSchema } from "../../../api/pagination.ts";
import { idParamsSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { channelEventSchema, eventQuerySchema } from "./schemas.ts";
import { listChannelEvents } from "./service.ts";

export function createEventRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "listChannelEvents",
            method: "get",
            path: "/channels/:id/events",
            summary: "List a channel's events after a sequence number, oldest first",
            access: "member",
            input: { params: idParamsSchema, query: eventQuerySchema },
            output: createPageSchema(channelEventSchema, "ChannelEventPage"),
            handle: ({ caller, params, query }) =>
                listChannelEvents(context, caller, params.id, query),
        }),
    ];
}
