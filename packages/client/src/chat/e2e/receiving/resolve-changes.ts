import type {
    ChannelEvent,
    ChannelMessageEvent,
    ChannelReactionEvent,
    Message,
} from "../../../api";
import type { Database } from "../../../database";
import type { E2eContext } from "../e2e-context";

import { deleteEncryptedCopies } from "../../../files";
import { findMessage } from "../../storage/messages";
import { deleteContent, findContentKeys, replaceContent } from "../decrypted-messages";
import { tryProtocolOperation } from "../e2e-context";
import { decryptEmoji } from "../reaction-cipher";
import { removeContent } from "./placeholders";

type Changes = Partial<Message> | null;

/** Resolves `event` with the stored message and its changes in place of the server's message. */
export async function changeStoredMessage(
    transaction: Database,
    event: ChannelMessageEvent,
    getChanges: (storedMessage: Message) => Changes | Promise<Changes>,
): Promise<ChannelEvent | null> {
    const message = await findMessage(transaction, event.message.id);
    if (message?.channelId !== event.channelId) return null;
    const changes = await getChanges(message);
    return (
        changes && { ...event, message: { ...message, ...changes, version: event.sequenceNumber } }
    );
}

export function resolveDeletion(
    transaction: Database,
    event: ChannelMessageEvent,
): Promise<ChannelEvent | null> {
    return changeStoredMessage(transaction, event, async (message) => {
        await deleteContent(transaction, message.id);
        await deleteEncryptedCopies(transaction, message.id);
        return removeContent({ ...message, deleted: true });
    });
}

/** Removes the replaced text, which would pass as current. The keys stay for a later edit. */
export function resolveMissedEdit(
    transaction: Database,
    event: ChannelMessageEvent,
): Promise<ChannelEvent | null> {
    return changeStoredMessage(transaction, event, async (message) => {
        const keys = await findContentKeys(transaction, message.id);
        // After a restore of the server, the log repeats edits that this device has read.
        const wasRead = message.editedAt && event.createdAt && message.editedAt >= event.createdAt;
        if (!keys || wasRead) return null;
        await replaceContent(transaction, message, { ...keys, body: "" });
        return { body: null, mentionedUserIds: [], unreadableReason: "missed" };
    });
}

export function resolvePin(
    transaction: Database,
    event: ChannelMessageEvent,
): Promise<ChannelEvent | null> {
    const isPinned = event.type === "message.pinned";
    return changeStoredMessage(transaction, event, () => ({ isPinned }));
}

export async function resolveReaction(
    context: E2eContext,
    transaction: Database,
    event: ChannelReactionEvent,
): Promise<ChannelEvent | null> {
    const encryptedEmoji = event.emoji;
    if (encryptedEmoji === null) return event;
    const keys = await findContentKeys(transaction, event.messageId);
    if (!keys) return null;
    const emoji = await tryProtocolOperation(context, () =>
        decryptEmoji(keys.reactionKey, encryptedEmoji),
    );
    return emoji ? { ...event, emoji } : null;
}
