import type { ClientErrorCode } from "../../api";
import type { Timeline } from "../timeline";
import type { ConversationContent } from "./conversation";

import { useEffect, useId, useMemo } from "react";
import { useStore } from "zustand";

import { getErrorCode } from "../../api";
import { runInBackground } from "../../platform";
import { useLocalQuery, useSession } from "../../session";
import { createConversation } from "./conversation";

const EMPTY_CONTENT: ConversationContent = {
    items: [],
    parent: null,
    trailingNotices: [],
    hasOlder: false,
    hasNewer: false,
};

interface ConversationActions {
    loadOlder: () => void;
    loadNewer: () => void;
    jumpToLatest: () => void;
    retry: () => void;
    /** Does nothing in a thread, because replies do not count as unread. */
    markRead: () => void;
}

export interface ConversationState extends ConversationActions, ConversationContent {
    status: "failed" | "loading" | "ready";
    /** Also set with status `ready`, when only a further page failed to load. */
    errorCode: ClientErrorCode | null;
    /** Whether `items` has all pages that opening loads, so that the list can be positioned. */
    isSettled: boolean;
    isLoadingOlder: boolean;
    isLoadingNewer: boolean;
}

export function useConversation({
    anchorMessageId,
    channelId,
    parentId = null,
}: Timeline & { anchorMessageId?: string }): ConversationState {
    const session = useSession();
    const conversation = useMemo(
        () => createConversation(session, { channelId, parentId }),
        [channelId, parentId, session],
    );
    const { range, ...state } = useStore(conversation.store);

    useEffect(() => void conversation.open(anchorMessageId), [anchorMessageId, conversation]);
    useEffect(() => conversation.reopenOnRewind(), [conversation]);
    useEffect(
        () => session.realtime.onConnect(() => void conversation.retry()),
        [conversation, session],
    );

    const { data, error, isPlaceholderData, refetch } = useLocalQuery({
        queryKey: ["conversation", useId(), range],
        tables: ["messages", "mlsNotices", "outbox"],
        query: async () => range && conversation.readContent(range),
        placeholderData: (previousContent) => previousContent,
        structuralSharing: false,
    });

    const actions = useMemo<ConversationActions>(
        () => ({
            loadOlder: () => void conversation.loadOlder(),
            loadNewer: () => void conversation.loadNewer(),
            jumpToLatest: () => void conversation.open(),
            retry: () => void Promise.all([conversation.retry(), refetch()]),
            markRead() {
                if (parentId !== null) return;
                const update = session.services.chat.channels.markRead(channelId);
                runInBackground(session.platform, "Storing the read state", update);
            },
        }),
        [channelId, conversation, parentId, refetch, session],
    );

    const content = range && data;
    const errorCode = error ? getErrorCode(error) : state.errorCode;
    const statusWithoutContent = errorCode ? "failed" : "loading";
    return {
        ...(content ?? EMPTY_CONTENT),
        ...actions,
        status: content ? "ready" : statusWithoutContent,
        errorCode,
        isSettled: Boolean(content) && !state.isOpening && !isPlaceholderData,
        isLoadingOlder: state.isLoadingOlder,
        isLoadingNewer: state.isLoadingNewer,
    };
}
