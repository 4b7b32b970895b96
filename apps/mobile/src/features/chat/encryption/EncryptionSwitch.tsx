import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Section, SwitchRow } from "../../../components";

interface EncryptionSwitchProps {
    hint: string;
    onChange: (e2e: boolean) => void;
    value: boolean;
}

export function EncryptionSwitch({ hint, onChange, value }: EncryptionSwitchProps): ReactNode {
    const { t } = useTranslation("encryption");
    return (
        <Section hint={hint}>
            <SwitchRow
                icon={value ? "lock-closed-outline" : "lock-open-outline"}
                iconTone={value ? "success" : undefined}
                onChange={onChange}
                title={t("title")}
                value={value}
            />
        </Section>
    );
}
