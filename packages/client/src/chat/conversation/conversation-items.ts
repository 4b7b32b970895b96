import type { SessionContext } from "../../session";
import type { EncryptionNotice } from "../e2e/notices";
import type { ChatMessage } from "../messages/chat-message";
import type { IndexRange } from "../storage/messages";
import type { Timeline } from "../timeline";

import { presentMessage } from "../messages/chat-message";
import { listChannelOperations } from "../messages/outbox-queue";
import { findMessage, listMessages } from "../storage/messages";
import { listUnsentMessages } from "./unsent-messages";

const GROUP_INTERVAL_MS = 10 * 60_000;

export interface ConversationItem {
    message: ChatMessage;
    startsDay: boolean;
    /** The first message that was unread when the conversation was opened. */
    startsUnread: boolean;
    /** Whether the row shows its sender. */
    startsGroup: boolean;
    /** What changed in an E2E channel since the previous message. */
    notices?: EncryptionNotice[];
}

/** Reads the messages in `range`. A range without an end also has the unsent ones, last. */
export async function readTimeline(
    context: SessionContext,
    timeline: Timeline,
    range: IndexRange,
): Promise<{ messages: ChatMessage[]; parent: ChatMessage | null }> {
    const { database, userId } = context;
    // The outbox is read first: a send that is acknowledged meanwhile is then in both results.
    const operations = await listChannelOperations(database, timeline.channelId);
    const storedMessages = await listMessages(database, timeline, range);
    const parent = timeline.parentId ? await findMessage(database, timeline.parentId) : undefined;

    const storedIds = new Set(storedMessages.map((message) => message.id));
    const unsentMessages = (
        range.lastIndex === null ? await listUnsentMessages(context, timeline, operations) : []
    ).filter((message) => !storedIds.has(message.id));
    return {
        messages: [...storedMessages, ...unsentMessages].map((message) =>
            presentMessage(message, operations, userId),
        ),
        parent: parent ? presentMessage(parent, operations, userId) : null,
    };
}

export function createConversationItems(
    messages: ChatMessage[],
    firstUnreadSequenceNumber: number | undefined,
): ConversationItem[] {
    return messages.map((message, index) => {
        const previous = messages[index - 1];
        const date = new Date(message.createdAt);
        const startsDay = !previous || !isSameDay(date, new Date(previous.createdAt));
        const startsUnread = message.sequenceNumber === firstUnreadSequenceNumber;
        const continuesGroup =
            previous?.senderId === message.senderId &&
            date.getTime() - Date.parse(previous.createdAt) < GROUP_INTERVAL_MS;
        return {
            message,
            startsDay,
            startsUnread,
            startsGroup: startsDay || startsUnread || !continuesGroup,
        };
    });
}

/** It runs for every loaded message on each change, where dayjs would dominate the cost. */
function isSameDay(left: Date, right: Date): boolean {
    return (
        left.getDate() === right.getDate() &&
        left.getMonth() === right.getMonth() &&
        left.getFullYear() === right.getFullYear()
    );
}
