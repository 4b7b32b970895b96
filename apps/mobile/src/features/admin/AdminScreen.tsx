import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader, Screen } from "../../components";

export function AdminScreen(): ReactNode {
    const { t } = useTranslation("admin");
    return (
        <Screen>
            <BarHeader title={t("title")} />
        </Screen>
    );
}
