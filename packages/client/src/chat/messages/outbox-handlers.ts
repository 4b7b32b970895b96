import type { FileService } from "../../files";
import type { OutboxEntry } from "../../outbox";
import type { SessionContext } from "../../session";
import type { EncryptedSender } from "../e2e/sending/encrypted-sender";
import type { ChannelSync } from "../sync/channel-sync";
import type { ChatOperation, ChatOperations } from "./outbox-queue";

import { ApiError, getErrorCode } from "../../api";
import { findMemberChannel } from "../storage/channels";
import { FIRST_SEQUENCE_NUMBER } from "../sync/channel-sync";
import { listAttachmentFiles } from "./attachments";

export function registerOutboxHandlers(
    { database, outbox, realtime }: SessionContext,
    sync: ChannelSync,
    files: FileService,
    e2e: EncryptedSender,
): void {
    /** An entry leaves the outbox only when its event is stored, so the change never flickers. */
    async function applyResult(
        { kind, payload }: OutboxEntry<keyof ChatOperations>,
        request: Promise<{ sequenceNumber: number }>,
    ): Promise<void> {
        try {
            await sync.syncChannel(payload.channelId, (await request).sequenceNumber);
        } catch (error) {
            // Changing a deleted message, or deleting an unsent one, leaves nothing to retry.
            const ignoredCode = kind === "message.delete" ? "not_found" : "message_deleted";
            if (getErrorCode(error) !== ignoredCode) throw error;
        }
    }

    /** Refuses a channel that is not stored, so that plaintext is never sent by default. */
    async function isEncrypted({ payload: { channelId } }: ChatOperation): Promise<boolean> {
        await sync.syncChannel(channelId, FIRST_SEQUENCE_NUMBER);
        const channel = await findMemberChannel(database, channelId);
        if (!channel) throw new ApiError("not_found", `channelId ${channelId} is not stored`);
        return channel.e2e === 1;
    }

    outbox.registerHandler("message.send", {
        async send(entry, signal) {
            if (await isEncrypted(entry)) return applyResult(entry, e2e.sendMessage(entry, signal));
            await files.uploadFiles(listAttachmentFiles(entry.payload.attachments), signal);
            return applyResult(
                entry,
                realtime.request("message:send", { ...entry.payload, id: entry.id }),
            );
        },
    });
    outbox.registerHandler("message.edit", {
        send: async (entry) =>
            applyResult(
                entry,
                (await isEncrypted(entry))
                    ? e2e.sendEdit(entry)
                    : realtime.request("message:edit", toRequest(entry)),
            ),
    });
    outbox.registerHandler("message.delete", {
        send: (entry) => applyResult(entry, realtime.request("message:delete", toRequest(entry))),
    });
    outbox.registerHandler("message.react", {
        send: async (entry) =>
            applyResult(
                entry,
                (await isEncrypted(entry))
                    ? e2e.sendReaction(entry)
                    : realtime.request("reaction:toggle", toRequest(entry)),
            ),
    });
    outbox.registerHandler("message.pin", {
        send: (entry) => applyResult(entry, realtime.request("message:pin", toRequest(entry))),
    });
}

function toRequest<Payload>({ id, payload }: { id: string; payload: Payload }) {
    return { ...payload, operationId: id };
}
