import type { ChatMessage } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, Card, Icon, IconButton, Text, useShowMessage } from "../../../components";
import { useFormats } from "../../../i18n";
import { MessageAttachments } from "../attachments/MessageAttachments";
import { MessageBody } from "../message/MessageBody";
import { useMemberNames } from "../use-member-names";

interface PinnedMessageCardProps {
    message: ChatMessage;
    onUnpin: () => Promise<void>;
}

/** The whole message, with its links and attachments. Its header opens it in its conversation. */
export function PinnedMessageCard({ message, onUnpin }: PinnedMessageCardProps): ReactNode {
    const { t } = useTranslation("chat");
    const { formatDateTime } = useFormats();
    const showMessage = useShowMessage();
    const name = useMemberNames()(message.senderId);
    return (
        <Card className="gap-0 p-0">
            <View className="flex-row items-center">
                <Pressable
                    accessibilityHint={t("thread.showInConversation")}
                    className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-3 active:opacity-60"
                    onPress={() => showMessage(message)}
                    role="button"
                >
                    <Avatar id={message.senderId} name={name} size={34} />
                    <View className="shrink">
                        <Text numberOfLines={1} variant="rowTitle">
                            {name}
                        </Text>
                        <Text variant="metadata">{formatDateTime(message.createdAt)}</Text>
                    </View>
                    <Icon name="chevron-forward" size={16} tone="muted" />
                </Pressable>
                <IconButton
                    icon="close"
                    iconSize={18}
                    label={t("actions.unpin")}
                    onPress={onUnpin}
                    tone="muted"
                />
            </View>
            <View className="px-3 pb-3">
                <MessageBody message={message} />
                {message.attachments.length > 0 && <MessageAttachments message={message} />}
            </View>
        </Card>
    );
}
