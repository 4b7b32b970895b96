import type { ReactNode } from "react";

import { type ChatMessage, getPlainText, getSummaryBody, useChannel } from "@kontor/client/chat";
import { createExcerpt } from "@kontor/client/text";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, Span, Text, useShowMessage } from "../../../components";
import { useFormats } from "../../../i18n";
import { getChannelLabel } from "../channel-label";
import { useMemberNames } from "../use-member-names";

export type MessageResult = Pick<
    ChatMessage,
    "attachments" | "body" | "channelId" | "createdAt" | "id" | "parentId" | "senderId"
>;

interface MessageResultRowProps {
    message: MessageResult;
    searchText: string;
}

/** A search hit, which opens the message in its conversation or thread. */
export function MessageResultRow({ message, searchText }: MessageResultRowProps): ReactNode {
    const { t } = useTranslation("chat");
    const showMessage = useShowMessage();
    const { formatTimestamp } = useFormats();
    const getName = useMemberNames();
    const { channelId, parentId, senderId } = message;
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

    return (
        <ListRow
            leading={<Avatar id={senderId} name={getName(senderId)} />}
            onPress={() => showMessage(message)}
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
