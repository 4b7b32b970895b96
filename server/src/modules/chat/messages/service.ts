import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { ChangeResult } from "../events/schemas.ts";
import type { MessageEdit, MessageOperation, MessagePin } from "./schemas.ts";

import { ApiError } from "../../../api/api-error.ts";
import { enqueueReindexing } from "../backlog/repository.ts";
import { assertContentAccepted } from "../e2e/content.ts";
import { MAX_PINS_PER_CHANNEL } from "../limits.ts";
import { listRecipients, notifyRecipients } from "../notifications.ts";
import { changeMessage } from "./change-message.ts";
import { eraseContent } from "./erase-content.ts";
import { assertNotDeleted, authorizeContentChange } from "./policy.ts";
import { countPins } from "./repository.ts";

export async function editMessage(
    context: ServerContext,
    caller: Caller,
    edit: MessageEdit,
): Promise<ChangeResult> {
    let addedMentionIds: string[] = [];
    const result = await changeMessage(context, caller, edit, async (change) => {
        const { cipher, message, saveChange, transaction } = change;
        authorizeContentChange(caller, message);
        assertNotDeleted(message);
        const { body, ciphertext } = edit;
        await assertContentAccepted(transaction, message.channelId, ciphertext);
        const mlsMessage = ciphertext ? Buffer.from(ciphertext, "base64") : undefined;
        await saveChange(
            { type: "message.edited", mlsMessage },
            {
                editedAt: context.clock.now(),
                encryptedBody: body === undefined ? null : cipher.encryptText(message.id, body),
                mentionedUserIds: edit.mentionedUserIds,
            },
        );
        await enqueueReindexing(transaction, caller.orgId, [message.id]);
        addedMentionIds = edit.mentionedUserIds.filter(
            (id) => !message.mentionedUserIds.includes(id),
        );
    });

    if (addedMentionIds.length > 0) {
        const recipients = await listRecipients(context.database, [edit.messageId]);
        const newRecipients = recipients.filter(({ userId }) => addedMentionIds.includes(userId));
        notifyRecipients(context, newRecipients);
    }
    return result;
}

export function deleteMessage(
    context: ServerContext,
    caller: Caller,
    operation: MessageOperation,
): Promise<ChangeResult> {
    return changeMessage(context, caller, operation, async (change) => {
        const { message, saveChange, transaction } = change;
        authorizeContentChange(caller, message);
        if (message.deleted) {
            return;
        }
        await saveChange({ type: "message.deleted" });
        await eraseContent(transaction, caller.orgId, [message.id]);
    });
}

export function pinMessage(
    context: ServerContext,
    caller: Caller,
    pin: MessagePin,
): Promise<ChangeResult> {
    const { isPinned } = pin;
    return changeMessage(context, caller, pin, async ({ message, saveChange, transaction }) => {
        if (message.isPinned === isPinned) {
            return;
        }
        assertNotDeleted(message);
        if (isPinned && (await countPins(transaction, message.channelId)) >= MAX_PINS_PER_CHANNEL) {
            throw new ApiError(
                "too_many_pins",
                `channelId ${message.channelId} has ${MAX_PINS_PER_CHANNEL} pins`,
            );
        }
        await saveChange({ type: isPinned ? "message.pinned" : "message.unpinned" }, { isPinned });
    });
}
