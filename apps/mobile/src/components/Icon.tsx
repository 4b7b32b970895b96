import type { ReactNode } from "react";

import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { type Tone, tones, useTheme } from "../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    /** Without a label, the icon is decorative and hidden from screen readers. */
    label?: string;
    name: IconName;
    size?: number;
    tone?: Tone;
}

export function Icon({ label, name, size = 20, tone = "body" }: IconProps): ReactNode {
    const { colors } = useTheme();
    const glyph = (
        <Ionicons aria-hidden color={colors[tones[tone].token]} name={name} size={size} />
    );
    if (label === undefined) {
        return glyph;
    }
    return (
        <View accessible aria-label={label} role="img">
            {glyph}
        </View>
    );
}

/** An icon on a bordered square whose side is `size`. */
export function IconBadge({ size = 34, ...props }: IconProps): ReactNode {
    return (
        <View
            className="items-center justify-center rounded-row border border-border-strong bg-surface-elevated"
            style={{ height: size, width: size }}
        >
            <Icon size={Math.round(size * 0.52)} {...props} />
        </View>
    );
}
