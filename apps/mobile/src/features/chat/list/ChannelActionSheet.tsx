import type { ReactNode } from "react";

import { type ChannelSummary, useMarkChannelRead, useMuteChannel } from "@kontor/client/chat";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "../../../components";
import { getChannelLabel } from "../channel-label";
import { useConfirmedLeave } from "../use-confirmed-leave";

interface ChannelActionSheetProps {
    channel: ChannelSummary;
    onClose: () => void;
}

export function ChannelActionSheet({ channel, onClose }: ChannelActionSheetProps): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const markRead = useMarkChannelRead(channel.id);
    const muteChannel = useMuteChannel(channel.id);
    const leaveChannel = useConfirmedLeave(channel);

    return (
        <ActionSheet
            actions={[
                channel.unreadCount > 0 && {
                    icon: "checkmark-done-outline",
                    label: t("list.markRead"),
                    onPress: () => markRead.mutateAsync(),
                },
                {
                    icon: channel.isMuted ? "notifications-outline" : "notifications-off-outline",
                    label: t(channel.isMuted ? "details.unmute" : "details.mute"),
                    onPress: () => muteChannel.mutateAsync(!channel.isMuted),
                },
                {
                    icon: "information-circle-outline",
                    label: t("details.title"),
                    onPress: () => navigation.navigate("ChannelDetails", { channelId: channel.id }),
                },
                channel.kind === "channel" && {
                    icon: "exit-outline",
                    isDestructive: true,
                    label: t("leave.action"),
                    onPress: leaveChannel,
                },
            ]}
            isOpen
            onClose={onClose}
            title={getChannelLabel(channel)}
        />
    );
}
