import type { ReactNode } from "react";

import { useRetentionPolicy } from "@kontor/client/retention";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text, useConfirm } from "../../../components";

export function TrashNotice(): ReactNode {
    const { t } = useTranslation("drive");
    const { drive } = useSession().services;
    const confirm = useConfirm();
    const trashDays = useRetentionPolicy().data?.trashDays;

    async function confirmEmptying(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("actions.delete"),
            message: t("trash.emptyMessage"),
            title: t("trash.emptyTitle"),
        });
        if (isConfirmed) await drive.emptyTrash();
    }

    return (
        <View className="flex-row items-center pl-4 pr-1">
            <Text className="flex-1" variant="caption">
                {trashDays ? t("trash.period", { count: trashDays }) : t("trash.notice")}
            </Text>
            <Button label={t("trash.empty")} onPress={confirmEmptying} variant="text" />
        </View>
    );
}
