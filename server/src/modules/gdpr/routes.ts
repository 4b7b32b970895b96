import type { ServerContext } from "../../context.ts";
import type { Route } from "../../http/route.ts";

import { z } from "zod";

import { idParamsSchema, idSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { eraseMember, getErasureState } from "./erasure.ts";
import { getExportState, startExport } from "./exports.ts";
import { countExpiredRecords, getRetentionPolicy, setRetentionPolicy } from "./retention.ts";
import {
    erasureStateSchema,
    expiredCountsSchema,
    exportStateSchema,
    retentionPolicySchema,
    retentionStateSchema,
} from "./schemas.ts";

export function createGdprRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "getExport",
            method: "get",
            path: "/me/export",
            summary: "Get the state of the caller's latest export",
            access: "member",
            input: {},
            output: exportStateSchema,
            handle: ({ caller }) => getExportState(context, caller),
        }),
        defineRoute({
            operationId: "startExport",
            method: "post",
            path: "/me/export",
            summary: "Start building an archive of the caller's data",
            access: "member",
            input: {},
            output: exportStateSchema,
            handle: ({ caller }) => startExport(context, caller),
        }),
        defineRoute({
            operationId: "eraseMember",
            method: "post",
            path: "/members/:id/erasure",
            summary: "Erase a deactivated member, and transfer their shared work to an heir",
            access: "admin",
            input: { params: idParamsSchema, body: z.object({ heirId: idSchema }) },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                eraseMember(context, caller, params.id, body.heirId),
        }),
        defineRoute({
            operationId: "getErasure",
            method: "get",
            path: "/members/:id/erasure",
            summary: "Get the state of a member's erasure",
            access: "admin",
            input: { params: idParamsSchema },
            output: erasureStateSchema,
            handle: ({ caller, params }) =>
                getErasureState(context, { orgId: caller.orgId, userId: params.id }),
        }),
        defineRoute({
            operationId: "getRetentionPolicy",
            method: "get",
            path: "/org/retention",
            summary: "Get the org's retention periods, which devices also apply",
            access: "member",
            input: {},
            output: retentionStateSchema,
            handle: async ({ caller }) => ({
                serverTime: context.clock.now().toISOString(),
                ...(await getRetentionPolicy(context.database, caller.orgId)),
            }),
        }),
        defineRoute({
            operationId: "previewRetentionPolicy",
            method: "post",
            path: "/org/retention/preview",
            summary: "Count the records that the given periods would delete now",
            access: "admin",
            input: { body: retentionPolicySchema },
            output: expiredCountsSchema,
            handle: ({ body, caller }) => countExpiredRecords(context, caller.orgId, body),
        }),
        defineRoute({
            operationId: "setRetentionPolicy",
            method: "put",
            path: "/org/retention",
            summary: "Set the org's retention periods, and start deleting expired records",
            access: "admin",
            input: { body: retentionPolicySchema },
            output: z.void(),
            handle: ({ body, caller }) => setRetentionPolicy(context, caller, body),
        }),
    ];
}
