import type { ReactNode } from "react";

import { Pressable, View } from "react-native";

import { usePlatform } from "../../platform";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Sheet, type SheetProps } from "./Sheet";

interface OptionSheetProps<Value> extends Pick<SheetProps, "isOpen" | "onClose" | "title"> {
    onChange: (value: Value) => void;
    options: readonly { description?: string; label: string; value: Value }[];
    value: Value;
}

/** A single choice that closes when an option is pressed. */
export function OptionSheet<Value extends null | number | string | undefined>({
    onChange,
    options,
    value,
    ...props
}: OptionSheetProps<Value>): ReactNode {
    const { haptics } = usePlatform();
    return (
        <Sheet {...props}>
            {options.map((option) => (
                <Pressable
                    accessibilityHint={option.description}
                    aria-checked={option.value === value}
                    aria-label={option.label}
                    className="min-h-[50px] flex-row items-center gap-4 px-4 py-2 active:bg-surface-elevated"
                    key={String(option.value)}
                    onPress={() => {
                        haptics.play("selection");
                        props.onClose();
                        onChange(option.value);
                    }}
                    role="radio"
                >
                    <View className="flex-1">
                        <Text
                            className="font-normal"
                            tone={option.value === value ? "accent" : "body"}
                            variant="barTitle"
                        >
                            {option.label}
                        </Text>
                        {option.description !== undefined && (
                            <Text variant="caption">{option.description}</Text>
                        )}
                    </View>
                    {option.value === value && <Icon name="checkmark" size={22} tone="accent" />}
                </Pressable>
            ))}
        </Sheet>
    );
}
