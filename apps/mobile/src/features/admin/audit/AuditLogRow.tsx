import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { MenuRow, useOpenMoreScreen } from "../../../components";

export function AuditLogRow(): ReactNode {
    const { t } = useTranslation("audit");
    const openMoreScreen = useOpenMoreScreen();
    return (
        <MenuRow
            icon="receipt-outline"
            onPress={() => openMoreScreen({ screen: "AuditLog" })}
            title={t("title")}
        />
    );
}
