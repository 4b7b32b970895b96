import type { ServerContext } from "../../context.ts";
import type { ServerModule } from "../../server-module.ts";

import { z } from "zod";

import { tokenSchema } from "../../api/schemas.ts";
import { defineAppLinkRoute } from "../../http/app-link.ts";
import { definePublicRoute, defineRoute } from "../../http/route.ts";
import { sessionTokensSchema } from "../sessions/index.ts";
import { acceptInvitation, previewInvitation } from "./accept.ts";
import { INVITATION_PAGE_PATH, inviteMembers } from "./invite.ts";
import { createInvitationDataHandler } from "./personal-data.ts";
import {
    acceptanceSchema,
    invitationBatchSchema,
    invitationPreviewSchema,
    invitationRequestSchema,
} from "./schemas.ts";

export function createInvitationsModule(context: ServerContext): ServerModule {
    return {
        personalData: createInvitationDataHandler(context),
        routes: [
            defineRoute({
                operationId: "inviteMembers",
                method: "post",
                path: "/invitations",
                summary: "Create invitation links for addresses in the org's domain",
                access: "admin",
                input: { body: invitationRequestSchema },
                output: invitationBatchSchema,
                handle: ({ body, caller }) => inviteMembers(context, caller, body),
            }),
            definePublicRoute({
                operationId: "previewInvitation",
                method: "post",
                path: "/invitations/preview",
                summary: "Get the org and address of an invitation",
                input: { body: z.object({ token: tokenSchema }) },
                output: invitationPreviewSchema,
                handle: ({ body }) => previewInvitation(context, body.token),
            }),
            definePublicRoute({
                operationId: "acceptInvitation",
                method: "post",
                path: "/invitations/accept",
                summary: "Set a name and password, and sign in",
                input: { body: acceptanceSchema },
                output: sessionTokensSchema,
                handle: ({ body, request }) => acceptInvitation(context, body, request.ip ?? null),
            }),
            defineAppLinkRoute(context.config, {
                operationId: "getInvitationPage",
                path: INVITATION_PAGE_PATH,
                title: {
                    en: "Join your organisation",
                    de: "Ihrer Organisation beitreten",
                    fr: "Rejoignez votre organisation",
                },
            }),
        ],
        revocationListener: {
            async beforeCommit(transaction, { userId }) {
                // Otherwise a reactivation would make a withdrawn link valid again.
                await transaction
                    .updateTable("invitations")
                    .set({ expiresAt: context.clock.now() })
                    .where("userId", "=", userId)
                    .execute();
            },
        },
    };
}
