import type { InfiniteData } from "@tanstack/react-query";

import type { MailMessage, MailPage, MailSummary } from "../api";
import type { SessionContext } from "../session";

import { MailFolder } from "../api";
import { deleteCachedFiles } from "../files";
import { findCutoff } from "../retention";
import { mailKeys } from "./query-keys";

/** Removes expired mail from the cached folders and messages, and deletes its cached files. */
export async function deleteExpiredMail({ platform, queryClient }: SessionContext): Promise<void> {
    const mailCutoff = findCutoff(queryClient, "mailDays");
    const trashCutoff = findCutoff(queryClient, "trashDays");

    /** A message that was in the trash at `fetchedAt` has been there for at least that long. */
    function isExpired(mail: MailSummary, fetchedAt: number): boolean {
        return (
            (mailCutoff !== null && mail.receivedAt < mailCutoff) ||
            (trashCutoff !== null && mail.folder === "trash" && fetchedAt < Date.parse(trashCutoff))
        );
    }

    for (const queryKey of Object.values(MailFolder).map(mailKeys.folder)) {
        const { data, dataUpdatedAt: updatedAt = 0 } =
            queryClient.getQueryState<InfiniteData<MailPage>>(queryKey) ?? {};
        if (data?.pages.some(({ items }) => items.some((mail) => isExpired(mail, updatedAt)))) {
            const pages = data.pages.map((page) => ({
                ...page,
                items: page.items.filter((mail) => !isExpired(mail, updatedAt)),
            }));
            queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt });
        }
    }

    const fileIds: string[] = [];
    for (const { queryKey, state } of queryClient
        .getQueryCache()
        .findAll({ queryKey: mailKeys.messages })) {
        const mail = queryClient.getQueryData<MailMessage>(queryKey);
        if (mail && isExpired(mail, state.dataUpdatedAt)) {
            queryClient.removeQueries({ queryKey });
            fileIds.push(...[...mail.attachments, ...mail.inlineImages].map(({ id }) => id));
        }
    }
    await deleteCachedFiles(platform.fileSystem, fileIds);
}
