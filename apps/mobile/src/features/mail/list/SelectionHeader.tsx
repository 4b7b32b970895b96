import type { ReactNode } from "react";

import type { MailSelection } from "../use-mail-actions";

import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader } from "../../../components";
import { usePlatform } from "../../../platform";
import { MailActionButtons } from "../MailActionButtons";

interface SelectionHeaderProps {
    mails: MailSelection;
    onClear: () => void;
    onSelectAll: () => void;
}

export function SelectionHeader({ mails, onClear, onSelectAll }: SelectionHeaderProps): ReactNode {
    const { t } = useTranslation("mail");
    const { backButton } = usePlatform();
    useFocusEffect(useCallback(() => backButton.intercept(onClear), [backButton, onClear]));
    return (
        <BarHeader
            actions={
                <MailActionButtons
                    extraActions={[
                        { icon: "checkmark-done", label: t("selection.all"), onPress: onSelectAll },
                    ]}
                    mails={mails}
                    onDone={onClear}
                />
            }
            backKind="close"
            onBack={onClear}
            title={t("selection.count", { count: mails.length })}
        />
    );
}
