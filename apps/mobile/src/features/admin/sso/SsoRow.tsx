import type { ReactNode } from "react";

import { useSso } from "@kontor/client/admin";
import { useTranslation } from "react-i18next";

import { MenuRow, useOpenMoreScreen } from "../../../components";

export function SsoRow(): ReactNode {
    const { t } = useTranslation("sso");
    const openMoreScreen = useOpenMoreScreen();
    const { data: sso } = useSso();
    return (
        <MenuRow
            icon="finger-print-outline"
            onPress={() => openMoreScreen({ screen: "Sso" })}
            subtitle={sso && (sso.provider ? new URL(sso.provider.issuer).host : t("notSetUp"))}
            title={t("title")}
            value={sso && t(sso.ssoEnabled ? "on" : "off")}
            valueTone={sso?.ssoEnabled ? "success" : "muted"}
        />
    );
}
