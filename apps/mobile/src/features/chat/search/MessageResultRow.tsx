import type { ReactNode } from "react";

import { type ChatMessage, getPlainText, getSummaryBody, useChannel } from "@kontor/client/chat";
import { createExcerpt } from "@kontor/client/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, Span, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { getChannelLabel } from "../channel-label";
import { useMemberNames } from "../use-member-names";

export type MessageResult = Pick<
    ChatMessage,
    "attachments" | "body" | "channelId" | "createdAt" | "id" | "parentId" | "senderId"
>;

interface MessageResultRowProps {
    action?: ReactNode;
    message: MessageResult;
    searchText?: string;
}

/** A search hit or a pin, which opens the message in its conversation or thread. */
export function MessageResultRow({
    action,
    message,
    searchText = "",
}: MessageResultRowProps): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const { formatTimestamp } = useFormats();
    const getName = useMemberNames();
    const { channelId, id: messageId, parentId, senderId } = message;
    const channel = useChannel(channelId).data;
    const excerpt = createExcerpt(getPlainText(getSummaryBody(message) ?? "", getName), searchText);
    // The name is last, because a long one truncates the line.
    const details = [
        formatTimestamp(message.createdAt),
        parentId !== null && t("thread.title"),
        channel?.kind === "channel" && getChannelLabel(channel),
        channel?.kind === "dm" &&
            (channel.peerId === senderId
                ? t("create.directMessage")
                : t("search.recipient", { name: channel.title })),
    ];

    function openMessage(): void {
        if (parentId === null) navigation.navigate("Conversation", { channelId, messageId });
        else navigation.navigate("Thread", { channelId, messageId, parentId });
    }

    return (
        <ListRow
            action={action}
            leading={<Avatar id={senderId} name={getName(senderId)} />}
            onPress={openMessage}
            subtitle={details.filter(Boolean).join(" · ")}
            title={getName(senderId)}
        >
            <Text numberOfLines={2}>
                {excerpt.map(({ isMatch, text }, index) =>
                    isMatch ? (
                        <Span className="font-semibold" key={index} tone="accent">
                            {text}
                        </Span>
                    ) : (
                        text
                    ),
                )}
            </Text>
        </ListRow>
    );
}
