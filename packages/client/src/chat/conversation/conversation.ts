import type { StoreApi } from "zustand/vanilla";

import type { Session } from "../../session";
import type { EncryptionNotice } from "../e2e/notices";
import type { ChatMessage } from "../messages/chat-message";
import type { IndexRange } from "../storage/messages";
import type { Timeline } from "../timeline";
import type { ConversationItem } from "./conversation-items";
import type { TimelineWindow, WindowState } from "./timeline-window";

import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { findCutoff } from "../../retention";
import { createIdentityCache } from "../identity-cache";
import { listUnreadSequenceNumbers, MAX_UNREAD_COUNT } from "../storage/read-state";
import { attachNotices } from "./attach-notices";
import { createConversationItems, readTimeline } from "./conversation-items";
import { createTimelineWindow, INITIAL_WINDOW_STATE, PAGE_SIZE } from "./timeline-window";

export interface ConversationContent {
    /** Oldest first. An unchanged item is the same object as in the previous content. */
    items: ConversationItem[];
    /** The message that a thread replies to. */
    parent: ChatMessage | null;
    /** The notices after the last item. */
    trailingNotices: EncryptionNotice[];
    hasOlder: boolean;
    hasNewer: boolean;
}

/** The state of one open conversation or thread. */
export interface Conversation extends Pick<TimelineWindow, "loadNewer" | "loadOlder" | "retry"> {
    store: StoreApi<WindowState>;
    /** Shows the messages around `messageId`, or else the newest ones. */
    open: (messageId?: string) => Promise<void>;
    readContent: (range: IndexRange) => Promise<ConversationContent>;
}

export function createConversation(session: Session, timeline: Timeline): Conversation {
    const store = createStore(() => INITIAL_WINDOW_STATE);
    const shareItems = createIdentityCache<ConversationItem>((item) => item.message.id);
    let parent: ChatMessage | null = null;
    let activeWindow: TimelineWindow | undefined;
    /** Read once, so that the "New" divider stays when the messages are marked as read. */
    let unreadSequenceNumbers: number[] | undefined = timeline.parentId ? [] : undefined;

    return {
        store,
        async open(messageId) {
            const timelineWindow = createTimelineWindow(session, timeline);
            activeWindow = timelineWindow;
            timelineWindow.store.subscribe((state) => {
                if (activeWindow === timelineWindow) store.setState(state);
            });
            unreadSequenceNumbers ??= await listUnreadSequenceNumbers(
                session.database,
                timeline.channelId,
                MAX_UNREAD_COUNT,
            );
            if (messageId) await timelineWindow.openAtMessage(messageId);
            else await timelineWindow.openAtLatest(PAGE_SIZE + unreadSequenceNumbers.length);
        },
        loadOlder: async () => activeWindow?.loadOlder(),
        loadNewer: async () => activeWindow?.loadNewer(),
        retry: async () => activeWindow?.retry(),
        async readContent(range) {
            const content = await readTimeline(session, timeline, range);
            const cutoff = findCutoff(session.queryClient, "messageDays");
            const messages = content.messages.filter((message) => !isExpired(message, cutoff));
            const { items, trailingNotices } = await attachNotices(
                session.database,
                timeline,
                range,
                createConversationItems(messages, unreadSequenceNumbers?.at(-1)),
            );
            parent = replaceEqualDeep(parent, content.parent);
            return {
                items: shareItems(items),
                parent,
                trailingNotices,
                hasOlder: range.firstIndex > 1 && messages.length === content.messages.length,
                hasNewer: range.lastIndex !== null,
            };
        },
    };
}

/** History ends at the retention period, instead of continuing as rows of deleted messages. */
function isExpired(
    { createdAt, deleted, lastReplyAt }: ChatMessage,
    cutoff: string | null,
): boolean {
    return cutoff !== null && deleted && (lastReplyAt ?? createdAt) < cutoff;
}
