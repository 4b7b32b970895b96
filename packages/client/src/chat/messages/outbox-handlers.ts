import type { FileService } from "../../files";
import type { OutboxEntry } from "../../outbox";
import type { SessionContext } from "../../session";
import type { ChannelSync } from "../sync/channel-sync";
import type { ChatOperations } from "./outbox-queue";

import { getErrorCode } from "../../api";
import { listAttachmentFiles } from "./attachments";

export function registerOutboxHandlers(
    { outbox, realtime }: SessionContext,
    sync: ChannelSync,
    files: FileService,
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

    outbox.registerHandler("message.send", {
        async send(entry, signal) {
            await files.uploadFiles(listAttachmentFiles(entry.payload.attachments), signal);
            await applyResult(
                entry,
                realtime.request("message:send", { ...entry.payload, id: entry.id }),
            );
        },
    });
    outbox.registerHandler("message.edit", {
        send: (entry) => applyResult(entry, realtime.request("message:edit", toRequest(entry))),
    });
    outbox.registerHandler("message.delete", {
        send: (entry) => applyResult(entry, realtime.request("message:delete", toRequest(entry))),
    });
    outbox.registerHandler("message.react", {
        send: (entry) => applyResult(entry, realtime.request("reaction:toggle", toRequest(entry))),
    });
    outbox.registerHandler("message.pin", {
        send: (entry) => applyResult(entry, realtime.request("message:pin", toRequest(entry))),
    });
}

function toRequest<Payload>({ id, payload }: { id: string; payload: Payload }) {
    return { ...payload, operationId: id };
}
