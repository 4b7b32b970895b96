import type { RoomState } from "@kontor/client/api";
import type { CallSession } from "@kontor/client/calls";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useBottomInset, useToast } from "../../../components";
import { ControlButton, DeviceButtons } from "../DeviceButtons";
import { HangUpButton } from "../HangUpButton";

interface ControlBarProps {
    onOpenList: () => void;
    room: RoomState | null;
    session: CallSession;
}

export function ControlBar({ onOpenList, room, session }: ControlBarProps): ReactNode {
    const { t } = useTranslation(["calls", "errors"]);
    const { showToast } = useToast();
    const bottomInset = useBottomInset();
    const { localMedia } = session;
    const isSharing = useStore(localMedia.store, (state) => state.screen !== null);
    const isAdmitted = room?.self.isAdmitted ?? false;

    async function startSharing(): Promise<void> {
        const presenter = room?.participants.find(({ isSharingScreen }) => isSharingScreen);
        if (presenter && presenter.id !== room?.self.participantId) {
            showToast(t("errors:screen_in_use"));
            return;
        }
        await localMedia.setScreenOn(true);
        if (localMedia.store.getState().failures.screen === "unavailable") {
            showToast(t("screen.unavailable"));
        }
    }

    return (
        <View
            className="w-full max-w-[440px] flex-row justify-evenly self-center pt-2"
            style={{ paddingBottom: bottomInset + 12 }}
        >
            <DeviceButtons localMedia={localMedia} />
            <ControlButton
                icon={isSharing ? "stop" : "share-outline"}
                isDisabled={!isAdmitted}
                label={t(isSharing ? "screen.stop" : "screen.start")}
                onPress={isSharing ? () => localMedia.setScreenOn(false) : startSharing}
                variant={isSharing ? "inverse" : "filled"}
            />
            <ControlButton
                icon="people"
                isDisabled={!isAdmitted}
                label={t("participants.title")}
                onPress={onOpenList}
            />
            <HangUpButton label={t("controls.leave")} onPress={session.leave} />
        </View>
    );
}
