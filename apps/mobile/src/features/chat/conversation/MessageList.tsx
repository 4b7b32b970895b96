import type { ChannelSummary, ConversationItem, ConversationState } from "@kontor/client/chat";

import type { MessageSheetRequest } from "../message/MessageSheet";

import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import {
    type ReactNode,
    type Ref,
    useCallback,
    useImperativeHandle,
    useRef,
    useState,
} from "react";
import { View } from "react-native";

import { CallEntries } from "../../calls";
import { EncryptionNotices } from "../encryption/EncryptionNotices";
import { MessageRow } from "../message/MessageRow";
import { ItemDividers } from "./Divider";
import { HistoryStart } from "./HistoryStart";
import { JumpToLatestButton } from "./JumpToLatestButton";
import { PageStatus } from "./PageStatus";
import { useEndAnchor } from "./use-end-anchor";
import { useReadMarker } from "./use-read-marker";

/** A preceding message up to this length stays visible above the row that the list opens at. */
const MAX_CONTEXT_LENGTH = 200;

export interface MessageListHandle {
    scrollToLatest: () => void;
}

export interface MessageListProps {
    anchorMessageId?: string;
    channel: ChannelSummary;
    conversation: ConversationState;
    editedMessageId?: string;
    onJumpToLatest: () => void;
    onOpenSheet: (request: MessageSheetRequest) => void;
    opensAtEnd: boolean;
    ref: Ref<MessageListHandle>;
}

export function MessageList({
    anchorMessageId,
    channel,
    conversation,
    editedMessageId,
    onJumpToLatest,
    onOpenSheet,
    opensAtEnd,
    ref,
}: MessageListProps): ReactNode {
    const { hasNewer, items, parent } = conversation;
    const listRef = useRef<FlashListRef<ConversationItem>>(null);
    const [initialIndex] = useState(() =>
        opensAtEnd ? undefined : findInitialIndex(items, anchorMessageId),
    );
    const { isAtEnd, listProps, scrollToEnd } = useEndAnchor(listRef, { hasNewer, initialIndex });
    const highlightedId = editedMessageId ?? anchorMessageId;

    function scrollToLatest(): void {
        if (hasNewer) onJumpToLatest();
        scrollToEnd();
    }

    useImperativeHandle(ref, () => ({ scrollToLatest }));
    useReadMarker(conversation, isAtEnd);

    // FlashList re-renders a row only when its item or this function changes.
    const renderItem = useCallback<ListRenderItem<ConversationItem>>(
        ({ item }) => (
            <>
                {item.notices && <EncryptionNotices notices={item.notices} />}
                <CallEntries nextMessageId={item.message.id} />
                <ItemDividers item={item} />
                <CallEntries isSameDay nextMessageId={item.message.id} />
                <MessageRow
                    hasHeader={item.startsGroup}
                    isHighlighted={item.message.id === highlightedId}
                    message={item.message}
                    onOpenSheet={onOpenSheet}
                />
            </>
        ),
        [highlightedId, onOpenSheet],
    );

    return (
        <View className="flex-1">
            <FlashList
                contentContainerStyle={{ paddingBottom: 20 }}
                data={items}
                // `startRenderingFromBottom` would leave a gap between the header and a few rows.
                initialScrollIndex={initialIndex ?? (parent ? undefined : items.length - 1)}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                keyExtractor={(item) => item.message.id}
                ListFooterComponent={
                    hasNewer ? (
                        <PageStatus
                            hasFailed={
                                conversation.errorCode !== null && !conversation.isLoadingNewer
                            }
                            onRetry={conversation.loadNewer}
                        />
                    ) : (
                        <>
                            <EncryptionNotices notices={conversation.trailingNotices} />
                            <CallEntries nextMessageId={null} />
                        </>
                    )
                }
                ListHeaderComponent={
                    <HistoryStart
                        channel={channel}
                        conversation={conversation}
                        onOpenSheet={onOpenSheet}
                    />
                }
                onEndReached={conversation.loadNewer}
                onStartReached={channel.isMember ? conversation.loadOlder : undefined}
                onStartReachedThreshold={1}
                ref={listRef}
                renderItem={renderItem}
                testID={parent ? "thread-messages" : "conversation-messages"}
                {...listProps}
            />
            {!isAtEnd && (
                <JumpToLatestButton
                    onPress={scrollToLatest}
                    unreadCount={parent ? 0 : channel.unreadCount}
                />
            )}
        </View>
    );
}

/** Locates the anchor, or else the first unread message. Undefined opens at the end. */
function findInitialIndex(
    items: readonly ConversationItem[],
    anchorMessageId: string | undefined,
): number | undefined {
    const index = items.findIndex((item) =>
        anchorMessageId ? item.message.id === anchorMessageId : item.startsUnread,
    );
    if (index === -1) return undefined;
    const previousBody = items[index - 1]?.message.body;
    return previousBody && previousBody.length <= MAX_CONTEXT_LENGTH ? index - 1 : index;
}
