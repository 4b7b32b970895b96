import type { UseQueryResult } from "@tanstack/react-query";

import type { Message } from "../../api";
import type { PagedList } from "../../session";
import type { ChatMessage } from "./chat-message";
import type { MessageActions } from "./message-actions";

import { useLocalQuery, usePagedList, useSession } from "../../session";
import { fetchPins, readPins } from "./pins";
import { searchMessages } from "./search";

export const MIN_SEARCH_LENGTH = 2;

export function useMessageActions(): MessageActions {
    return useSession().services.chat.messages;
}

/** Shows the stored pins at once. Without any, it shows the state of the request for them. */
export function usePinnedMessages(channelId: string): UseQueryResult<ChatMessage[]> {
    const session = useSession();
    const fetchedPins = useLocalQuery({
        queryKey: ["fetched-pins", channelId],
        tables: [],
        query: () => fetchPins(session, channelId).then(() => readPins(session, channelId)),
    });
    const storedPins = useLocalQuery({
        queryKey: ["stored-pins", channelId],
        tables: ["messages", "outbox"],
        query: () => readPins(session, channelId),
    });
    return fetchedPins.isSuccess || storedPins.data?.length ? storedPins : fetchedPins;
}

export function useMessageSearch(search: {
    query: string;
    channelId?: string;
}): PagedList<Message> {
    const session = useSession();
    const parameters = { channelId: search.channelId, query: search.query.trim() };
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
