import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { z } from "zod";

import { idParamsSchema, idSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { memberIdsSchema } from "./schemas.ts";
import { addMembers, removeMember } from "./service.ts";

export function createMemberRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "addChannelMembers",
            method: "post",
            path: "/channels/:id/members",
            summary: "Add members to a channel",
            access: "member",
            input: { params: idParamsSchema, body: z.object({ userIds: memberIdsSchema.min(1) }) },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                addMembers(context, caller, params.id, body.userIds),
        }),
        defineRoute({
            operationId: "removeChannelMember",
            method: "delete",
            path: "/channels/:id/members/:userId",
            summary: "Remove a member from a channel, or leave it",
            access: "member",
            input: { params: idParamsSchema.extend({ userId: idSchema }) },
            output: z.void(),
            handle: ({ caller, params }) => removeMember(context, caller, params.id, params.userId),
        }),
    ];
}
