import type { ReactNode } from "react";

import { View } from "react-native";

interface ProgressBarProps {
    label: string;
    /** From 0 to 1. */
    progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
    return (
        <View
            accessible
            aria-label={label}
            aria-valuemax={100}
            aria-valuemin={0}
            aria-valuenow={Math.round(progress * 100)}
            className="h-[3px] flex-row overflow-hidden rounded-full bg-border"
            role="progressbar"
        >
            <View className="bg-accent" style={{ flexGrow: progress }} />
            <View style={{ flexGrow: 1 - progress }} />
        </View>
    );
}
