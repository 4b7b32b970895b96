import { ApiError } from "@kontor/client/api";
import { useConversation } from "@kontor/client/chat";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryFallback, Skeleton } from "../../../components";
import { CallEntriesProvider } from "../../calls";
import { MessageList, type MessageListProps } from "./MessageList";

const SKELETON_LINE_CLASS_NAMES = ["h-3 w-4/5", "h-3 w-1/2", "h-3 w-11/12", "h-3 w-2/3"];

interface MessageHistoryProps extends Omit<MessageListProps, "conversation"> {
    parentId?: string;
}

/** Holds the message subscription, so that a new message does not re-render the composer. */
export function MessageHistory({ parentId, ...props }: MessageHistoryProps): ReactNode {
    const conversation = useConversation({
        anchorMessageId: props.anchorMessageId,
        channelId: props.channel.id,
        parentId,
    });
    // The list picks its initial row on mount, so it mounts again when the first pages are complete.
    const [hasSettled, setHasSettled] = useState(false);
    if (!hasSettled && conversation.status === "ready" && conversation.isSettled)
        setHasSettled(true);

    switch (conversation.status) {
        case "failed": {
            const error = new ApiError(conversation.errorCode ?? "unexpected_error");
            return <QueryFallback query={{ error, refetch: conversation.retry }} />;
        }
        case "loading":
            return <MessageSkeletons />;
        case "ready":
            return (
                <CallEntriesProvider channelId={props.channel.id} conversation={conversation}>
                    <MessageList conversation={conversation} key={String(hasSettled)} {...props} />
                </CallEntriesProvider>
            );
    }
}

function MessageSkeletons(): ReactNode {
    const { t } = useTranslation();
    return (
        <View
            accessible
            aria-label={t("loading")}
            className="flex-1 justify-end gap-5 p-4"
            role="progressbar"
        >
            {SKELETON_LINE_CLASS_NAMES.map((className) => (
                <View className="flex-row items-center gap-2.5" key={className}>
                    <Skeleton className="h-[34px] w-[34px] rounded-full" />
                    <View className="flex-1 gap-2">
                        <Skeleton className="h-3 w-1/3" />
                        <Skeleton className={className} />
                    </View>
                </View>
            ))}
        </View>
    );
}
