import type { ReactNode } from "react";

import type { Tone } from "../theme";

import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
    count: number;
    isMuted?: boolean;
}

interface StatusBadgeProps {
    icon?: IconName;
    label: string;
    tone?: Tone;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, isMuted = false }: CountBadgeProps): ReactNode {
    if (count === 0) {
        return null;
    }
    return (
        <View
            className={twMerge(
                "min-h-5 min-w-5 items-center justify-center rounded-full px-1.5",
                isMuted ? "bg-border" : "bg-accent",
            )}
        >
            <Text
                className="font-bold"
                maxFontSizeMultiplier={1.3}
                tone={isMuted ? "body" : "onAccent"}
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
