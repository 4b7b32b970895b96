import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import type { EmptyMailFolderFolder, Mailbox, MailFolder, MailSummary } from "../api";
import type { PagedList } from "../session";
import type { MailEntry, MailItem } from "./operations";

import { useMutation, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useLocalQuery, usePagedList, useSession } from "../session";
import { applyEntries, listMailEntries } from "./operations";
import { mailKeys } from "./query-keys";

const NO_ENTRIES: MailEntry[] = [];

export function useMailbox(): UseQueryResult<Mailbox> {
    const { api } = useSession();
    return useQuery({
        queryKey: mailKeys.mailbox,
        queryFn: async () => (await api.getMailbox()).data,
    });
}

export function getUnreadCount(mailbox: Mailbox | undefined, folder: MailFolder): number {
    return mailbox?.unreadCounts.find((entry) => entry.folder === folder)?.count ?? 0;
}

export function useUnreadMailCount(): number {
    return getUnreadCount(useMailbox().data, "inbox");
}

/** The folder with the queued drafts, sends, moves and deletions applied. */
export function useMailFolder(folder: MailFolder): {
    items: MailItem[] | undefined;
    query: PagedList<MailSummary>;
} {
    const { api } = useSession();
    const entries = useMailEntries();
    const query = usePagedList({
        queryKey: mailKeys.folder(folder),
        fetchPage: (cursor) => api.listMail({ cursor, folder }),
    });
    const items = useMemo(
        () => applyEntries(query.data ?? [], entries).filter((item) => item.folder === folder),
        [entries, folder, query.data],
    );
    return { items: query.data || items.length > 0 ? items : undefined, query };
}

/** Idle while `query` is empty. */
export function useMailSearch(query: string): PagedList<MailSummary> {
    const { api } = useSession();
    return usePagedList({
        queryKey: mailKeys.search(query),
        fetchPage: (cursor) => api.searchMail({ cursor, query }),
        enabled: query !== "",
        gcTime: 0,
        keepsPreviousItems: true,
    });
}

export function useRefusedMailCount(): number {
    return useMailEntries().filter((entry) => entry.kind === "mail.send" && entry.errorCode).length;
}

export function useEmptyMailFolder(): UseMutationResult<unknown, Error, EmptyMailFolderFolder> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: (folder) => api.emptyMailFolder({ folder }),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: mailKeys.all }),
    });
}

export function useSetMailSignature(): UseMutationResult<unknown, Error, string> {
    const { api, queryClient } = useSession();
    return useMutation({
        mutationFn: (signature) => api.setMailSignature({ signature }),
        // A new draft copies the cached signature, and can open before the refetch ends.
        onSuccess(_response, signature) {
            queryClient.setQueryData<Mailbox>(
                mailKeys.mailbox,
                (mailbox) => mailbox && { ...mailbox, signature },
            );
        },
    });
}

function useMailEntries(): MailEntry[] {
    const { data } = useLocalQuery({
        queryKey: ["mail-entries"],
        tables: ["outbox"],
        query: listMailEntries,
    });
    return data ?? NO_ENTRIES;
}
