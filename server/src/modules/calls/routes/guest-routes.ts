import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { defineAppLinkRoute } from "../../../http/app-link.ts";
import { definePublicRoute } from "../../../http/route.ts";
import { enforceRateLimit } from "../../rate-limits/index.ts";
import { GUEST_JOIN_LIMIT } from "../limits.ts";
import { CALL_LINK_PATH } from "../links.ts";
import { previewCallLink } from "../lists/calls.ts";
import { joinAsGuest } from "../participants/join.ts";
import {
    admissionSchema,
    callPreviewSchema,
    guestJoinSchema,
    linkTokenSchema,
} from "../schemas.ts";

export function createGuestRoutes(context: ServerContext): Route[] {
    return [
        defineAppLinkRoute(context.config, {
            operationId: "getCallPage",
            path: CALL_LINK_PATH,
            title: {
                en: "You’re invited to a call",
                de: "Sie sind zu einem Anruf eingeladen",
                fr: "Vous êtes invité à un appel",
            },
        }),
        definePublicRoute({
            operationId: "previewCallLink",
            method: "post",
            path: "/call-links/preview",
            summary: "Get the call that an invite link opens",
            input: { body: linkTokenSchema },
            output: callPreviewSchema,
            handle: ({ body }) => previewCallLink(context, body.token),
        }),
        definePublicRoute({
            operationId: "joinCallAsGuest",
            method: "post",
            path: "/call-links/join",
            summary: "Exchange an invite link and a name for a room token",
            input: { body: guestJoinSchema },
            output: admissionSchema.meta({ id: "CallAdmission" }),
            async handle({ body, request }) {
                await enforceRateLimit(
                    context,
                    GUEST_JOIN_LIMIT,
                    `${body.token}:${request.ip ?? ""}`,
                );
                return joinAsGuest(context, request.ip ?? null, body);
            },
        }),
    ];
}
