import type { ClientErrorCode, MailSummary } from "../api";
import type { FileService } from "../files";
import type { Unsubscribe } from "../platform";
import type { SessionContext, SessionService } from "../session";
import type { MailDraft } from "./drafts";
import type { ComposeEntry, MailChange } from "./operations";

import { Mutex } from "async-mutex";
import { v4 as createUuid } from "uuid";

import { ApiError, isTransientError } from "../api";
import { cacheQueuedChange } from "./cache";
import { getQueueKey, listComposeEntries } from "./operations";
import { registerMailHandlers } from "./outbox-handlers";
import { mailKeys } from "./query-keys";

/** A later save within this time replaces the queued one, so that typing causes few requests. */
const DRAFT_UPLOAD_DELAY_MS = 2000;

declare module "../session/session-context" {
    interface Services {
        mail: MailService;
    }
}

export interface OpenedDraft {
    id: string;
    draft: MailDraft;
    /** Why the server refused its last save or send. */
    errorCode: ClientErrorCode | null;
    /** The message was waiting to be sent, and now goes out only if the member sends it again. */
    isSendWithdrawn?: boolean;
}

/** Every change is queued, and so works offline. */
export interface MailService extends SessionService {
    updateMail: (mail: MailSummary, change: MailChange) => Promise<void>;
    /** Permanently deletes a draft, or a message in Junk or Trash. */
    deleteMail: (mailId: string) => Promise<void>;
    /** Also withdraws a queued send. Rejects with `mail_already_sent` if that is too late. */
    openDraft: (mailId: string) => Promise<OpenedDraft>;
    saveDraft: (mailId: string, draft: MailDraft) => Promise<void>;
    sendMail: (mailId: string, draft: MailDraft, delayMs?: number) => Promise<void>;
}

export function createMailService(context: SessionContext, files: FileService): MailService {
    const { api, database, outbox, platform, queryClient } = context;
    const mutex = new Mutex();
    registerMailHandlers(context, files);

    /** Enqueues before it discards, so that a crash in between loses no text. */
    function replaceEntries(mailId: string, enqueue: () => Promise<string>): Promise<void> {
        return mutex.runExclusive(async () => {
            const supersededEntries = await listComposeEntries(database, mailId);
            await enqueue();
            for (const entry of supersededEntries) await outbox.discard(entry.id);
        });
    }

    function queueDraft(
        kind: ComposeEntry["kind"],
        payload: ComposeEntry["payload"],
        delayMs?: number,
    ): Promise<void> {
        const queueKey = getQueueKey(payload.mailId);
        return replaceEntries(payload.mailId, () =>
            outbox.enqueue({ delayMs, kind, payload, queueKey }),
        );
    }

    function saveDraft(mailId: string, draft: MailDraft): Promise<void> {
        return queueDraft("mail.draft", { draft, mailId }, DRAFT_UPLOAD_DELAY_MS);
    }

    async function fetchDraft(mailId: string): Promise<MailDraft> {
        const queryKey = mailKeys.draft(mailId);
        try {
            const { attachments, bcc, bodyText, cc, folder, source, subject, to } = (
                await api.getMail(mailId)
            ).data;
            if (folder !== "drafts") throw createAlreadySentError(mailId);
            const draft = { attachments, bcc, bodyText, cc, source, subject, to };
            queryClient.setQueryData(queryKey, draft);
            return draft;
        } catch (error) {
            const cachedDraft = queryClient.getQueryData<MailDraft>(queryKey);
            if (cachedDraft && isTransientError(error)) return cachedDraft;
            throw error;
        }
    }

    async function openDraft(mailId: string): Promise<OpenedDraft> {
        const entry = (await listComposeEntries(database, mailId)).at(-1);
        if (!entry) return { draft: await fetchDraft(mailId), errorCode: null, id: mailId };

        const { errorCode, payload } = entry;
        // Text written after another device sent the draft continues as a new message.
        const id = errorCode === "mail_already_sent" ? createUuid() : mailId;
        if (entry.kind === "mail.send" || id !== mailId) {
            if (!(await outbox.discard(entry.id))) throw createAlreadySentError(mailId);
            await saveDraft(id, payload.draft);
        }
        const isSendWithdrawn = entry.kind === "mail.send" && errorCode === null;
        return { draft: payload.draft, errorCode, id, isSendWithdrawn };
    }

    /** A suspended app runs no timer, so a delayed entry would wait until the next start. */
    function endDelays(isForeground: boolean): void {
        if (isForeground) return;
        database
            .updateTable("outbox")
            .set({ notBefore: 0 })
            .where("kind", "in", ["mail.draft", "mail.send"])
            .execute()
            .catch((error: unknown) =>
                platform.logger.warn("Releasing delayed mail failed", error),
            );
    }

    let unsubscribe: Unsubscribe | undefined;
    return {
        start() {
            unsubscribe = platform.lifecycle.subscribe(endDelays);
        },
        stop: () => unsubscribe?.(),
        async updateMail(summary, change) {
            cacheQueuedChange(queryClient, summary, change);
            await outbox.enqueue({
                kind: "mail.update",
                payload: { change, mailId: summary.id, summary },
                queueKey: getQueueKey(summary.id),
            });
        },
        deleteMail: (mailId) =>
            replaceEntries(mailId, () =>
                outbox.enqueue({
                    kind: "mail.delete",
                    payload: { mailId },
                    queueKey: getQueueKey(mailId),
                }),
            ),
        openDraft,
        saveDraft,
        sendMail: (mailId, draft, delayMs) => queueDraft("mail.send", { draft, mailId }, delayMs),
    };
}

function createAlreadySentError(mailId: string): ApiError {
    return new ApiError("mail_already_sent", `Message id ${mailId} is not a draft`);
}
