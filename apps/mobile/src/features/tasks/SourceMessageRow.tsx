import type { Task } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useChannel } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";

import { MenuRow, useShowMessage } from "../../components";

/** Renders nothing for a member who is not in the message's channel. */
export function SourceMessageRow(message: NonNullable<Task["sourceMessage"]>): ReactNode {
    const { t } = useTranslation("tasks");
    const showMessage = useShowMessage();
    const { data: channel } = useChannel(message.channelId);

    return (
        channel && (
            <MenuRow
                icon="chatbubble-outline"
                onPress={() => showMessage(message)}
                subtitle={channel.title}
                title={t("fromMessage.open")}
            />
        )
    );
}
