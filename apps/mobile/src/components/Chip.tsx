import type { ReactNode } from "react";

import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
    accessibilityLabel?: string;
    isSelected?: boolean;
    label: string;
    onPress: () => void;
    role?: "button" | "radio";
    trailingIcon?: IconName;
}

export function Chip({
    accessibilityLabel,
    isSelected = false,
    label,
    onPress,
    role = "button",
    trailingIcon,
}: ChipProps): ReactNode {
    const tone = isSelected ? "accent" : "body";
    return (
        <Pressable
            aria-checked={role === "radio" ? isSelected : undefined}
            aria-label={accessibilityLabel ?? label}
            className="min-h-11 min-w-11 justify-center active:opacity-60"
            onPress={onPress}
            role={role}
        >
            <View
                className={twMerge(
                    "min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1",
                    isSelected ? "border-accent-border bg-accent-tint" : "border-border bg-surface",
                )}
            >
                <Text
                    className="shrink font-semibold"
                    numberOfLines={1}
                    tone={tone}
                    variant="caption"
                >
                    {label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
            </View>
        </Pressable>
    );
}
