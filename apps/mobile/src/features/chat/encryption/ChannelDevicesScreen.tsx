import type { ReactNode } from "react";

import { type ChannelDevice, useChannelDevices } from "@kontor/client/chat";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BarHeader, Button, List, OfflineBanner, Text } from "../../../components";
import { MemberAvatar } from "../../people";
import { getChannelLabel } from "../channel-label";
import { ChannelLoader, type ChannelScreenProps } from "../ChannelLoader";
import { useChannelMembers } from "../use-channel-members";
import { ChannelDeviceCard } from "./ChannelDeviceCard";
import { useConfirmedReset } from "./use-confirmed-reset";

export function ChannelDevicesScreen({ route }: ChannelScreenProps): ReactNode {
    const { channelId } = route.params;
    const { t } = useTranslation("encryption");
    return (
        <ChannelLoader channelId={channelId}>
            {(channel) => (
                <>
                    <BarHeader subtitle={getChannelLabel(channel)} title={t("devices.title")} />
                    <OfflineBanner />
                    <MemberDeviceList channelId={channelId} />
                </>
            )}
        </ChannelLoader>
    );
}

function MemberDeviceList({ channelId }: { channelId: string }): ReactNode {
    const { t } = useTranslation("encryption");
    const { deviceId, userId } = useSession();
    const { members = [] } = useChannelMembers(channelId);
    const { acceptDevice, devices, query, setVerified } = useChannelDevices(channelId);
    const resetEncryption = useConfirmedReset(channelId);
    const sections =
        devices &&
        members
            .map((member) => {
                const memberDevices = devices
                    .filter((device) => device.userId === member.id)
                    .sort(
                        (left, right) =>
                            Number(right.deviceId === deviceId) -
                            Number(left.deviceId === deviceId),
                    );
                const priority = memberDevices.some(needsAttention)
                    ? 2
                    : Number(member.id === userId);
                return { member, memberDevices, priority };
            })
            .sort((left, right) => right.priority - left.priority);

    return (
        <List
            empty={null}
            footer={
                <Button
                    className="m-4"
                    label={t("reset.action")}
                    onPress={resetEncryption}
                    variant="text"
                />
            }
            getKey={({ member }) => member.id}
            header={
                <Text className="px-4 pt-4" variant="caption">
                    {t("devices.hint")}
                </Text>
            }
            // Without an answer from the server, an empty list does not mean that there is no device.
            items={query.isError && devices?.length === 0 ? undefined : sections}
            query={query}
            renderItem={({ member, memberDevices }) => (
                <View className="gap-2">
                    <View className="flex-row items-center gap-2 pt-3">
                        <MemberAvatar id={member.id} size={28} />
                        <Text className="flex-1" role="heading" variant="rowTitle">
                            {member.displayName}
                        </Text>
                    </View>
                    {memberDevices.map((device) => (
                        <ChannelDeviceCard
                            device={device}
                            key={device.deviceId}
                            onAccept={() => acceptDevice(device)}
                            onVerifiedChange={(isVerified) => setVerified(device, isVerified)}
                        />
                    ))}
                    {memberDevices.length === 0 && (
                        <Text variant="caption">{t("devices.none")}</Text>
                    )}
                </View>
            )}
        />
    );
}

function needsAttention(device: ChannelDevice): boolean {
    return device.hasChangedKey || device.needsAcceptance;
}
