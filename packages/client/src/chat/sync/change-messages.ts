import type { ChannelEvent, ChannelReactionEvent, Message } from "../../api";

import { updateReactions } from "../messages/reactions";

/** Lists the messages that `events` change without carrying them. */
export function listPatchedMessageIds(events: ChannelEvent[]): string[] {
    const messageIds = events.flatMap((event) => {
        if (event.type === "message.created") return event.message.parentId ?? [];
        return "messageId" in event ? event.messageId : [];
    });
    return [...new Set(messageIds)];
}

/**
 * Returns the final state of each message that `events` change. `storedMessages` are the stored
 * ones of `listPatchedMessageIds(events)`.
 */
export function changeMessages(storedMessages: Message[], events: ChannelEvent[]): Message[] {
    const messagesById = new Map(storedMessages.map((message) => [message.id, message]));

    /** Skips a message that is not stored, or that was fetched with this change already in it. */
    function patchMessage(
        messageId: string,
        { channelId, sequenceNumber: version }: Pick<ChannelEvent, "channelId" | "sequenceNumber">,
        getChanges: (message: Message) => Partial<Message>,
    ): void {
        const message = messagesById.get(messageId);
        if (message?.channelId === channelId && message.version < version) {
            messagesById.set(messageId, { ...message, ...getChanges(message), version });
        }
    }

    for (const event of events) {
        if ("messageId" in event) {
            patchMessage(event.messageId, event, (message) => applyReaction(message, event));
        } else if ("message" in event) {
            const { message } = event;
            const knownVersion = messagesById.get(message.id)?.version ?? 0;
            if (message.version > knownVersion) messagesById.set(message.id, message);
            if (event.type === "message.created" && message.parentId !== null) {
                patchMessage(message.parentId, message, (parent) => addReply(parent, message));
            }
        }
    }
    const unchangedMessages = new Set(storedMessages);
    return [...messagesById.values()].filter((message) => !unchangedMessages.has(message));
}

function addReply({ replierIds }: Message, reply: Message): Partial<Message> {
    return {
        replyCount: reply.timelineIndex,
        replierIds: [...new Set([...replierIds, reply.senderId])].sort(),
        lastReplyAt: reply.createdAt,
    };
}

function applyReaction(message: Message, event: ChannelReactionEvent): Partial<Message> {
    const isActive = event.type === "reaction.added";
    // The erasure of a member removes all their reactions, with an event that has no emoji.
    const emojisOfErasure = isActive ? [] : Object.keys(message.reactions);
    let { reactions } = message;
    for (const emoji of event.emoji === null ? emojisOfErasure : [event.emoji]) {
        reactions = updateReactions(reactions, event.actorId, { emoji, isActive });
    }
    return { reactions };
}
