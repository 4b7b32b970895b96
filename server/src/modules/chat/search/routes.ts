import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { idSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { searchQuerySchema } from "../../search/index.ts";
import { messagePageSchema } from "../messages/schemas.ts";
import { searchMessages } from "./service.ts";

export function createSearchRoute(context: ServerContext): Route {
    return defineRoute({
        operationId: "searchMessages",
        method: "get",
        path: "/search/messages",
        summary: "Search the messages of the caller's channels, newest first",
        access: "member",
        input: { query: searchQuerySchema.extend({ channelId: idSchema.optional() }) },
        output: messagePageSchema,
        handle: ({ caller, query }) => searchMessages(context, caller, query),
    });
}
