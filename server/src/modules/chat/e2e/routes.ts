import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { z } from "zod";

import { idParamsSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { deviceIdsSchema } from "../../mls/index.ts";
import { changeResultSchema } from "../events/schemas.ts";
import { claimGroupKeyPackages, getGroup, getGroupInfo } from "./group.ts";
import { groupInfoQuerySchema, groupInfoSchema, groupSchema, newCommitSchema } from "./schemas.ts";
import { submitCommit } from "./submit-commit.ts";

export function createGroupRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "getMlsGroup",
            method: "get",
            path: "/channels/:id/mls",
            summary: "Get the version of an E2E channel's group and the devices that belong in it",
            access: "member",
            input: { params: idParamsSchema },
            output: groupSchema,
            handle: ({ caller, params }) => getGroup(context, caller, params.id),
        }),
        defineRoute({
            operationId: "getMlsGroupInfo",
            method: "get",
            path: "/channels/:id/mls/group-info",
            summary: "Get the GroupInfo and the Welcome of a commit",
            access: "member",
            input: { params: idParamsSchema, query: groupInfoQuerySchema },
            output: groupInfoSchema,
            handle: ({ caller, params, query }) =>
                getGroupInfo(context, caller, { ...query, channelId: params.id }),
        }),
        defineRoute({
            operationId: "claimKeyPackages",
            method: "post",
            path: "/channels/:id/mls/key-package-claims",
            summary: "Take one key package for each of the given devices of the channel's members",
            access: "member",
            input: { params: idParamsSchema, body: deviceIdsSchema },
            output: z.object({ keyPackages: z.array(z.string()) }),
            handle: ({ body, caller, params }) =>
                claimGroupKeyPackages(context, caller, params.id, body.deviceIds),
        }),
        defineRoute({
            operationId: "submitMlsCommit",
            method: "post",
            path: "/channels/:id/mls/commits",
            summary: "Append a commit, if the group still has baseVersion",
            access: "member",
            input: { params: idParamsSchema, body: newCommitSchema },
            output: changeResultSchema,
            handle: ({ body, caller, params }) => submitCommit(context, caller, params.id, body),
        }),
    ];
}
