import type { ServerContext } from "../../context.ts";
import type { Route } from "../../http/route.ts";

import { z } from "zod";

import { idParamsSchema, languageSchema } from "../../api/schemas.ts";
import { defineRoute } from "../../http/route.ts";
import { searchQuerySchema } from "../search/index.ts";
import { answerInvitation } from "./itip/invitations.ts";
import {
    deleteMail,
    emptyFolder,
    setLanguage,
    setSignature,
    updateMail,
} from "./mailbox/changes.ts";
import { getMail, getMailboxState, listMail, searchMail } from "./mailbox/queries.ts";
import { saveDraft, sendMail } from "./outbound/submit.ts";
import {
    answerSchema,
    draftSchema,
    emptyFolderQuerySchema,
    mailboxSchema,
    mailChangeSchema,
    mailPageSchema,
    mailQuerySchema,
    messageSchema,
    signatureSchema,
    submissionSchema,
} from "./schemas.ts";

export function createMailRoutes(context: ServerContext): Route[] {
    return [
        defineRoute({
            operationId: "listMail",
            method: "get",
            path: "/mail",
            summary: "List one of the caller's folders, newest first",
            access: "member",
            input: { query: mailQuerySchema },
            output: mailPageSchema,
            handle: ({ caller, query }) => listMail(context, caller, query),
        }),
        defineRoute({
            operationId: "searchMail",
            method: "get",
            path: "/mail/search",
            summary: "Search all of the caller's folders",
            access: "member",
            input: { query: searchQuerySchema },
            output: mailPageSchema,
            handle: ({ caller, query }) => searchMail(context, caller, query),
        }),
        defineRoute({
            operationId: "getMail",
            method: "get",
            path: "/mail/:id",
            summary: "Read a message",
            access: "member",
            input: { params: idParamsSchema },
            output: messageSchema,
            handle: ({ caller, params }) => getMail(context, caller, params.id),
        }),
        defineRoute({
            operationId: "updateMail",
            method: "patch",
            path: "/mail/:id",
            summary: "Move a message, or mark it as read or unread",
            access: "member",
            input: { body: mailChangeSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) => updateMail(context, caller, params.id, body),
        }),
        defineRoute({
            operationId: "deleteMail",
            method: "delete",
            path: "/mail/:id",
            summary: "Permanently delete a message in Drafts, Junk or Trash",
            access: "member",
            input: { params: idParamsSchema },
            output: z.void(),
            handle: ({ caller, params }) => deleteMail(context, caller, params.id),
        }),
        defineRoute({
            operationId: "emptyMailFolder",
            method: "delete",
            path: "/mail",
            summary: "Permanently delete every message in Junk or Trash",
            access: "member",
            input: { query: emptyFolderQuerySchema },
            output: z.void(),
            handle: ({ caller, query }) => emptyFolder(context, caller, query.folder),
        }),
        defineRoute({
            operationId: "saveMailDraft",
            method: "put",
            path: "/mail/:id/draft",
            summary: "Create or replace a draft under an id that the client chose",
            access: "member",
            input: { body: draftSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) => saveDraft(context, caller, params.id, body),
        }),
        defineRoute({
            operationId: "sendMail",
            method: "post",
            path: "/mail/:id/send",
            summary: "Send a message, replacing the draft with this id if there is one",
            access: "member",
            input: { body: submissionSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) => sendMail(context, caller, params.id, body),
        }),
        defineRoute({
            operationId: "answerMailInvitation",
            method: "put",
            path: "/mail/invitations/:id/response",
            summary: "Answer an invitation that arrived by mail, and add its event to the calendar",
            access: "member",
            input: { body: answerSchema, params: idParamsSchema },
            output: z.void(),
            handle: ({ body, caller, params }) =>
                answerInvitation(context, caller, params.id, body.response),
        }),
        defineRoute({
            operationId: "getMailbox",
            method: "get",
            path: "/mailbox",
            summary: "Read the caller's unread counts and signature",
            access: "member",
            input: {},
            output: mailboxSchema,
            handle: ({ caller }) => getMailboxState(context, caller),
        }),
        defineRoute({
            operationId: "setMailSignature",
            method: "put",
            path: "/mailbox/signature",
            summary: "Set the caller's signature",
            access: "member",
            input: { body: signatureSchema },
            output: z.void(),
            handle: ({ body, caller }) => setSignature(context, caller, body.signature),
        }),
        defineRoute({
            operationId: "setMailLanguage",
            method: "put",
            path: "/mailbox/language",
            summary: "Set the language of the caller's invitations and replies to invitations",
            access: "member",
            input: { body: z.object({ language: languageSchema }) },
            output: z.void(),
            handle: ({ body, caller }) => setLanguage(context, caller, body.language),
        }),
    ];
}
