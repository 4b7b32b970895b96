import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../../api/pagination.ts";
import { idParamsSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import {
    channelRenameSchema,
    channelSchema,
    directMessageSchema,
    newChannelSchema,
} from "./schemas.ts";
import {
    createChannel,
    getChannel,
    listChannels,
    openDirectMessage,
    renameChannel,
} from "./service.ts";

export function createChannelRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "listChannels",
            method: "get",
            path: "/channels",
            summary: "List the caller's channels and DMs",
            access: "member",
            input: { query: pageQuerySchema },
            output: createPageSchema(channelSchema, "ChannelPage"),
            handle: ({ caller, query }) => listChannels(context, caller, query),
        }),
        defineRoute({
            operationId: "getChannel",
            method: "get",
            path: "/channels/:id",
            summary: "Get a channel or DM",
            access: "member",
            input: { params: idParamsSchema },
            output: channelSchema,
            handle: ({ caller, params }) => getChannel(context, caller, params.id),
        }),
        defineRoute({
            operationId: "createChannel",
            method: "post",
            path: "/channels",
            summary: "Create a channel with the caller and the given members",
            access: "member",
            input: { body: newChannelSchema },
            output: channelSchema,
            handle: ({ body, caller }) => createChannel(context, caller, body),
        }),
        defineRoute({
            operationId: "openDirectMessage",
            method: "post",
            path: "/direct-messages",
            summary: "Get or create the caller's DM with a member",
            access: "member",
            input: { body: directMessageSchema },
            output: channelSchema,
            handle: ({ body, caller }) => openDirectMessage(context, caller, body.userId, body.e2e),
        }),
        defineRoute({
            operationId: "renameChannel",
            method: "patch",
            path: "/channels/:id",
            summary: "Rename a channel",
            access: "member",
            input: { params: idParamsSchema, body: channelRenameSchema },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                renameChannel(context, caller, params.id, body.name),
        }),
    ];
}
