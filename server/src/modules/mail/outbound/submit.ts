import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { NewMail } from "../mailbox/repository.ts";
import type { Draft } from "../schemas.ts";

import { ApiError } from "../../../api/api-error.ts";
import { authorizeFiles } from "../../files/index.ts";
import { claimOperation, isOperationApplied } from "../../operations/index.ts";
import { enforceRateLimit } from "../../rate-limits/index.ts";
import { SEND_RATE_LIMIT } from "../limits.ts";
import { deliverMails } from "../mailbox/delivery.ts";
import { announceMailboxChange, openMailbox } from "../mailbox/mailbox.ts";
import { findOwnMailId } from "../mailbox/policy.ts";
import { createNotFoundError, saveMail } from "../mailbox/repository.ts";
import { composeContent, includeSource } from "./compose.ts";
import { enqueueOutgoingMail } from "./queue.ts";
import { routeMail } from "./routing.ts";

export async function saveDraft(
    context: ServerContext,
    caller: Caller,
    id: string,
    draft: Draft,
): Promise<void> {
    if (await isOperationApplied(context.database, caller, draft.operationId)) {
        return;
    }
    const mail = await prepareDraft(context, caller, id, draft);
    await context.database.transaction().execute(async (transaction) => {
        if (await claimOperation(transaction, caller, draft.operationId)) {
            await replaceDraft(transaction, caller, mail);
        }
    });
    announceMailboxChange(context, caller.userId);
}

export async function sendMail(
    context: ServerContext,
    caller: Caller,
    id: string,
    draft: Draft,
): Promise<void> {
    // A replay must succeed even if its attachments or its source are gone by now.
    if (await isOperationApplied(context.database, caller, draft.operationId)) {
        return;
    }
    await enforceRateLimit(context, SEND_RATE_LIMIT, caller.userId);
    const draftMail = await prepareDraft(context, caller, id, draft);
    const content = await includeSource(context.database, draftMail.mailbox, draftMail.content);
    const sentMail: NewMail = { ...draftMail, content, folder: "sent" };
    const { internalMails, outgoingMessage } = await routeMail(context, sentMail);
    await deliverMails(context, async (transaction) => {
        if (!(await claimOperation(transaction, caller, draft.operationId))) {
            return [];
        }
        await replaceDraft(transaction, caller, sentMail);
        await enqueueOutgoingMail(context, transaction, sentMail.mailbox, outgoingMessage);
        return internalMails;
    });
    announceMailboxChange(context, caller.userId);
}

async function prepareDraft(
    context: ServerContext,
    caller: Caller,
    id: string,
    draft: Draft,
): Promise<NewMail> {
    const mailbox = await openMailbox(context, caller);
    await authorizeFiles(context, caller, draft.attachments);
    const content = await composeContent(context.database, mailbox, draft);
    return { id, mailbox, folder: "drafts", receivedAt: context.clock.now(), content };
}

async function replaceDraft(
    transaction: Transaction,
    caller: Caller,
    mail: NewMail,
): Promise<void> {
    if (await saveMail(transaction, mail)) {
        return;
    }
    throw (await findOwnMailId(transaction, caller, [mail.id]))
        ? new ApiError("mail_already_sent", `Message id ${mail.id} is not a draft`)
        : createNotFoundError(mail.id);
}
