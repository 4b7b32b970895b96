import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../overlays/ConfirmProvider";

/**
 * Asks for confirmation before the screen closes while `hasChanges` is true.
 * Call `disableGuard` after a successful save, before navigating.
 */
export function useDiscardGuard(hasChanges: boolean): { disableGuard: () => void } {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isDisabledRef = useRef(false);

    usePreventRemove(hasChanges, ({ data }) => {
        if (isDisabledRef.current) {
            navigation.dispatch(data.action);
            return;
        }
        void confirm({
            cancelLabel: t("discardChanges.keepEditing"),
            confirmLabel: t("discard"),
            message: t("discardChanges.message"),
            title: t("discardChanges.title"),
        }).then((isConfirmed) => {
            if (isConfirmed) {
                navigation.dispatch(data.action);
            }
        });
    });

    return {
        disableGuard: () => {
            isDisabledRef.current = true;
        },
    };
}
