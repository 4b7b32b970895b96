import type { ChannelSummary, ConversationState } from "@kontor/client/chat";
import type { ReactNode } from "react";

import type { MessageSheetRequest } from "../message/MessageSheet";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";
import { ChannelAvatar } from "../ChannelAvatar";
import { MessageRow } from "../message/MessageRow";
import { PageStatus } from "./PageStatus";

interface HistoryStartProps {
    channel: ChannelSummary;
    conversation: ConversationState;
    onOpenSheet: (request: MessageSheetRequest) => void;
}

/** What precedes the oldest loaded row: a thread's parent, older pages, or an introduction. */
export function HistoryStart({ channel, conversation, onOpenSheet }: HistoryStartProps): ReactNode {
    const { t } = useTranslation("chat");
    const { errorCode, hasOlder, isLoadingOlder, loadOlder, parent } = conversation;
    const pageStatus = (
        <PageStatus hasFailed={errorCode !== null && !isLoadingOlder} onRetry={loadOlder} />
    );

    if (!channel.isMember) return null;
    if (parent) {
        return (
            <>
                <View className="gap-2 border-b border-border bg-surface pb-3 pt-1">
                    <MessageRow
                        hasHeader
                        isThreadParent
                        message={parent}
                        onOpenSheet={onOpenSheet}
                    />
                    <Text className="pl-[60px] pr-4" variant="label">
                        {parent.replyCount > 0
                            ? t("thread.replies", { count: parent.replyCount })
                            : t("thread.noReplies")}
                    </Text>
                </View>
                {hasOlder && pageStatus}
            </>
        );
    }
    // Both states share one height, because FlashList does not offset a change of header height.
    return (
        <View className="min-h-44 justify-end" testID="history-start">
            {hasOlder ? (
                pageStatus
            ) : (
                <View className="items-center gap-1 px-6 pb-2 pt-4">
                    <ChannelAvatar channel={channel} size={52} />
                    <Text className="pt-2 text-center" variant="heading">
                        {channel.title}
                    </Text>
                    <Text className="text-center" variant="caption">
                        {t(`conversation.start.${channel.e2e ? "encrypted" : channel.kind}`)}
                    </Text>
                </View>
            )}
        </View>
    );
}
