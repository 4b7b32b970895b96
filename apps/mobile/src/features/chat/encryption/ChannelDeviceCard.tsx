import type { ChannelDevice } from "@kontor/client/chat";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, FieldError, IconBadge, KeyRow, Text } from "../../../components";

const APPEARANCE_BY_STATUS = {
    changed: { icon: "alert-circle", tone: "accent" },
    new: { icon: "shield-outline", tone: "warning" },
    own: { icon: "phone-portrait-outline", tone: "success" },
    unverified: { icon: "phone-portrait-outline", tone: "muted" },
    verified: { icon: "shield-checkmark", tone: "success" },
} as const;

interface ChannelDeviceCardProps {
    device: ChannelDevice;
    onAccept: () => Promise<void>;
    onVerifiedChange: (isVerified: boolean) => Promise<void>;
}

export function ChannelDeviceCard({
    device,
    onAccept,
    onVerifiedChange,
}: ChannelDeviceCardProps): ReactNode {
    const { t } = useTranslation("encryption");
    const isOwn = useSession().deviceId === device.deviceId;
    const status = getStatus(device, isOwn);
    const { icon, tone } = APPEARANCE_BY_STATUS[status];

    return (
        <Card className="gap-2.5" testID="channel-device">
            <View className="flex-row items-center gap-3">
                <IconBadge name={icon} tone={tone} />
                <View className="flex-1">
                    <Text variant="rowTitle">{device.name ?? t("devices.unnamed")}</Text>
                    <Text tone={tone} variant="caption">
                        {t(`devices.status.${status}`)}
                        {!device.hasLeaf && ` · ${t("devices.notJoined")}`}
                    </Text>
                </View>
            </View>
            <KeyRow value={device.fingerprint} />
            {device.hasChangedKey && <FieldError message={t("devices.changedKey")} />}
            {!isOwn && (
                <View className="flex-row flex-wrap gap-2">
                    <Button
                        isCompact
                        label={t(device.isVerified ? "devices.unverify" : "devices.verify")}
                        onPress={() => onVerifiedChange(!device.isVerified)}
                        variant="secondary"
                    />
                    {device.needsAcceptance && (
                        <Button
                            isCompact
                            label={t("devices.accept")}
                            onPress={onAccept}
                            variant="secondary"
                        />
                    )}
                </View>
            )}
        </Card>
    );
}

function getStatus(device: ChannelDevice, isOwn: boolean): keyof typeof APPEARANCE_BY_STATUS {
    if (device.hasChangedKey) return "changed";
    if (isOwn) return "own";
    if (device.isVerified) return "verified";
    return device.needsAcceptance ? "new" : "unverified";
}
