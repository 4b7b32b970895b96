import type { ReactNode } from "react";

import type { Tone } from "../theme";

import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

interface StatusBadgeProps {
    icon?: IconName;
    label: string;
    tone?: Tone;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
    if (count === 0) {
        return null;
    }
    return (
        <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
            <Text
                className="font-bold"
                maxFontSizeMultiplier={1.3}
                tone="onAccent"
                variant="metadata"
            >
                {count > MAX_DISPLAYED_COUNT ? `${String(MAX_DISPLAYED_COUNT)}+` : count}
            </Text>
        </View>
    );
}

export function StatusBadge({ icon, label, tone = "muted" }: StatusBadgeProps): ReactNode {
    return (
        <View className="flex-row items-center gap-1 rounded-full border border-border bg-surface px-2.5 py-1">
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <Text
                className="font-semibold"
                maxFontSizeMultiplier={1.5}
                tone={tone}
                variant="metadata"
            >
                {label}
            </Text>
        </View>
    );
}
