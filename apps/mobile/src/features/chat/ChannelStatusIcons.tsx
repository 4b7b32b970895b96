import type { ChannelSummary } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Icon } from "../../components";

/** The icons that follow a channel's title in the list and in the conversation header. */
export function ChannelStatusIcons({ channel }: { channel: ChannelSummary }): ReactNode {
    const { t } = useTranslation(["chat", "encryption"]);
    return (
        <>
            {channel.e2e && (
                <Icon label={t("encryption:label")} name="lock-closed" size={14} tone="success" />
            )}
            {channel.isMuted && (
                <Icon label={t("list.muted")} name="notifications-off" size={14} tone="muted" />
            )}
        </>
    );
}
