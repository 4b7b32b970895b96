import type { Message } from "../../api";
import type { PagedList } from "../../session";

import { useState } from "react";

import { useLocalQuery, usePagedList, useSession } from "../../session";
import { hasEncryptedChannel } from "../storage/channels";
import { type MessageSearch, searchMessages } from "./search-messages";

export const MIN_SEARCH_LENGTH = 2;

export interface SearchConsent {
    /** `required`: the query must stay on the device until `grantConsent` is called. */
    status: "granted" | "loading" | "required";
    /** Covers the current query only. */
    grantConsent: () => void;
}

/**
 * Whether a search beyond one conversation may send `query` to the server. A member of an E2E
 * channel can be typing words from it, and is therefore asked.
 */
export function useSearchConsent(query: string): SearchConsent {
    const [grantedQuery, setGrantedQuery] = useState<string>();
    const { data: needsConsent, isPending } = useLocalQuery({
        queryKey: ["has-encrypted-channel"],
        tables: ["channels"],
        query: hasEncryptedChannel,
    });
    const grantConsent = () => setGrantedQuery(query);
    if (needsConsent === false || query === grantedQuery)
        return { grantConsent, status: "granted" };
    return { grantConsent, status: isPending ? "loading" : "required" };
}

export function useMessageSearch(search: MessageSearch): PagedList<Message> {
    const session = useSession();
    const parameters = { ...search, query: search.query.trim() };
    return usePagedList({
        queryKey: ["message-search", parameters],
        fetchPage: async (cursor) => ({
            data: await searchMessages(session, { ...parameters, cursor }),
        }),
        enabled: parameters.query.length >= MIN_SEARCH_LENGTH,
        keepsPreviousItems: true,
        // A cached result would keep the text of a message that is deleted later.
        gcTime: 0,
    });
}
