import type { ReactNode } from "react";

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow, OptionSheet } from "../../components";
import { useAudiences } from "./use-audiences";

interface AudienceRowProps {
    onChange: (channelId: string | null) => void;
    value: string | null;
}

export function AudienceRow(props: AudienceRowProps): ReactNode {
    const { t } = useTranslation("tasks");
    const audiences = useAudiences();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <MenuRow
                icon="eye-outline"
                onPress={() => setIsOpen(true)}
                subtitle={audiences.find(({ value }) => value === props.value)?.label}
                title={t("audience.title")}
            />
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={audiences}
                title={t("audience.title")}
                {...props}
            />
        </>
    );
}
