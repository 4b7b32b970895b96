import type { ClientErrorCode, Message } from "../../api";
import type { OutboxEntry } from "../../outbox";
import type { ChatOperation } from "./outbox-queue";

import { ACTION_BY_KIND } from "./outbox-queue";
import { updateReactions } from "./reactions";

/** A stored message, or an unsent one, whose `sequenceNumber` is null. */
export interface LocalMessage extends Omit<
    Message,
    "sequenceNumber" | "timelineIndex" | "version"
> {
    sequenceNumber: number | null;
}

/** A message as the screens show it, with the member's queued changes applied. */
export interface ChatMessage extends Omit<LocalMessage, "reactions"> {
    isOwn: boolean;
    mentionsMe: boolean;
    reactions: { emoji: string; userIds: string[]; count: number; isOwn: boolean }[];
    sendState: "failed" | "queued" | "sent";
    failure: {
        operationId: string;
        action: (typeof ACTION_BY_KIND)[ChatOperation["kind"]];
        code: ClientErrorCode;
    } | null;
}

export function createUnsentMessage(
    { createdAt, id, payload }: Pick<OutboxEntry<"message.send">, "createdAt" | "id" | "payload">,
    userId: string,
): LocalMessage {
    return {
        ...payload,
        id,
        createdAt,
        senderId: userId,
        sequenceNumber: null,
        deleted: false,
        editedAt: null,
        isPinned: false,
        lastReplyAt: null,
        reactions: {},
        replierIds: [],
        replyCount: 0,
    };
}

/** `channelOperations` is the channel's outbox queue. Stored messages hold only server state. */
export function presentMessage(
    localMessage: LocalMessage,
    channelOperations: ChatOperation[],
    userId: string,
): ChatMessage {
    const operations = channelOperations.filter(
        (operation) => getMessageId(operation) === localMessage.id,
    );
    // A refused edit stays visible, so that its text is not lost.
    const message = operations
        .filter((operation) => operation.errorCode === null || isEdit(operation))
        .reduce((current, operation) => applyOperation(current, operation, userId), localMessage);
    const [failure = null] = operations.flatMap(({ errorCode, id, kind }) =>
        errorCode === null
            ? []
            : { operationId: id, action: ACTION_BY_KIND[kind], code: errorCode },
    );
    const deliveryState =
        message.sequenceNumber === null || operations.some(isEdit) ? "queued" : "sent";
    return {
        ...message,
        isOwn: message.senderId === userId,
        mentionsMe: message.mentionedUserIds.includes(userId),
        reactions: Object.entries(message.reactions).map(([emoji, userIds]) => ({
            emoji,
            userIds,
            count: userIds.length,
            isOwn: userIds.includes(userId),
        })),
        sendState: failure ? "failed" : deliveryState,
        failure,
    };
}

function getMessageId(operation: ChatOperation): string {
    return operation.kind === "message.send" ? operation.id : operation.payload.messageId;
}

function isEdit(operation: ChatOperation): boolean {
    return operation.kind === "message.edit";
}

function applyOperation(
    message: LocalMessage,
    operation: ChatOperation,
    userId: string,
): LocalMessage {
    if (message.deleted) return message;
    switch (operation.kind) {
        case "message.send":
            return message;
        case "message.edit": {
            const { body, mentionedUserIds } = operation.payload;
            return { ...message, body, mentionedUserIds, editedAt: operation.createdAt };
        }
        case "message.delete":
            return {
                ...message,
                deleted: true,
                body: null,
                attachments: [],
                isPinned: false,
                mentionedUserIds: [],
                reactions: {},
            };
        case "message.react":
            return {
                ...message,
                reactions: updateReactions(message.reactions, userId, operation.payload),
            };
        case "message.pin":
            return { ...message, isPinned: operation.payload.isPinned };
    }
}
