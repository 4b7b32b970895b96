import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { z } from "zod";

import { pageQuerySchema } from "../../../api/pagination.ts";
import { idParamsSchema, idSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { createCall } from "../create-call.ts";
import { getCallLink } from "../links.ts";
import { getCall, listLiveCalls } from "../lists/calls.ts";
import { listRecentCalls, listUpcomingCalls } from "../lists/schedule.ts";
import { authorizeCallAccess } from "../policy.ts";
import { declineCall } from "../ringing.ts";
import {
    callLinkSchema,
    callPageSchema,
    callSchema,
    recentCallPageSchema,
    upcomingCallPageSchema,
} from "../schemas.ts";

export function createMemberRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "createCall",
            method: "post",
            path: "/calls",
            summary: "Create an ad-hoc call, or get the current call of a channel",
            access: "member",
            input: { body: z.object({ channelId: idSchema.optional() }) },
            output: callSchema,
            handle: async ({ body, caller }) =>
                getCall(context, caller, await createCall(context, caller, body.channelId)),
        }),
        defineRoute({
            operationId: "listLiveCalls",
            method: "get",
            path: "/calls/live",
            summary: "List the ongoing calls that the caller can join",
            access: "member",
            input: { query: pageQuerySchema },
            output: callPageSchema,
            handle: ({ caller, query }) => listLiveCalls(context, caller, query),
        }),
        defineRoute({
            operationId: "listUpcomingCalls",
            method: "get",
            path: "/calls/upcoming",
            summary: "List the calls of the caller's meetings in the next seven days",
            access: "member",
            input: { query: pageQuerySchema },
            output: upcomingCallPageSchema,
            handle: ({ caller, query }) => listUpcomingCalls(context, caller, query),
        }),
        defineRoute({
            operationId: "listRecentCalls",
            method: "get",
            path: "/calls/recent",
            summary: "List the calls that the caller joined or missed, newest first",
            access: "member",
            input: { query: pageQuerySchema.extend({ channelId: idSchema.optional() }) },
            output: recentCallPageSchema,
            handle: ({ caller, query }) => listRecentCalls(context, caller, query),
        }),
        defineRoute({
            operationId: "getCall",
            method: "get",
            path: "/calls/:id",
            summary: "Get a call",
            access: "member",
            input: { params: idParamsSchema },
            output: callSchema,
            handle: ({ caller, params }) => getCall(context, caller, params.id),
        }),
        defineRoute({
            operationId: "getCallLink",
            method: "get",
            path: "/calls/:id/link",
            summary: "Get a call's invite link",
            access: "member",
            input: { params: idParamsSchema },
            output: callLinkSchema,
            async handle({ caller, params }) {
                await authorizeCallAccess(context.database, caller, params.id);
                return { url: await getCallLink(context, params.id) };
            },
        }),
        defineRoute({
            operationId: "declineCall",
            method: "post",
            path: "/calls/:id/decline",
            summary: "Decline a DM call that rings the caller",
            access: "member",
            input: { params: idParamsSchema },
            output: z.void(),
            handle: ({ caller, params }) => declineCall(context, caller, params.id),
        }),
    ];
}
