import type { ActiveCall } from "../active/active-call-context";

import { useFocusEffect, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useConfirm } from "../../../components";

/** Closes the screen after "Leave". A guest has no other screen, so going back means leaving. */
export function useRoomExit({ isGuest, session }: ActiveCall): void {
    const { t } = useTranslation("calls");
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isClosed = useStore(session.store, (state) => state.phase === "closed");
    const hasLeft = useStore(session.store, (state) => state.closeCode === null) && isClosed;

    async function confirmLeave(): Promise<void> {
        const confirmLabel = t("controls.leave");
        if (await confirm({ confirmLabel, message: t("leave.message"), title: t("leave.title") })) {
            await session.leave();
        }
    }

    usePreventRemove(isGuest && !isClosed, () => void confirmLeave());
    useFocusEffect(
        useCallback(() => {
            if (hasLeft) navigation.goBack();
        }, [hasLeft, navigation]),
    );
}
