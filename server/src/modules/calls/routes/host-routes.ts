import type { ServerContext } from "../../../context.ts";
import type { Route } from "../../../http/route.ts";

import { z } from "zod";

import { idParamsSchema, idSchema } from "../../../api/schemas.ts";
import { defineRoute } from "../../../http/route.ts";
import { changeCallAsHost, updateCall } from "../change-call.ts";
import { issueCallLink } from "../links.ts";
import {
    answerWaitingGuest,
    muteParticipant,
    removeParticipant,
} from "../participants/moderation.ts";
import { revokeTimedOutGuests } from "../participants/slots.ts";
import { callLinkSchema } from "../schemas.ts";

const participantParamsSchema = idParamsSchema.extend({ participantId: idSchema });

export function createHostRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "updateCall",
            method: "patch",
            path: "/calls/:id",
            summary: "Set whether guests wait for admission",
            access: "member",
            input: { params: idParamsSchema, body: z.object({ isAdmissionRequired: z.boolean() }) },
            output: z.void(),
            async handle({ body, caller, params }) {
                await changeCallAsHost(context, caller, params.id, (change) =>
                    updateCall(change, body),
                );
            },
        }),
        defineRoute({
            operationId: "replaceCallLink",
            method: "post",
            path: "/calls/:id/link",
            summary: "Revoke a call's invite link and get a new one",
            access: "member",
            input: { params: idParamsSchema },
            output: callLinkSchema,
            async handle({ caller, params }) {
                const url = await changeCallAsHost(context, caller, params.id, async (change) => {
                    await revokeTimedOutGuests(change);
                    return issueCallLink(context, change.transaction, change.call);
                });
                return { url };
            },
        }),
        defineRoute({
            operationId: "muteCallParticipant",
            method: "post",
            path: "/calls/:id/participants/:participantId/mute",
            summary: "Turn a participant's microphone off",
            access: "member",
            input: { params: participantParamsSchema },
            output: z.void(),
            handle: ({ caller, params }) => muteParticipant(context, caller, params),
        }),
        defineRoute({
            operationId: "removeCallParticipant",
            method: "delete",
            path: "/calls/:id/participants/:participantId",
            summary: "Remove a participant until the call ends",
            access: "member",
            input: { params: participantParamsSchema },
            output: z.void(),
            handle: ({ caller, params }) => removeParticipant(context, caller, params),
        }),
        defineRoute({
            operationId: "answerWaitingGuest",
            method: "post",
            path: "/calls/:id/participants/:participantId/admission",
            summary: "Admit or refuse a waiting guest",
            access: "member",
            input: { params: participantParamsSchema, body: z.object({ isAdmitted: z.boolean() }) },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                answerWaitingGuest(context, caller, params, body.isAdmitted),
        }),
    ];
}
