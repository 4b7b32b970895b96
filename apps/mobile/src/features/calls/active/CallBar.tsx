import type { ReactNode } from "react";

import type { ActiveCall } from "./active-call-context";

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Icon, IconButton, Text } from "../../../components";
import { HangUpButton } from "../HangUpButton";
import { useCallStatus } from "./use-call-status";

export const CALL_BAR_HEIGHT = 52;

/** The minimised call. */
export function CallBar({ call: { session, title } }: { call: ActiveCall }): ReactNode {
    const { t } = useTranslation("calls");
    const navigation = useNavigation();
    const { left, right, top } = useSafeAreaInsets();
    const status = useCallStatus(session);
    const { camera, isMicrophoneOn, screen } = useStore(session.localMedia.store);
    const waitingCount = useStore(session.store, ({ room }) => room?.waitingGuests.length ?? 0);
    const activity = screen ? t("screen.sharing") : status;

    return (
        <View
            className="absolute inset-x-0 top-0 flex-row items-center border-b border-accent-border bg-accent-tint"
            style={{
                height: top + CALL_BAR_HEIGHT,
                paddingLeft: left,
                paddingRight: right + 8,
                paddingTop: top,
            }}
        >
            <Pressable
                aria-label={t("returnTo", { title })}
                className="h-full flex-1 flex-row items-center gap-3 pl-4 active:opacity-60"
                onPress={() => navigation.navigate("CallRoom", undefined, { pop: true })}
                role="button"
            >
                <Icon name={camera ? "videocam" : "call"} size={18} tone="accent" />
                <View className="flex-1">
                    <Text maxFontSizeMultiplier={1.3} numberOfLines={1} variant="rowTitle">
                        {title}
                    </Text>
                    <Text
                        maxFontSizeMultiplier={1.3}
                        numberOfLines={1}
                        tone="accent"
                        variant="metadata"
                    >
                        {waitingCount > 0
                            ? t("lobby.waitingCount", { count: waitingCount })
                            : activity}
                    </Text>
                </View>
            </Pressable>
            <IconButton
                icon={isMicrophoneOn ? "mic" : "mic-off"}
                iconSize={18}
                label={t(isMicrophoneOn ? "controls.mute" : "controls.unmute")}
                onPress={() => session.localMedia.setMicrophoneOn(!isMicrophoneOn)}
                variant={isMicrophoneOn ? "outline" : "inverse"}
            />
            <HangUpButton label={t("controls.leave")} onPress={session.leave} size={36} />
        </View>
    );
}
