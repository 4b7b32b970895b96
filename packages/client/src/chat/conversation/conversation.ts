import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "../../platform";
import type { Session } from "../../session";
import type { EncryptionNotice } from "../e2e/notices";
import type { ChatMessage } from "../messages/chat-message";
import type { IndexRange } from "../storage/messages";
import type { Timeline } from "../timeline";
import type { ConversationItem } from "./conversation-items";
import type { TimelineWindow, WindowState } from "./timeline-window";
import type { UnreadMessages } from "./unread-messages";

import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { findCutoff } from "../../retention";
import { createIdentityCache } from "../identity-cache";
import { attachNotices } from "./attach-notices";
import { createConversationItems, readTimeline } from "./conversation-items";
import { createTimelineWindow, INITIAL_WINDOW_STATE, PAGE_SIZE } from "./timeline-window";
import { readUnreadMessages } from "./unread-messages";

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
    /** Shows the messages around `messageId`, or else the unread ones once and then the newest. */
    open: (messageId?: string) => Promise<void>;
    /** Shows the newest messages after each rewind, which invalidates the range of indexes. */
    reopenOnRewind: () => Unsubscribe;
    readContent: (range: IndexRange) => Promise<ConversationContent>;
}

export function createConversation(session: Session, timeline: Timeline): Conversation {
    const store = createStore(() => INITIAL_WINDOW_STATE);
    const shareItems = createIdentityCache<ConversationItem>((item) => item.message.id);
    let parent: ChatMessage | null = null;
    let activeWindow: TimelineWindow | undefined;
    /** Read once, so that the "New" divider stays when the messages are marked as read. */
    let unread: UnreadMessages | undefined = timeline.parentId ? { count: 0 } : undefined;

    async function openWindow(messageId?: string): Promise<void> {
        const timelineWindow = createTimelineWindow(session, timeline);
        activeWindow = timelineWindow;
        timelineWindow.store.subscribe((state) => {
            if (activeWindow === timelineWindow) store.setState(state);
        });
        const isFirstOpening = unread === undefined;
        unread ??= await readUnreadMessages(session, timeline.channelId);
        const anchorId = messageId ?? (isFirstOpening ? unread.firstMessageId : undefined);
        if (anchorId) await timelineWindow.openAtMessage(anchorId);
        else await timelineWindow.openAtLatest(PAGE_SIZE + unread.count);
    }

    return {
        store,
        open: openWindow,
        reopenOnRewind: () =>
            session.services.chat.sync.onRewind((channelId) => {
                if (channelId !== timeline.channelId) return;
                // The divider's sequence number can now belong to another message.
                unread = { count: 0 };
                void openWindow();
            }),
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
                createConversationItems(messages, unread?.firstSequenceNumber),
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
