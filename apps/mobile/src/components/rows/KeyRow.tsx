import type { ReactNode } from "react";

import { View } from "react-native";

import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { useCopyText } from "../use-copy-text";

interface KeyRowProps {
    /** Adds a copy button with this accessibility label. */
    copyLabel?: string;
    value: string;
}

/** A key reference, fingerprint, code or link in monospace. */
export function KeyRow({ copyLabel, value }: KeyRowProps): ReactNode {
    const copyText = useCopyText();
    return (
        <View className="flex-row items-center rounded-input border border-border bg-surface-elevated">
            <Text className="min-w-0 flex-1 px-3 py-2" selectable variant="mono">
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
