import type { ActiveCall } from "./active-call-context";

import { ApiError } from "@kontor/client/api";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { ActiveCallContext } from "./active-call-context";
import { CALL_BAR_HEIGHT, CallBar } from "./CallBar";

/** Holds the device's one call above the navigator, so that it continues on every screen. */
export function CallProvider({ children }: { children: ReactNode }): ReactNode {
    const { showError } = useToast();
    const insets = useSafeAreaInsets();
    const [call, setCall] = useState<ActiveCall | null>(null);
    const [isRoomVisible, setIsRoomVisible] = useState(false);
    const isMinimised = call !== null && !isRoomVisible;

    useEffect(
        () =>
            call?.session.store.subscribe(({ closeCode, phase }) => {
                if (phase !== "closed") return;
                setCall((current) => (current === call ? null : current));
                if (closeCode !== null && !isRoomVisible) showError(new ApiError(closeCode));
            }),
        [call, isRoomVisible, showError],
    );

    const contextValue = useMemo(() => ({ call, setCall, setIsRoomVisible }), [call]);
    // Screens treat the bar as part of the status bar, so that their keyboard offsets stay valid.
    const screenInsets = useMemo(
        () => ({ ...insets, top: insets.top + (isMinimised ? CALL_BAR_HEIGHT : 0) }),
        [insets, isMinimised],
    );

    return (
        <ActiveCallContext value={contextValue}>
            <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
            {call && <CallResources session={call.session} />}
            {isMinimised && <CallBar call={call} />}
        </ActiveCallContext>
    );
}

/** Holds the session, the audio session and the foreground service while it is mounted. */
function CallResources({ session }: Pick<ActiveCall, "session">): ReactNode {
    const { t } = useTranslation("calls");
    const { callAudio, foregroundService, ScreenCapturePicker } = usePlatform();
    const hasMicrophone = useStore(session.localMedia.store, (state) => state.microphone !== null);

    useEffect(() => {
        const stopAudioSession = callAudio.startSession();
        return () => {
            void session.leave();
            stopAudioSession();
        };
    }, [callAudio, session]);

    useEffect(
        () =>
            foregroundService.startActivity({
                text: t("notification.text"),
                title: t("notification.title"),
                types: hasMicrophone ? ["mediaPlayback", "microphone"] : ["mediaPlayback"],
            }),
        [foregroundService, hasMicrophone, t],
    );

    return <ScreenCapturePicker />;
}
