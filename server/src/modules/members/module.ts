import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { idParamsSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { getAccount, renameMember } from "./account.ts";
import { changeMemberRole, deactivateMember, reactivateMember } from "./administration.ts";
import { listMembers } from "./directory.ts";
import { createMemberDataHandler } from "./personal-data.ts";
import { photoAccessPolicy, setProfilePhoto } from "./photo.ts";
import {
    accountSchema,
    directoryQuerySchema,
    displayNameSchema,
    memberPageSchema,
    memberRoleSchema,
    profilePhotoSchema,
} from "./schemas.ts";

export function createMembersModule(context: ServerContext): ServerModule {
    return {
        personalData: createMemberDataHandler(context),
        fileAccessPolicy: photoAccessPolicy,
        routes: [
            defineRoute({
                operationId: "getAccount",
                method: "get",
                path: "/me",
                summary: "Get the calling member and their org",
                access: "member",
                input: {},
                output: accountSchema,
                handle: ({ caller }) => getAccount(context, caller),
            }),
            defineRoute({
                operationId: "updateProfile",
                method: "patch",
                path: "/me",
                summary: "Change the calling member's name",
                access: "member",
                input: { body: z.object({ displayName: displayNameSchema }) },
                output: accountSchema,
                async handle({ body, caller }) {
                    await renameMember(context, caller, body.displayName);
                    return getAccount(context, caller);
                },
            }),
            defineRoute({
                operationId: "setProfilePhoto",
                method: "put",
                path: "/me/photo",
                summary: "Set the calling member's photo to an uploaded file, or remove it",
                access: "member",
                input: { body: z.object({ photo: profilePhotoSchema.nullable() }) },
                output: z.void(),
                handle: ({ body, caller }) => setProfilePhoto(context, caller, body.photo),
            }),
            defineRoute({
                operationId: "listMembers",
                method: "get",
                path: "/members",
                summary: "List the org's members that changed after a directory version",
                access: "member",
                input: { query: directoryQuerySchema },
                output: memberPageSchema,
                handle: ({ caller, query }) => listMembers(context.database, caller.orgId, query),
            }),
            defineRoute({
                operationId: "changeMemberRole",
                method: "put",
                path: "/members/:id/role",
                summary: "Change a member's role",
                access: "admin",
                input: { params: idParamsSchema, body: z.object({ role: memberRoleSchema }) },
                output: z.void(),
                handle: ({ body, caller, params }) =>
                    changeMemberRole(context, caller, params.id, body.role),
            }),
            defineRoute({
                operationId: "deactivateMember",
                method: "post",
                path: "/members/:id/deactivate",
                summary: "Deactivate a member and revoke their devices",
                access: "admin",
                input: { params: idParamsSchema },
                output: z.void(),
                handle: ({ caller, params }) => deactivateMember(context, caller, params.id),
            }),
            defineRoute({
                operationId: "reactivateMember",
                method: "post",
                path: "/members/:id/reactivate",
                summary: "Let a deactivated member sign in again",
                access: "admin",
                input: { params: idParamsSchema },
                output: z.void(),
                handle: ({ caller, params }) => reactivateMember(context, caller, params.id),
            }),
        ],
    };
}
