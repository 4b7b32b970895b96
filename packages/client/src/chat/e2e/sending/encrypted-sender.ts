import type { OutboxEntry } from "../../../outbox";
import type { ChannelSync } from "../../sync/channel-sync";
import type { UpdateGroup } from "../committing/update-group";
import type { E2eContext } from "../e2e-context";
import type { OutgoingContent } from "./encrypt-content";

import { ApiError, getErrorCode } from "../../../api";
import { generateSecret } from "../../../mls";
import { findMessage } from "../../storage/messages";
import { uploadAttachments } from "../attachments";
import { findContentKeys } from "../decrypted-messages";
import { encryptEmoji } from "../reaction-cipher";
import { encryptContent } from "./encrypt-content";

const MAX_ATTEMPT_COUNT = 5;

type Result = Promise<{ sequenceNumber: number }>;

/** Sends the outbox entries of an E2E channel that have content. The outbox holds their plaintext. */
export interface EncryptedSender {
    sendMessage: (entry: OutboxEntry<"message.send">, signal: AbortSignal) => Result;
    sendEdit: (entry: OutboxEntry<"message.edit">) => Result;
    sendReaction: (entry: OutboxEntry<"message.react">) => Result;
}

export function createEncryptedSender(
    context: E2eContext,
    sync: ChannelSync,
    updateGroup: UpdateGroup,
): EncryptedSender {
    const { database, realtime } = context;

    async function sendContent(
        outgoing: OutgoingContent,
        send: (ciphertext: string) => Result,
    ): Result {
        const { channelId } = outgoing.address;
        for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
            const ciphertext = await sync.runExclusive(channelId, () =>
                encryptContent(context, outgoing, { wasGroupUpdated: attemptIndex > 0 }),
            );
            try {
                if (ciphertext !== null) return await send(ciphertext);
            } catch (error) {
                if (getErrorCode(error) !== "stale_epoch") throw error;
            }
            await updateGroup(channelId);
        }
        throw new ApiError("stale_epoch", `The group of channelId ${channelId} keeps changing`);
    }

    async function getDecryptedMessage(messageId: string) {
        const message = await findMessage(database, messageId);
        const keys = await findContentKeys(database, messageId);
        if (message && keys) return { ...message, ...keys };
        const code = message?.deleted ? "message_deleted" : "not_found";
        throw new ApiError(code, `messageId ${messageId} has no content on this device`);
    }

    return {
        async sendMessage({ id, payload }, signal) {
            const { body, channelId, mentionedUserIds, parentId } = payload;
            const deliveredMessage = await findMessage(database, id);
            if (deliveredMessage) return deliveredMessage;
            const address = { channelId, id, parentId };
            const { attachments, encryptedFiles } = await uploadAttachments(
                context.files,
                id,
                payload.attachments,
                signal,
            );
            const content = { revision: 0, attachments, body, reactionKey: generateSecret() };
            return sendContent({ operationId: id, address, content }, (ciphertext) =>
                realtime.request("message:send", {
                    ...address,
                    ciphertext,
                    encryptedFiles,
                    mentionedUserIds,
                }),
            );
        },
        async sendEdit({ id: operationId, payload }) {
            const { body, channelId, mentionedUserIds, messageId } = payload;
            // The revision must follow those that the member's other devices have sent.
            await sync.syncChannel(channelId);
            const { reactionKey, revision, ...address } = await getDecryptedMessage(messageId);
            const content = { revision: revision + 1, attachments: [], body, reactionKey };
            return sendContent({ operationId, address, content }, (ciphertext) =>
                realtime.request("message:edit", {
                    operationId,
                    messageId,
                    ciphertext,
                    mentionedUserIds,
                }),
            );
        },
        async sendReaction({ id, payload: { emoji, isActive, messageId } }) {
            const { reactionKey } = await getDecryptedMessage(messageId);
            return realtime.request("reaction:toggle", {
                operationId: id,
                messageId,
                isActive,
                emoji: encryptEmoji(reactionKey, emoji),
            });
        },
    };
}
