import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader, Screen } from "../../components";

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation("settings");
    return (
        <Screen>
            <BarHeader title={t("title")} />
        </Screen>
    );
}
