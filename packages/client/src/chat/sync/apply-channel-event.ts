import type { ChannelEvent, ChannelReactionEvent, Message } from "../../api";
import type { Database } from "../../database";

import { updateReactions } from "../messages/reactions";
import { findMemberChannel, updateChannel } from "../storage/channels";
import { deleteMembers, insertMembers } from "../storage/members";
import { findMessage, upsertMessages } from "../storage/messages";
import { deleteUnreadMessage, replaceUnreadMessages } from "../storage/read-state";

interface Reader {
    userId: string;
    lastReadSequenceNumber: number;
}

/**
 * Applies those of `events` that continue the channel's cursor, and advances the cursor.
 * `resolveEvent` gives an event in plain form, or nothing if it has no effect.
 */
export async function applyChannelEvents(
    transaction: Database,
    { channelId, userId }: { channelId: string; userId: string },
    events: ChannelEvent[],
    resolveEvent: (event: ChannelEvent) => Promise<ChannelEvent | null | undefined> = (event) =>
        Promise.resolve(event),
): Promise<void> {
    const channel = await findMemberChannel(transaction, channelId);
    if (!channel) return;
    const reader = { userId, lastReadSequenceNumber: channel.lastReadSequenceNumber };
    let { lastEventKey, lastSequenceNumber } = channel;
    for (const event of events) {
        if (event.sequenceNumber !== lastSequenceNumber + 1) continue;
        const plainEvent = belongsToChannel(event, channelId) && (await resolveEvent(event));
        if (plainEvent) await applyChannelEvent(transaction, reader, plainEvent);
        lastSequenceNumber = event.sequenceNumber;
        lastEventKey = getEventKey(event);
    }
    if (lastSequenceNumber > channel.lastSequenceNumber) {
        await updateChannel(transaction, channelId, { lastEventKey, lastSequenceNumber });
    }
}

/** Tells apart two events with one sequence number, which a restore of the server gives out again. */
export function getEventKey(event: ChannelEvent): string | null {
    return event.type === "message.created" ? event.message.id : (event.createdAt ?? null);
}

/** Keeps the server from writing to an E2E channel through the log of a plain one. */
function belongsToChannel(event: ChannelEvent, channelId: string): boolean {
    return (
        event.channelId === channelId &&
        (!("message" in event) || event.message.channelId === channelId)
    );
}

async function applyChannelEvent(
    transaction: Database,
    reader: Reader,
    event: ChannelEvent,
): Promise<void> {
    switch (event.type) {
        case "message.created":
            await storeMessage(transaction, reader, event.message);
            await addReplyToParent(transaction, event.message);
            break;
        case "message.edited":
        case "message.deleted":
        case "message.pinned":
        case "message.unpinned":
            await storeMessage(transaction, reader, event.message);
            break;
        case "reaction.added":
        case "reaction.removed":
            await applyReaction(transaction, event);
            break;
        case "members.added":
            await insertMembers(transaction, event.channelId, event.userIds);
            break;
        case "members.removed":
            await deleteMembers(transaction, event.channelId, event.userIds);
            break;
        case "channel.renamed":
            await updateChannel(transaction, event.channelId, { name: event.name });
            break;
        case "devices.revoked":
        case "mls.committed":
            break;
    }
}

async function storeMessage(
    transaction: Database,
    reader: Reader,
    message: Message,
): Promise<void> {
    await upsertMessages(transaction, [message]);

    const { channelId, parentId, senderId, sequenceNumber } = message;
    const canBeUnread = parentId === null && senderId !== reader.userId;
    if (!canBeUnread || sequenceNumber <= reader.lastReadSequenceNumber) return;
    if (message.deleted) {
        await deleteUnreadMessage(transaction, channelId, sequenceNumber);
    } else {
        const isMention = message.mentionedUserIds.includes(reader.userId);
        await replaceUnreadMessages(transaction, channelId, [{ isMention, sequenceNumber }]);
    }
}

async function addReplyToParent(transaction: Database, reply: Message): Promise<void> {
    if (reply.parentId === null) return;
    await patchMessage(transaction, reply.parentId, reply, ({ replierIds }) => ({
        replyCount: reply.timelineIndex,
        replierIds: [...new Set([...replierIds, reply.senderId])].sort(),
        lastReplyAt: reply.createdAt,
    }));
}

async function applyReaction(transaction: Database, event: ChannelReactionEvent): Promise<void> {
    const isActive = event.type === "reaction.added";
    if (event.emoji === null && isActive) return;
    await patchMessage(transaction, event.messageId, event, (message) => {
        // The erasure of a member removes all their reactions, with an event that has no emoji.
        const emojis = event.emoji === null ? Object.keys(message.reactions) : [event.emoji];
        let { reactions } = message;
        for (const emoji of emojis) {
            reactions = updateReactions(reactions, event.actorId, { emoji, isActive });
        }
        return { reactions };
    });
}

/** Skips a message that is not stored, or that was fetched with this change already in it. */
async function patchMessage(
    transaction: Database,
    messageId: string,
    { channelId, sequenceNumber: version }: Pick<ChannelEvent, "channelId" | "sequenceNumber">,
    getChanges: (message: Message) => Partial<Message>,
): Promise<void> {
    const message = await findMessage(transaction, messageId);
    if (message?.channelId === channelId && message.version < version) {
        await upsertMessages(transaction, [{ ...message, ...getChanges(message), version }]);
    }
}
