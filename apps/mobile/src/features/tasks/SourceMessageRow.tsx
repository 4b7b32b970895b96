import type { Task } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useChannel } from "@kontor/client/chat";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow } from "../../components";

/** Renders nothing for a member who is not in the message's channel. */
export function SourceMessageRow({
    channelId,
    id: messageId,
    parentId,
}: NonNullable<Task["sourceMessage"]>): ReactNode {
    const { t } = useTranslation("tasks");
    const navigation = useNavigation();
    const { data: channel } = useChannel(channelId);

    function openMessage(): void {
        if (parentId === null) navigation.navigate("Conversation", { channelId, messageId });
        else navigation.navigate("Thread", { channelId, messageId, parentId });
    }

    return (
        channel && (
            <MenuRow
                icon="chatbubble-outline"
                onPress={openMessage}
                subtitle={channel.title}
                title={t("fromMessage.open")}
            />
        )
    );
}
