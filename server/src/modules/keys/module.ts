import type { ServerContext } from "../../context.ts";
import type { Route } from "../../http/route.ts";
import type { ServerModule } from "../../server-module.ts";

import { defineRoute } from "../../http/route.ts";
import { defineJobHandler } from "../../jobs/job.ts";
import {
    connectOrgKey,
    disconnectOrgKey,
    replaceOrgKeyToken,
    rotateOrgKey,
    verifyOrgKey,
} from "./administration.ts";
import { maintenanceJob, rewrapJob, tokenRenewalJob } from "./jobs.ts";
import { maintainKeys, renewAllTokens } from "./maintenance.ts";
import { rewrapNextBatch } from "./rewrap.ts";
import {
    byokStatusEvent,
    orgKeyStateSchema,
    transitAccessSchema,
    transitKeySchema,
} from "./schemas.ts";
import { getOrgKeyState } from "./status.ts";

export function createKeysModule(context: ServerContext): ServerModule {
    return {
        routes: createRoutes(context),
        serverEvents: [byokStatusEvent],
        jobHandlers: [
            defineJobHandler(rewrapJob, ({ orgId }) => rewrapNextBatch(context, orgId)),
            defineJobHandler(maintenanceJob, () => maintainKeys(context)),
            defineJobHandler(tokenRenewalJob, () => renewAllTokens(context)),
        ],
    };
}

function createRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "getOrgKey",
            method: "get",
            path: "/org-key",
            summary: "Get the status of the org key",
            access: "admin",
            input: {},
            output: orgKeyStateSchema,
            handle: ({ caller }) => getOrgKeyState(context, caller.orgId),
        }),
        defineRoute({
            operationId: "verifyOrgKey",
            method: "post",
            path: "/org-key/verify",
            summary: "Check now that the org key is reachable",
            access: "admin",
            input: {},
            output: orgKeyStateSchema,
            handle: ({ caller }) => verifyOrgKey(context, caller.orgId),
        }),
        defineRoute({
            operationId: "rotateOrgKey",
            method: "post",
            path: "/org-key/rotate",
            summary: "Create a new version of the org key, and rewrap all keys under it",
            access: "admin",
            input: {},
            output: orgKeyStateSchema,
            handle: ({ caller }) => rotateOrgKey(context, caller),
        }),
        defineRoute({
            operationId: "connectOrgKey",
            method: "put",
            path: "/org-key/byok",
            summary: "Test a Transit key, and make it the org key",
            access: "admin",
            input: { body: transitKeySchema },
            output: orgKeyStateSchema,
            handle: ({ body, caller }) => connectOrgKey(context, caller, body),
        }),
        defineRoute({
            operationId: "replaceOrgKeyToken",
            method: "put",
            path: "/org-key/byok/token",
            summary: "Test and store another token or address for the same Transit key",
            access: "admin",
            input: { body: transitAccessSchema },
            output: orgKeyStateSchema,
            handle: ({ body, caller }) => replaceOrgKeyToken(context, caller, body),
        }),
        defineRoute({
            operationId: "disconnectOrgKey",
            method: "delete",
            path: "/org-key/byok",
            summary: "Return to a managed org key",
            access: "admin",
            input: {},
            output: orgKeyStateSchema,
            handle: ({ caller }) => disconnectOrgKey(context, caller),
        }),
    ];
}
