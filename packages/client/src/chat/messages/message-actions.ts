import type { FileInfo, MessageAttachment } from "../../api";
import type { FileService } from "../../files";
import type { SessionContext } from "../../session";
import type { Drafts } from "../drafts/drafts";
import type { Timeline } from "../timeline";

import { listMentionedUserIds } from "../body/mentions";
import { writeDraft } from "../storage/drafts";
import { createAttachment } from "./attachments";
import { getChannelQueueKey } from "./outbox-queue";

/** In Unicode code points. A test compares it with openapi.json, from which orval omits it. */
export const MAX_MESSAGE_LENGTH = 16_000;

interface MessageKey {
    id: string;
    channelId: string;
}

/** Each action resolves when it is in the outbox, so all of them work offline. */
export interface MessageActions {
    /** Also clears the timeline's draft. Resolves the message's id. */
    sendMessage: (
        message: Timeline & { attachments?: MessageAttachment[]; body: string },
    ) => Promise<string>;
    /** Prepares an imported or stored file for `sendMessage`. */
    createAttachment: (file: FileInfo) => Promise<MessageAttachment>;
    editMessage: (message: MessageKey, body: string) => Promise<void>;
    deleteMessage: (message: MessageKey) => Promise<void>;
    setReaction: (message: MessageKey, emoji: string, isActive: boolean) => Promise<void>;
    setPinned: (message: MessageKey, isPinned: boolean) => Promise<void>;
    retryOperation: (operationId: string) => Promise<void>;
    discardOperation: (operationId: string) => Promise<void>;
}

export function createMessageActions(
    { database, outbox, platform }: SessionContext,
    drafts: Drafts,
    files: FileService,
): MessageActions {
    return {
        createAttachment: (file) => createAttachment(platform, files, file),
        sendMessage({ attachments = [], body, channelId, parentId = null }) {
            const timeline = { channelId, parentId };
            const payload = { ...timeline, ...createContent(body), attachments };
            const queueKey = getChannelQueueKey(channelId);
            drafts.cancelSave(timeline);
            return database.transaction().execute(async (transaction) => {
                await writeDraft(transaction, timeline, "");
                return outbox.enqueue({ kind: "message.send", queueKey, payload }, transaction);
            });
        },
        async editMessage(message, body) {
            await outbox.enqueue({
                kind: "message.edit",
                ...createChange(message, createContent(body)),
            });
        },
        async deleteMessage(message) {
            await outbox.discard(message.id);
            // The server has a discarded message too, if only its acknowledgement was lost.
            await outbox.enqueue({ kind: "message.delete", ...createChange(message, {}) });
        },
        async setReaction(message, emoji, isActive) {
            await outbox.enqueue({
                kind: "message.react",
                ...createChange(message, { emoji, isActive }),
            });
        },
        async setPinned(message, isPinned) {
            await outbox.enqueue({ kind: "message.pin", ...createChange(message, { isPinned }) });
        },
        retryOperation: (operationId) => outbox.retry(operationId),
        async discardOperation(operationId) {
            await outbox.discard(operationId);
        },
    };
}

export function createContent(body: string): { body: string; mentionedUserIds: string[] } {
    return { body: body.trim(), mentionedUserIds: listMentionedUserIds(body) };
}

/** The dependency holds the change back while the message itself is unsent. */
function createChange<Fields>({ channelId, id }: MessageKey, fields: Fields) {
    return {
        queueKey: getChannelQueueKey(channelId),
        dependsOnId: id,
        payload: { ...fields, channelId, messageId: id },
    };
}
