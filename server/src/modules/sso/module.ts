import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { emailSchema, idParamsSchema } from "../../api/schemas.ts";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { sessionTokensSchema } from "../sessions/index.ts";
import {
    completeSsoTest,
    getSsoState,
    startSsoTest,
    unlinkMember,
    updateSso,
} from "./administration.ts";
import { createSsoDataHandler } from "./personal-data.ts";
import {
    authorizationRequestSchema,
    authorizationResultSchema,
    providerSettingsSchema,
    ssoOptionsSchema,
    ssoSignInSchema,
    ssoStateSchema,
} from "./schemas.ts";
import { completeSsoSignIn, startSsoSignIn } from "./sign-in.ts";

export function createSsoModule(context: ServerContext): ServerModule {
    return {
        personalData: createSsoDataHandler(context),
        routes: [
            definePublicRoute({
                operationId: "startSsoSignIn",
                method: "post",
                path: "/auth/sso/start",
                summary: "Get the authorization request for the org's identity provider",
                input: { body: z.object({ email: emailSchema }) },
                output: authorizationRequestSchema,
                handle: ({ body, request }) =>
                    startSsoSignIn(context, body.email, request.ip ?? null),
            }),
            definePublicRoute({
                operationId: "completeSsoSignIn",
                method: "post",
                path: "/auth/sso/callback",
                summary: "Sign in with the identity provider's authorization code",
                input: { body: ssoSignInSchema },
                output: sessionTokensSchema,
                handle: ({ body, request }) => completeSsoSignIn(context, body, request.ip ?? null),
            }),
            defineRoute({
                operationId: "getSso",
                method: "get",
                path: "/sso",
                summary: "Get the org's SSO status",
                access: "admin",
                input: {},
                output: ssoStateSchema,
                handle: ({ caller }) => getSsoState(context, caller.orgId),
            }),
            defineRoute({
                operationId: "updateSso",
                method: "patch",
                path: "/sso",
                summary: "Switch SSO or member creation on or off",
                access: "admin",
                input: { body: ssoOptionsSchema },
                output: ssoStateSchema,
                handle: ({ body, caller }) => updateSso(context, caller, body),
            }),
            defineRoute({
                operationId: "startSsoTest",
                method: "post",
                path: "/sso/test",
                summary: "Get the authorization request for a test sign-in with new settings",
                access: "admin",
                input: { body: providerSettingsSchema },
                output: authorizationRequestSchema,
                handle: ({ body, caller }) => startSsoTest(context, caller, body),
            }),
            defineRoute({
                operationId: "completeSsoTest",
                method: "post",
                path: "/sso/test/callback",
                summary: "Complete a test sign-in, and store its settings",
                access: "admin",
                input: { body: authorizationResultSchema },
                output: ssoStateSchema,
                handle: ({ body, caller }) => completeSsoTest(context, caller, body),
            }),
            defineRoute({
                operationId: "unlinkSsoIdentity",
                method: "delete",
                path: "/members/:id/sso-identity",
                summary: "Remove a member's link to their account at the identity provider",
                access: "admin",
                input: { params: idParamsSchema },
                output: z.void(),
                handle: ({ caller, params }) => unlinkMember(context, caller, params.id),
            }),
        ],
    };
}
