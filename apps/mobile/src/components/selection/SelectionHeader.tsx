import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../platform";
import { BarHeader } from "../layout/BarHeader";

interface SelectionHeaderProps {
    actions: ReactNode;
    count: number;
    onClear: () => void;
}

/** Replaces a list's header during a selection, which its close button and Android's back button end. */
export function SelectionHeader({ actions, count, onClear }: SelectionHeaderProps): ReactNode {
    const { t } = useTranslation();
    const { backButton } = usePlatform();
    useFocusEffect(useCallback(() => backButton.intercept(onClear), [backButton, onClear]));
    return (
        <BarHeader
            actions={actions}
            backKind="close"
            onBack={onClear}
            title={t("selection.count", { count })}
        />
    );
}
