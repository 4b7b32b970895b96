import type { ReactNode } from "react";

import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { useCopyText } from "../use-copy-text";

interface KeyRowProps {
    /** Adds a copy button with this accessibility label. */
    copyLabel?: string;
    /** For a short code that is read aloud. */
    isLarge?: boolean;
    value: string;
}

/** A key reference, fingerprint, code or link in monospace. */
export function KeyRow({ copyLabel, isLarge = false, value }: KeyRowProps): ReactNode {
    const copyText = useCopyText();
    return (
        <View className="flex-row items-center rounded-input border border-border bg-surface-elevated">
            <Text
                className={twMerge(
                    "min-w-0 flex-1 px-3 py-2",
                    isLarge && "py-3.5 text-[19px] leading-[26px]",
                )}
                selectable
                variant="mono"
            >
                {value}
            </Text>
            {copyLabel !== undefined && (
                <IconButton
                    icon="copy-outline"
                    iconSize={18}
                    label={copyLabel}
                    onPress={() => copyText(value)}
                    tone="muted"
                />
            )}
        </View>
    );
}
