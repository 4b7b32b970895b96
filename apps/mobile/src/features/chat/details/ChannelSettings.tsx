import type { ReactNode } from "react";

import { type ChannelSummary, useMuteChannel } from "@kontor/client/chat";
import { useMember } from "@kontor/client/members";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MenuRow, Section, Span, SwitchRow, Text } from "../../../components";
import { ChannelAvatar } from "../ChannelAvatar";
import { useConfirmedLeave } from "../use-confirmed-leave";

interface ChannelSettingsProps {
    canManage: boolean;
    channel: ChannelSummary;
}

/** Everything above the member rows of the details screen. */
export function ChannelSettings({ canManage, channel }: ChannelSettingsProps): ReactNode {
    const { t } = useTranslation(["chat", "encryption"]);
    const navigation = useNavigation();
    const muteChannel = useMuteChannel(channel.id);
    const params = { channelId: channel.id };

    return (
        <View className="gap-5 px-4 pb-1 pt-5">
            <ChannelProfile channel={channel} />
            <Section>
                {channel.e2e && (
                    <MenuRow
                        icon="lock-closed-outline"
                        iconTone="success"
                        onPress={() => navigation.navigate("ChannelDevices", params)}
                        subtitle={t("encryption:label")}
                        title={t("encryption:devices.title")}
                    />
                )}
                <MenuRow
                    icon="pin-outline"
                    onPress={() => navigation.navigate("PinnedMessages", params)}
                    title={t("pins.title")}
                />
                <MenuRow
                    icon="search-outline"
                    onPress={() => navigation.navigate("ChannelSearch", params)}
                    title={t("search.title")}
                />
                <SwitchRow
                    icon="notifications-off-outline"
                    onChange={(isMuted) => muteChannel.mutateAsync(isMuted)}
                    subtitle={t("details.muteHint")}
                    title={t("details.mute")}
                    value={channel.isMuted}
                />
                {canManage && (
                    <MenuRow
                        icon="create-outline"
                        onPress={() => navigation.navigate("RenameChannel", params)}
                        title={t("details.rename")}
                    />
                )}
                {channel.kind === "channel" && <LeaveRow channel={channel} />}
            </Section>
            {channel.kind === "channel" && (
                <Section count={channel.memberCount} label={t("members.title")}>
                    <MenuRow
                        icon="person-add-outline"
                        onPress={() => navigation.navigate("AddChannelMembers", params)}
                        title={t("members.add")}
                    />
                </Section>
            )}
        </View>
    );
}

function ChannelProfile({ channel }: { channel: ChannelSummary }): ReactNode {
    const { t } = useTranslation("chat");
    const peer = useMember(channel.peerId);
    return (
        <View className="items-center gap-1">
            <ChannelAvatar channel={channel} size={64} />
            <Text className="pt-2 text-center" role="heading" variant="heading">
                {channel.title}
            </Text>
            <Text className="text-center" selectable variant="caption">
                {channel.peerId === null
                    ? t("members.count", { count: channel.memberCount })
                    : peer?.email}
            </Text>
        </View>
    );
}

function LeaveRow({ channel }: { channel: ChannelSummary }): ReactNode {
    const { t } = useTranslation("chat");
    const navigation = useNavigation();
    const leaveChannel = useConfirmedLeave(channel);
    return (
        <MenuRow
            hasChevron={false}
            icon="exit-outline"
            iconTone="accent"
            onPress={async () => {
                if (await leaveChannel()) navigation.dispatch(StackActions.popToTop());
            }}
            title={<Span tone="accent">{t("leave.action")}</Span>}
        />
    );
}
