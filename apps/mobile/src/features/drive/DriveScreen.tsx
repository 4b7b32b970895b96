import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, TitleHeader } from "../../components";

export function DriveScreen(): ReactNode {
    const { t } = useTranslation("drive");
    return (
        <Screen>
            <TitleHeader title={t("title")} />
            <EmptyState icon="folder-outline" title={t("empty.title")} />
        </Screen>
    );
}
