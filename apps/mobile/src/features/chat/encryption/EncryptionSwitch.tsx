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
                icon="lock-closed-outline"
                iconTone="success"
                onChange={onChange}
                title={t("title")}
                value={value}
            />
        </Section>
    );
}
