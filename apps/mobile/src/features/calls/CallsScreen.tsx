import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TitleHeader } from "../../components";

export function CallsScreen(): ReactNode {
    const { t } = useTranslation("calls");
    return (
        <Screen>
            <TitleHeader title={t("title")} />
            <EmptyState icon="videocam-outline" title={t("empty.title")} />
        </Screen>
    );
}
