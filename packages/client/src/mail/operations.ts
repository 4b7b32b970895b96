import type { ClientErrorCode, MailSummary, UpdateMailBody } from "../api";
import type { Database } from "../database";
import type { OutboxEntry } from "../outbox";
import type { MailDraft } from "./drafts";

import { listOutboxEntries } from "../outbox";

const SNIPPET_LENGTH = 200;

export type MailChange = Omit<UpdateMailBody, "operationId">;

declare module "../outbox/operations" {
    interface OutboxOperations {
        /** `summary` lets the target folder list the message before the server has moved it. */
        "mail.update": { mailId: string; change: MailChange; summary: MailSummary };
        "mail.delete": { mailId: string };
        "mail.draft": { mailId: string; draft: MailDraft };
        "mail.send": { mailId: string; draft: MailDraft };
    }
}

export type ComposeEntry = OutboxEntry<"mail.draft" | "mail.send">;
export type MailEntry = ComposeEntry | OutboxEntry<"mail.delete" | "mail.update">;

export interface MailItem extends MailSummary {
    /** The message waits in the outbox to be sent. */
    isQueued?: boolean;
    /** Why the server refused to send or save it. */
    errorCode?: ClientErrorCode | null;
}

export function getQueueKey(mailId: string): string {
    return `mail:${mailId}`;
}

export async function listMailEntries(database: Database): Promise<MailEntry[]> {
    const entries = await listOutboxEntries(database);
    return entries.filter((entry): entry is MailEntry => entry.kind.startsWith("mail."));
}

export async function listComposeEntries(
    database: Database,
    mailId: string,
): Promise<ComposeEntry[]> {
    const entries = await listOutboxEntries(database, { queueKey: getQueueKey(mailId) });
    return entries.filter((entry) => entry.kind === "mail.draft" || entry.kind === "mail.send");
}

/** Returns `items` as they will be after `entries`, in any folder and newest first. */
export function applyEntries(items: MailItem[], entries: MailEntry[]): MailItem[] {
    const itemsById = new Map(items.map((item) => [item.id, item]));
    for (const entry of entries) {
        const { mailId } = entry.payload;
        if (entry.kind === "mail.delete") {
            itemsById.delete(mailId);
        } else if (entry.kind === "mail.update") {
            const { change, summary } = entry.payload;
            itemsById.set(mailId, { ...(itemsById.get(mailId) ?? summary), ...change });
        } else {
            itemsById.set(mailId, summarizeEntry(entry));
        }
    }
    return [...itemsById.values()].sort(
        (left, right) => Date.parse(right.receivedAt) - Date.parse(left.receivedAt),
    );
}

/** A refused message returns to Drafts. */
function summarizeEntry({ createdAt, errorCode, kind, payload }: ComposeEntry): MailItem {
    const { attachments, bcc, bodyText, cc, subject, to } = payload.draft;
    const isQueued = kind === "mail.send" && errorCode === null;
    return {
        id: payload.mailId,
        folder: isQueued ? "sent" : "drafts",
        read: true,
        receivedAt: createdAt,
        origin: "own",
        from: { email: "", name: "" },
        senderId: null,
        to,
        cc,
        bcc,
        subject,
        snippet: bodyText.slice(0, SNIPPET_LENGTH).replace(/\s+/g, " ").trim(),
        attachments,
        eventTime: null,
        deliveryFailure: null,
        errorCode,
        isQueued,
    };
}
