import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TitleHeader } from "../../components";

export function CalendarScreen(): ReactNode {
    const { t } = useTranslation("calendar");
    return (
        <Screen>
            <TitleHeader title={t("title")} />
            <EmptyState icon="calendar-outline" title={t("empty.title")} />
        </Screen>
    );
}
