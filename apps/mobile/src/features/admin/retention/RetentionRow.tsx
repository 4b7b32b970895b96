import type { RetentionPolicy } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useRetentionPolicy } from "@kontor/client/retention";
import { useTranslation } from "react-i18next";

import { MenuRow, useOpenMoreScreen } from "../../../components";
import { usePeriodLabel } from "./use-period-label";

export function RetentionRow(): ReactNode {
    const { t } = useTranslation("privacy");
    const openMoreScreen = useOpenMoreScreen();
    const formatPeriod = usePeriodLabel();
    const { data: policy } = useRetentionPolicy();

    function formatSummary({ mailDays, messageDays, trashDays }: RetentionPolicy): string {
        const hasOnePeriod =
            messageDays === mailDays && (messageDays !== null || trashDays === null);
        return hasOnePeriod ? formatPeriod(messageDays) : t("retention.limited");
    }

    return (
        <MenuRow
            icon="hourglass-outline"
            onPress={() => openMoreScreen({ screen: "Retention" })}
            title={t("retention.title")}
            value={policy && formatSummary(policy)}
        />
    );
}
