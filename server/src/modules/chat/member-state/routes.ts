import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { z } from "zod";

import { idParamsSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { listChannelStates } from "./repository.ts";
import { channelStatesSchema, muteStateSchema, readStateSchema } from "./schemas.ts";
import { markChannelRead, muteChannel } from "./service.ts";

export function createMemberStateRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "getChannelStates",
            method: "get",
            path: "/channel-states",
            summary:
                "Get the sequence numbers of all the caller's channels, to find those that advanced",
            access: "member",
            input: {},
            output: channelStatesSchema,
            handle: async ({ caller }) => ({
                channels: await listChannelStates(context.database, caller.userId),
            }),
        }),
        defineRoute({
            operationId: "markChannelRead",
            method: "put",
            path: "/channels/:id/read-state",
            summary: "Mark a channel as read up to an event",
            access: "member",
            input: { params: idParamsSchema, body: readStateSchema },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                markChannelRead(context, caller, params.id, body.lastReadSequenceNumber),
        }),
        defineRoute({
            operationId: "muteChannel",
            method: "put",
            path: "/channels/:id/mute-state",
            summary: "Mute or unmute a channel for the caller",
            access: "member",
            input: { params: idParamsSchema, body: muteStateSchema },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                muteChannel(context, caller, params.id, body.isMuted),
        }),
    ];
}
