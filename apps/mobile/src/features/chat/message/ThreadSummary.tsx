import type { ChatMessage } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AvatarStack, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { useMemberNames } from "../use-member-names";

export function ThreadSummary({ message }: { message: ChatMessage }): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const { formatTimestamp } = useFormats();
    const getName = useMemberNames();

    return (
        <Pressable
            className="min-h-8 flex-row items-center gap-1.5 pt-1 active:opacity-60"
            hitSlop={{ bottom: 12 }}
            onPress={() =>
                navigation.navigate("Thread", {
                    channelId: message.channelId,
                    parentId: message.id,
                })
            }
            role="button"
        >
            <AvatarStack
                maxCount={3}
                people={message.replierIds.map((id) => ({ displayName: getName(id), id }))}
                size={22}
            />
            <Text className="font-semibold" tone="accent" variant="caption">
                {t("thread.replies", { count: message.replyCount })}
            </Text>
            {message.lastReplyAt !== null && (
                <Text className="flex-1" numberOfLines={1} variant="metadata">
                    {t("thread.lastReply", { time: formatTimestamp(message.lastReplyAt) })}
                </Text>
            )}
        </Pressable>
    );
}
