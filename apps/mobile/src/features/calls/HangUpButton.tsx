import type { ReactNode } from "react";

import { View } from "react-native";

import { ControlButton } from "./DeviceButtons";

interface HangUpButtonProps {
    label: string;
    onPress: () => unknown;
    size?: number;
}

/** Ionicons has no hang-up glyph, so the round button turns its handset. */
export function HangUpButton({ size = 48, ...props }: HangUpButtonProps): ReactNode {
    return (
        <View className="overflow-hidden rounded-full">
            <View style={{ transform: [{ rotate: "135deg" }] }}>
                <ControlButton
                    icon="call"
                    iconSize={size / 2}
                    size={size}
                    variant="accent"
                    {...props}
                />
            </View>
        </View>
    );
}
