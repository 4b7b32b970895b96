import type { Device } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useRevokeDevice } from "@kontor/client/members";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { IconButton, MenuRow, Text, useConfirm, useToast } from "../../components";
import { useFormats } from "../../i18n";

export function DeviceRow({ device }: { device: Device }): ReactNode {
    const { t } = useTranslation("settings");
    const { formatDate, formatRelativeTime } = useFormats();
    const confirm = useConfirm();
    const { showToast } = useToast();
    const revokeDevice = useRevokeDevice();
    const isCurrent = useSession().deviceId === device.id;
    const { name } = device;

    async function confirmRevocation(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("devices.revoke"),
            message: t("devices.revokeMessage"),
            title: t("devices.revokeTitle", { name }),
        });
        if (isConfirmed) {
            await revokeDevice.mutateAsync(device.id);
            showToast(t("devices.revoked", { name }));
        }
    }

    return (
        <MenuRow
            action={
                !isCurrent && (
                    <IconButton
                        icon="log-out-outline"
                        label={t("devices.revokeLabel", { name })}
                        onPress={confirmRevocation}
                        size={52}
                        tone="accent"
                    />
                )
            }
            icon="phone-portrait-outline"
            iconTone={isCurrent ? "success" : undefined}
            subtitle={
                isCurrent
                    ? t("devices.current")
                    : t("devices.lastActive", { time: formatRelativeTime(device.lastActiveAt) })
            }
            subtitleTone={isCurrent ? "success" : undefined}
            title={name}
        >
            <Text variant="metadata">
                {t("devices.added", { date: formatDate(device.createdAt) })}
            </Text>
        </MenuRow>
    );
}
