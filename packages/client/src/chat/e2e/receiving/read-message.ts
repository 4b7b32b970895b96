import type { ChannelMessageEvent, Message } from "../../../api";
import type { Database } from "../../../database";
import type { DecryptedMessage } from "../../../mls";
import type { MessageAddress, MessageContent } from "../content";
import type { E2eContext } from "../e2e-context";
import type { Group } from "../group";
import type { EventEffect } from "./event-effect";

import { decryptMessage } from "../../../mls";
import { listMentionedUserIds } from "../../body/mentions";
import { findMessage } from "../../storage/messages";
import { registerAttachments } from "../attachments";
import { decodeContent } from "../content";
import { findContentKeys, replaceContent } from "../decrypted-messages";
import { tryProtocolOperation } from "../e2e-context";
import { insertPlaceholders, removeContent } from "./placeholders";
import { changeStoredMessage, resolveMissedEdit } from "./resolve-changes";

export async function readNewMessage(
    context: E2eContext,
    group: Group,
    event: ChannelMessageEvent,
): Promise<EventEffect> {
    if (!group.state && !group.isBroken) return { group, store: () => null };
    const { ciphertext } = event.message;
    // The event holds the current state. Later events repeat its edits, pins and reactions.
    const message = { ...event.message, channelId: group.channelId, version: event.sequenceNumber };
    const result = await openCiphertext(context, group, message, ciphertext);
    const missingParents = await fetchMissingParents(context, message);
    return {
        group: { ...group, state: result?.nextState ?? group.state },
        async store(transaction) {
            if (await findMessage(transaction, message.id)) return null;
            await insertPlaceholders(transaction, missingParents);
            if (!result) {
                const reason = group.isBroken ? "missed" : "undecryptable";
                return { ...event, message: removeContent(message, reason) };
            }
            await deleteOutgoingMessage(transaction, result.ciphertext);
            const attachments = await registerAttachments(
                transaction,
                message.id,
                result.content.attachments,
            );
            await replaceContent(transaction, { ...message, attachments }, result.content);
            const fields = {
                ...getMessageFields(result.content),
                attachments,
                senderId: result.sender.userId,
            };
            return { ...event, message: { ...removeContent(message), ...fields } };
        },
    };
}

export async function readEdit(
    context: E2eContext,
    group: Group,
    event: ChannelMessageEvent,
): Promise<EventEffect> {
    const { editCiphertext, message } = event;
    const address = { ...message, channelId: group.channelId };
    const result = await openCiphertext(context, group, address, editCiphertext);
    if (!result) {
        const isMissed = group.isBroken && editCiphertext !== undefined;
        return {
            group,
            store: (transaction) => (isMissed ? resolveMissedEdit(transaction, event) : null),
        };
    }
    const { content, nextState, sender } = result;
    return {
        group: { ...group, state: nextState },
        async store(transaction) {
            await deleteOutgoingMessage(transaction, result.ciphertext);
            const keys = await findContentKeys(transaction, message.id);
            return changeStoredMessage(transaction, event, async (storedMessage) => {
                const isBySender = sender.userId === storedMessage.senderId;
                // Two devices of the sender can make the same revision. The later event wins.
                if (!keys || !isBySender || content.revision < keys.revision) return null;
                await replaceContent(transaction, storedMessage, {
                    ...content,
                    reactionKey: keys.reactionKey,
                });
                return {
                    ...getMessageFields(content),
                    editedAt: event.createdAt ?? message.editedAt,
                };
            });
        },
    };
}

/** A refused ciphertext consumes no key, so a replay that comes first cannot spoil the original. */
async function openCiphertext(
    context: E2eContext,
    { channelId, state }: Group,
    address: MessageAddress,
    ciphertext: string | undefined,
): Promise<(DecryptedMessage & { ciphertext: string; content: MessageContent }) | undefined> {
    if (!state || !ciphertext) return undefined;
    const identity = await context.device.getIdentity();
    const ownMessage = await context.database
        .selectFrom("mlsOutgoingMessages")
        .select(["plaintext", "authenticatedData"])
        .where((where) => where.and({ channelId, ciphertext }))
        .executeTakeFirst();
    return tryProtocolOperation(context, async () => {
        const message = ownMessage
            ? { ...ownMessage, sender: identity, nextState: state }
            : await decryptMessage(identity, state, ciphertext);
        return { ...message, ciphertext, content: decodeContent(address, message) };
    });
}

function getMessageFields({ body }: MessageContent): Partial<Message> {
    return {
        body,
        deleted: false,
        mentionedUserIds: listMentionedUserIds(body),
        unreadableReason: undefined,
    };
}

/** A reply is reachable only through its parent, which can be older than this device's leaf. */
async function fetchMissingParents(
    { api, database }: E2eContext,
    { parentId }: Message,
): Promise<Message[]> {
    if (parentId === null || (await findMessage(database, parentId))) return [];
    return [(await api.getMessage(parentId)).data];
}

async function deleteOutgoingMessage(transaction: Database, ciphertext: string): Promise<void> {
    await transaction
        .deleteFrom("mlsOutgoingMessages")
        .where("ciphertext", "=", ciphertext)
        .execute();
}
