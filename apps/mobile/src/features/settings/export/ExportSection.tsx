import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { MenuRow, Section, useOpenMoreScreen } from "../../../components";

export function ExportSection(): ReactNode {
    const { t } = useTranslation("privacy");
    const openMoreScreen = useOpenMoreScreen();
    return (
        <Section label={t("title")}>
            <MenuRow
                icon="download-outline"
                onPress={() => openMoreScreen({ screen: "Export" })}
                subtitle={t("export.summary")}
                title={t("export.title")}
            />
        </Section>
    );
}
