import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { OptionRow, Section } from "../../components";
import { languages } from "../../i18n";
import { usePreferences } from "../../preferences";

const THEMES = ["dark", "light", "system"] as const;

export function AppearanceSection(): ReactNode {
    const { t } = useTranslation("settings");
    const { language, setPreferences, theme } = usePreferences();
    return (
        <Section label={t("appearance.title")}>
            <OptionRow
                icon="contrast-outline"
                onChange={(value) => setPreferences({ theme: value })}
                options={THEMES.map((value) => ({ label: t(`appearance.${value}`), value }))}
                title={t("appearance.theme")}
                value={theme}
            />
            <OptionRow
                icon="language-outline"
                onChange={(value) => setPreferences({ language: value })}
                options={[
                    { label: t("appearance.system"), value: "system" },
                    ...languages.map(({ code, name }) => ({ label: name, value: code })),
                ]}
                title={t("appearance.language")}
                value={language}
            />
        </Section>
    );
}
