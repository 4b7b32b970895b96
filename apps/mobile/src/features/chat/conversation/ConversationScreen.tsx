import type { ReactNode } from "react";

import { type ChannelSummary, useIsPresent } from "@kontor/client/chat";
import { useMember } from "@kontor/client/members";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BarHeader, IconButton } from "../../../components";
import { ChannelCallButton, ChannelCallCard } from "../../calls";
import { ChannelLoader } from "../ChannelLoader";
import { ChannelStatusIcons } from "../ChannelStatusIcons";
import { ConnectionBanner } from "./ConnectionBanner";
import { ConversationView } from "./ConversationView";

type ConversationScreenProps = StaticScreenProps<{ channelId: string; messageId?: string }>;

export function ConversationScreen({ route }: ConversationScreenProps): ReactNode {
    const { channelId, messageId } = route.params;
    return (
        <ChannelLoader channelId={channelId} key={messageId ?? channelId}>
            {(channel) => (
                <>
                    <ConversationHeader channel={channel} />
                    <ConnectionBanner />
                    <ChannelCallCard channelId={channel.id} />
                    <ConversationView anchorMessageId={messageId} channel={channel} />
                </>
            )}
        </ChannelLoader>
    );
}

function ConversationHeader({ channel }: { channel: ChannelSummary }): ReactNode {
    const { t } = useTranslation(["chat", "common", "encryption"]);
    const navigation = useNavigation();
    const peer = useMember(channel.peerId);
    const isPeerInactive = peer?.status === "deactivated" || peer?.status === "erased";
    const isPeerPresent = useIsPresent(channel.peerId);

    function showDetails(): void {
        navigation.navigate("ChannelDetails", { channelId: channel.id });
    }

    function getSubtitle(): string {
        if (isPeerInactive) return t("conversation.deactivated");
        const isDirect = channel.peerId !== null;
        if (isDirect && !isPeerPresent) {
            return t(channel.e2e ? "encryption:label" : "create.directMessage");
        }
        const status = isDirect
            ? t("common:online")
            : t("members.count", { count: channel.memberCount });
        // The full label does not fit beside the status on a screen that is 320 pt wide.
        return channel.e2e ? `${status} · ${t("encryption:shortLabel")}` : status;
    }

    return (
        <BarHeader
            actions={
                channel.isMember && (
                    <>
                        {!isPeerInactive && <ChannelCallButton channelId={channel.id} />}
                        <IconButton
                            icon="ellipsis-horizontal"
                            label={t("details.title")}
                            onPress={showDetails}
                        />
                    </>
                )
            }
            onTitlePress={channel.isMember ? showDetails : undefined}
            subtitle={getSubtitle()}
            title={channel.title}
            titleAccessory={<ChannelStatusIcons channel={channel} />}
        />
    );
}
