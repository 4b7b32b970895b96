import type { ChannelSummary, ChatMessage } from "@kontor/client/chat";

import type { MessageListHandle } from "./MessageList";

import { type ReactNode, useMemo, useState } from "react";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView, KeyboardGestureArea } from "react-native-keyboard-controller";

import { Banner, useBottomInset } from "../../../components";
import { getChannelLabel } from "../channel-label";
import { DraftComposer } from "../composer/DraftComposer";
import { EditComposer } from "../composer/EditComposer";
import { EncryptionBanners } from "../encryption/EncryptionBanners";
import { MessageSheet, type MessageSheetRequest } from "../message/MessageSheet";
import { MessageHistory } from "./MessageHistory";
import { TypingIndicator } from "./TypingIndicator";

interface ConversationViewProps {
    /** The message to scroll to and highlight. */
    anchorMessageId?: string;
    channel: ChannelSummary;
    /** Restricts the view to the thread of this message. */
    parentId?: string;
}

/** The messages and composer of a conversation or a thread. It must be a direct child of `Screen`. */
export function ConversationView({
    anchorMessageId,
    channel,
    parentId,
}: ConversationViewProps): ReactNode {
    const { t } = useTranslation("chat");
    const bottomInset = useBottomInset();
    const listRef = useRef<MessageListHandle>(null);
    const [sheetRequest, setSheetRequest] = useState<MessageSheetRequest | null>(null);
    const [editedMessage, setEditedMessage] = useState<ChatMessage | null>(null);
    const timeline = useMemo(() => ({ channelId: channel.id, parentId }), [channel.id, parentId]);

    function renderComposer(): ReactNode {
        if (!channel.isMember) {
            return (
                <Banner icon="lock-closed-outline" message={t("composer.notMember")} tone="muted" />
            );
        }
        if (editedMessage) {
            return (
                <EditComposer
                    key={editedMessage.id}
                    message={editedMessage}
                    onClose={() => setEditedMessage(null)}
                />
            );
        }
        return (
            <DraftComposer
                onSend={() => listRef.current?.scrollToLatest()}
                label={
                    parentId
                        ? t("actions.reply")
                        : t("composer.placeholder", { name: getChannelLabel(channel) })
                }
                timeline={timeline}
            />
        );
    }

    return (
        // The negative offset lets the keyboard cover the composer's safe-area padding.
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={{ flex: 1 }}
        >
            <KeyboardGestureArea interpolator="ios" style={{ flex: 1 }}>
                {/* Below Android 11, the gesture area has no view to position the indicator in. */}
                <View className="flex-1" testID="conversation-history">
                    <MessageHistory
                        anchorMessageId={anchorMessageId}
                        channel={channel}
                        editedMessageId={editedMessage?.id}
                        onOpenSheet={setSheetRequest}
                        parentId={parentId}
                        ref={listRef}
                    />
                    <TypingIndicator timeline={timeline} />
                </View>
                {channel.e2e && <EncryptionBanners channelId={channel.id} />}
            </KeyboardGestureArea>
            <View
                className="border-t border-border bg-surface"
                style={{ paddingBottom: bottomInset }}
            >
                {renderComposer()}
            </View>
            {sheetRequest && (
                <MessageSheet
                    isInThread={parentId !== undefined}
                    onChange={setSheetRequest}
                    onEdit={setEditedMessage}
                    request={sheetRequest}
                />
            )}
        </KeyboardAvoidingView>
    );
}
