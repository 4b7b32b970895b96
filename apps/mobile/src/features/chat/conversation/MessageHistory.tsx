import { ApiError } from "@kontor/client/api";
import { useConversation } from "@kontor/client/chat";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { QueryFallback } from "../../../components";
import { CallEntriesProvider } from "../../calls";
import { MessageList, type MessageListProps } from "./MessageList";
import { MessageSkeletons } from "./MessageSkeletons";

interface MessageHistoryProps extends Omit<
    MessageListProps,
    "conversation" | "onJumpToLatest" | "opensAtEnd"
> {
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
    // A jump replaces the loaded range and mounts the list again, which must then ignore its anchor.
    const [hasJumped, setHasJumped] = useState(false);

    function jumpToLatest(): void {
        setHasJumped(true);
        conversation.jumpToLatest();
    }

    switch (conversation.status) {
        case "failed": {
            const error = new ApiError(conversation.errorCode ?? "unexpected_error");
            return <QueryFallback query={{ error, refetch: conversation.retry }} />;
        }
        case "loading":
            return (
                <View className="flex-1">
                    <MessageSkeletons />
                </View>
            );
        case "ready":
            return (
                <CallEntriesProvider channelId={props.channel.id} conversation={conversation}>
                    <MessageList
                        conversation={conversation}
                        key={String(hasSettled)}
                        onJumpToLatest={jumpToLatest}
                        opensAtEnd={hasJumped}
                        {...props}
                    />
                </CallEntriesProvider>
            );
    }
}
