import type { SessionContext } from "../../session";
import type { LocalMessage } from "../messages/chat-message";
import type { ChatOperation } from "../messages/outbox-queue";
import type { Timeline } from "../timeline";

import { createUnsentMessage } from "../messages/chat-message";
import { hasText } from "../messages/outbox-queue";
import { findMessage } from "../storage/messages";
import { getTimelineId } from "../timeline";

/**
 * Lists the unsent messages of `timeline`. A removal or a restore can erase the target of a reply
 * or an edit. The channel's own timeline then shows the refused text, which no other screen can.
 */
export async function listUnsentMessages(
    { database, userId }: SessionContext,
    timeline: Timeline,
    channelOperations: ChatOperation[],
): Promise<LocalMessage[]> {
    const { channelId } = timeline;
    const operationIds = new Set(channelOperations.map(({ id }) => id));

    async function isOrphaned({ errorCode }: ChatOperation, targetId: string | null) {
        if (timeline.parentId || errorCode === null || targetId === null) return false;
        return !operationIds.has(targetId) && !(await findMessage(database, targetId));
    }

    const messagesById = new Map<string, LocalMessage>();
    for (const operation of channelOperations.filter(hasText)) {
        if (operation.kind === "message.send") {
            const isInTimeline = getTimelineId(operation.payload) === getTimelineId(timeline);
            if (isInTimeline || (await isOrphaned(operation, operation.payload.parentId))) {
                messagesById.set(operation.id, createUnsentMessage(operation, userId));
            }
        } else if (await isOrphaned(operation, operation.payload.messageId)) {
            const { body, mentionedUserIds, messageId: id } = operation.payload;
            const payload = { attachments: [], body, channelId, mentionedUserIds, parentId: null };
            messagesById.set(id, createUnsentMessage({ ...operation, id, payload }, userId));
        }
    }
    return [...messagesById.values()];
}
