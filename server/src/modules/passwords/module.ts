import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { idParamsSchema } from "../../api/schemas.ts";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { sessionTokensSchema } from "../sessions/index.ts";
import { changePassword } from "./change.ts";
import { createPasswordDataHandler } from "./personal-data.ts";
import { deleteResetCode } from "./repository.ts";
import { acknowledgePasswordReset, issueResetCode, resetPassword } from "./reset.ts";
import {
    passwordChangeSchema,
    passwordResetSchema,
    resetCodeSchema,
    signInSchema,
} from "./schemas.ts";
import { signInWithPassword } from "./sign-in.ts";

export function createPasswordsModule(context: ServerContext): ServerModule {
    return {
        personalData: createPasswordDataHandler(context),
        routes: [
            definePublicRoute({
                operationId: "signIn",
                method: "post",
                path: "/auth/login",
                summary: "Sign in with a password",
                input: { body: signInSchema },
                output: sessionTokensSchema,
                handle: ({ body, request }) =>
                    signInWithPassword(context, body, request.ip ?? null),
            }),
            defineRoute({
                operationId: "changePassword",
                method: "put",
                path: "/me/password",
                summary: "Change the calling member's password",
                access: "member",
                input: { body: passwordChangeSchema },
                output: z.void(),
                handle: ({ body, caller }) => changePassword(context, caller, body),
            }),
            defineRoute({
                operationId: "issueResetCode",
                method: "post",
                path: "/members/:id/reset-code",
                summary: "Issue a one-time password reset code",
                access: "admin",
                input: { params: idParamsSchema },
                output: resetCodeSchema,
                handle: ({ caller, params }) => issueResetCode(context, caller, params.id),
            }),
            definePublicRoute({
                operationId: "resetPassword",
                method: "post",
                path: "/auth/reset-password",
                summary: "Set a new password with a one-time code",
                input: { body: passwordResetSchema },
                output: z.void(),
                handle: ({ body, request }) => resetPassword(context, body, request.ip ?? null),
            }),
            defineRoute({
                operationId: "acknowledgePasswordReset",
                method: "delete",
                path: "/me/password-reset-notice",
                summary: "Dismiss the password reset notice on the calling device",
                access: "member",
                input: {},
                output: z.void(),
                handle: ({ caller }) => acknowledgePasswordReset(context, caller.deviceId),
            }),
        ],
        revocationListener: {
            async beforeCommit(transaction, { reason, userId }) {
                if (reason === "deactivated") {
                    await deleteResetCode(transaction, userId);
                }
            },
        },
    };
}
