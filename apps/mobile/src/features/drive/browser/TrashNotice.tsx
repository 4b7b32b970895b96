import type { ReactNode } from "react";

import { useRetentionPolicy } from "@kontor/client/retention";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text, useConfirm } from "../../../components";

interface TrashNoticeProps {
    onEmpty: () => Promise<unknown>;
    /** These replace the texts for a folder other than the trash. */
    label?: string;
    notice?: string;
    question?: string;
}

/** Says how long deleted items stay, beside a button that deletes them all. */
export function TrashNotice({ label, notice, onEmpty, question }: TrashNoticeProps): ReactNode {
    const { t } = useTranslation("drive");
    const confirm = useConfirm();
    const trashDays = useRetentionPolicy().data?.trashDays;

    async function confirmEmptying(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("actions.delete"),
            message: t("trash.emptyMessage"),
            title: question ?? t("trash.emptyTitle"),
        });
        if (isConfirmed) await onEmpty();
    }

    return (
        <View className="flex-row items-center pl-4 pr-1">
            <Text className="flex-1" variant="caption">
                {notice ??
                    (trashDays ? t("trash.period", { count: trashDays }) : t("trash.notice"))}
            </Text>
            <Button label={label ?? t("trash.empty")} onPress={confirmEmptying} variant="text" />
        </View>
    );
}
