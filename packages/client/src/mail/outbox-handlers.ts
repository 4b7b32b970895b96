import type { FileService } from "../files";
import type { SessionContext } from "../session";
import type { MailEntry } from "./operations";

import { getErrorCode } from "../api";
import { cacheAcknowledgedEntry } from "./cache";

export function registerMailHandlers(
    { api, outbox, queryClient }: SessionContext,
    files: FileService,
): void {
    async function sendRequest(entry: MailEntry, signal: AbortSignal): Promise<unknown> {
        const { id: operationId, kind, payload } = entry;
        if (kind === "mail.delete") {
            return api.deleteMail(payload.mailId).catch(ignoreDeletedMail);
        }
        if (kind === "mail.update") {
            return api
                .updateMail(payload.mailId, { ...payload.change, operationId })
                .catch(ignoreDeletedMail);
        }
        await files.uploadFiles(payload.draft.attachments, signal);
        // These requests take no signal: a discard has to learn whether the server accepted them.
        const body = { ...payload.draft, operationId };
        return kind === "mail.send"
            ? api.sendMail(payload.mailId, body)
            : api.saveMailDraft(payload.mailId, body);
    }

    async function sendEntry(entry: MailEntry, signal: AbortSignal): Promise<void> {
        await sendRequest(entry, signal);
        cacheAcknowledgedEntry(queryClient, entry);
    }

    for (const kind of ["mail.delete", "mail.draft", "mail.send", "mail.update"] as const) {
        outbox.registerHandler(kind, { send: sendEntry });
    }
}

/** Another device can delete a message while a change to it waits here. */
function ignoreDeletedMail(error: unknown): void {
    if (getErrorCode(error) !== "not_found") throw error;
}
