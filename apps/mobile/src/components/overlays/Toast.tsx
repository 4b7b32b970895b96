import type { ReactNode } from "react";

import { Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeScope, TRANSITION_DURATION_MS, useOverlayScheme } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { useAnnouncement } from "../use-announcement";

/** Keeps the toast above the tab bar or the message composer. */
const BOTTOM_OFFSET = 76;

export interface ToastContent {
    action?: { label: string; onPress: () => unknown };
    isError: boolean;
    message: string;
}

export function Toast({
    action,
    isError,
    message,
    onActionPress,
}: ToastContent & { onActionPress: () => void }): ReactNode {
    const insets = useSafeAreaInsets();
    const keyboard = useKeyboardState();
    const scheme = useOverlayScheme();
    useAnnouncement(message);
    return (
        <Animated.View
            entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
            exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
            style={{
                bottom: Math.max(insets.bottom, keyboard.height) + BOTTOM_OFFSET,
                left: 16,
                pointerEvents: action ? "auto" : "none",
                position: "absolute",
                right: 16,
            }}
        >
            <ThemeScope className="w-full" scheme={scheme}>
                <View
                    className="min-h-12 flex-row items-center gap-2.5 rounded-row border border-border-strong bg-surface-elevated px-3.5"
                    role={isError ? "alert" : "status"}
                >
                    <Icon
                        name={isError ? "alert-circle" : "information-circle-outline"}
                        tone={isError ? "accent" : "muted"}
                    />
                    <Text className="flex-1 py-3" tone="primary">
                        {message}
                    </Text>
                    {action && (
                        <Pressable
                            className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
                            onPress={onActionPress}
                            role="button"
                        >
                            <Text tone="accent" variant="rowTitle">
                                {action.label}
                            </Text>
                        </Pressable>
                    )}
                </View>
            </ThemeScope>
        </Animated.View>
    );
}
