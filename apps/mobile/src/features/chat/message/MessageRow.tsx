import type { ChatMessage } from "@kontor/client/chat";

import type { MessageSheetRequest } from "./MessageSheet";

import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Avatar, Icon, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { usePlatform } from "../../../platform";
import { MessageAttachments } from "../attachments/MessageAttachments";
import { useMemberNames } from "../use-member-names";
import { DeliveryStatus } from "./DeliveryStatus";
import { MessageBody } from "./MessageBody";
import { ReactionPills } from "./ReactionPills";
import { ThreadSummary } from "./ThreadSummary";

const LONG_PRESS_DELAY_MS = 300;

interface MessageRowProps {
    /** False for a message that continues the group of the previous row. */
    hasHeader: boolean;
    isHighlighted?: boolean;
    isThreadParent?: boolean;
    message: ChatMessage;
    onOpenSheet: (request: MessageSheetRequest) => void;
}

export const MessageRow = memo(function MessageRow({
    hasHeader,
    isHighlighted = false,
    isThreadParent = false,
    message,
    onOpenSheet,
}: MessageRowProps): ReactNode {
    const { t } = useTranslation("chat");
    const { haptics } = usePlatform();
    const { formatDateTime, formatTime } = useFormats();
    const getName = useMemberNames();
    const name = getName(message.senderId);
    const time = isThreadParent ? formatDateTime(message.createdAt) : formatTime(message.createdAt);

    const hasContent = !message.deleted && !message.unreadableReason;

    function openActions(): void {
        if (!hasContent) return;
        haptics.play("longPress");
        onOpenSheet({ kind: "actions", message });
    }

    return (
        <Pressable
            accessible={false}
            className={twMerge(
                "flex-row border-l-2 border-transparent py-[3px] pr-4 active:bg-surface-elevated",
                hasHeader && "mt-2",
                isHighlighted && "border-warning bg-warning-tint",
            )}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={openActions}
            onPress={() => Keyboard.dismiss()}
            tabIndex={-1}
            testID={isHighlighted ? "highlighted-message" : "message"}
        >
            {/* The avatar column is the alternative to the long press. */}
            <Pressable
                aria-label={t("message.actions", { name, time })}
                className="w-[58px] pl-3.5 active:opacity-60"
                disabled={!hasContent}
                onPress={openActions}
                role="button"
            >
                {hasHeader && <Avatar id={message.senderId} name={name} size={34} />}
            </Pressable>
            <View className="flex-1">
                {hasHeader && <AuthorLine isOwn={message.isOwn} name={name} time={time} />}
                {message.isPinned && <PinnedLabel />}
                <MessageBody message={message} />
                {message.attachments.length > 0 && (
                    <MessageAttachments message={message} onLongPress={openActions} />
                )}
                {message.reactions.length > 0 && (
                    <ReactionPills message={message} onOpenSheet={onOpenSheet} />
                )}
                {message.replyCount > 0 && !isThreadParent && <ThreadSummary message={message} />}
                <DeliveryStatus message={message} />
            </View>
        </Pressable>
    );
});

function AuthorLine({
    isOwn,
    name,
    time,
}: {
    isOwn: boolean;
    name: string;
    time: string;
}): ReactNode {
    return (
        <View aria-hidden className="flex-row items-baseline gap-1.5">
            <Text
                className="shrink text-[14px] leading-[20px]"
                numberOfLines={1}
                tone={isOwn ? "accent" : "primary"}
                variant="rowTitle"
            >
                {name}
            </Text>
            <Text variant="metadata">{time}</Text>
        </View>
    );
}

function PinnedLabel(): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <View className="flex-row items-center gap-0.5">
            <Icon name="pin" size={12} tone="warning" />
            <Text className="font-medium" tone="warning" variant="metadata">
                {t("message.pinned")}
            </Text>
        </View>
    );
}
