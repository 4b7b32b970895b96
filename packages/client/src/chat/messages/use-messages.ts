import type { UseQueryResult } from "@tanstack/react-query";

import type { ChatMessage } from "./chat-message";
import type { MessageActions } from "./message-actions";

import { useLocalQuery, useSession } from "../../session";
import { fetchPins, readPins } from "./pins";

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
