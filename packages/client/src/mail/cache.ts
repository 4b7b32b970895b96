import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Mailbox, MailMessage, MailPage, MailSummary } from "../api";
import type { MailChange, MailEntry } from "./operations";

import { MailFolder } from "../api";
import { applyEntries } from "./operations";
import { mailKeys } from "./query-keys";

/** Keeps the lists from showing the old state between the acknowledgement and the refetch. */
export function cacheAcknowledgedEntry(queryClient: QueryClient, entry: MailEntry): void {
    for (const folder of Object.values(MailFolder)) {
        queryClient.setQueryData<InfiniteData<MailPage>>(mailKeys.folder(folder), (data) => {
            if (!data) return data;
            const items = applyEntries(
                data.pages.flatMap((page) => page.items),
                [entry],
            )
                .filter((item) => item.folder === folder)
                .map((item) => (item.isQueued ? { ...item, isQueued: false } : item));
            const pages = data.pages.map((page, index) => ({
                ...page,
                items: index === 0 ? items : [],
            }));
            return { ...data, pages };
        });
    }
    const { mailId } = entry.payload;
    if (entry.kind === "mail.draft") {
        queryClient.setQueryData(mailKeys.draft(mailId), entry.payload.draft);
    } else if (entry.kind !== "mail.update") {
        queryClient.removeQueries({ queryKey: mailKeys.draft(mailId) });
        queryClient.removeQueries({ queryKey: mailKeys.message(mailId) });
    }
    void queryClient.invalidateQueries({ queryKey: mailKeys.all });
}

/** Updates the unread counts and the opened message at once, which matters while offline. */
export function cacheQueuedChange(
    queryClient: QueryClient,
    previous: MailSummary,
    change: MailChange,
): void {
    const next = { ...previous, ...change };
    queryClient.setQueryData<MailMessage>(
        mailKeys.message(previous.id),
        (mail) => mail && { ...mail, ...change },
    );
    queryClient.setQueryData<Mailbox>(
        mailKeys.mailbox,
        (mailbox) =>
            mailbox && {
                ...mailbox,
                unreadCounts: mailbox.unreadCounts.map(({ count, folder }) => ({
                    count: Math.max(
                        count - countUnread(previous, folder) + countUnread(next, folder),
                        0,
                    ),
                    folder,
                })),
            },
    );
}

function countUnread(mail: MailSummary, folder: MailFolder): number {
    return mail.folder === folder && !mail.read ? 1 : 0;
}
