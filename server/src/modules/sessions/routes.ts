import type { ServerContext } from "../../context.ts";
import type { Route } from "../../http/route.ts";

import { z } from "zod";

import { tokenSchema } from "../../api/schemas.ts";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { revokeDevice } from "../devices/index.ts";
import { refreshSession } from "./refresh.ts";
import { sessionTokensSchema } from "./schemas.ts";

export function createSessionRoutes(context: ServerContext): Route[] {
    return [
        definePublicRoute({
            operationId: "refreshSession",
            method: "post",
            path: "/auth/refresh",
            summary: "Exchange a refresh token for a new token pair",
            input: { body: z.object({ refreshToken: tokenSchema }) },
            output: sessionTokensSchema,
            handle: ({ body }) => refreshSession(context, body.refreshToken),
        }),
        defineRoute({
            operationId: "signOut",
            method: "post",
            path: "/auth/logout",
            summary: "Sign out and revoke the calling device",
            access: "member",
            input: {},
            output: z.void(),
            handle: ({ caller }) => revokeDevice(context, caller, caller.deviceId),
        }),
    ];
}
