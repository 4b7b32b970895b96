import type { ReactNode } from "react";

import { Pressable, ScrollView, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { usePlatform } from "../platform";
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

interface FilterChipsProps<Value> {
    /** Further chips, rendered after `options`. */
    children?: ReactNode;
    onChange: (value: Value) => void;
    options: readonly { label: string; value: Value }[];
    value: Value;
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

/** A horizontally scrolling row of chips that includes the screen's edge padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
    return (
        <View>
            <ScrollView
                contentContainerClassName="gap-1.5 px-4 py-1"
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
            >
                {children}
            </ScrollView>
        </View>
    );
}

export function FilterChips<Value extends string>({
    children,
    onChange,
    options,
    value,
}: FilterChipsProps<Value>): ReactNode {
    const { haptics } = usePlatform();
    return (
        <ChipRow>
            {options.map((option) => (
                <Chip
                    isSelected={option.value === value}
                    key={option.value}
                    label={option.label}
                    onPress={() => {
                        haptics.play("selection");
                        onChange(option.value);
                    }}
                    role="radio"
                />
            ))}
            {children}
        </ChipRow>
    );
}
