import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";
import { twMerge } from "tailwind-merge";

import { Card } from "../rows/Card";

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder whose size and radius come from `className`. */
export function Skeleton({ className }: { className: string }): ReactNode {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);
    return (
        <Animated.View style={pulseStyle}>
            <View className={twMerge("rounded bg-border", className)} />
        </Animated.View>
    );
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactNode {
    const { t } = useTranslation();
    return (
        <View
            accessible
            aria-label={t("loading")}
            className="gap-2 px-4 py-2"
            role="progressbar"
            tabIndex={0}
        >
            {Array.from({ length: rowCount }, (_, index) => (
                <Card className="flex-row items-center gap-3 py-2.5" key={index}>
                    <Skeleton className="h-10 w-10 rounded-full" />
                    <View className="flex-1 gap-2">
                        <Skeleton className={index % 2 === 0 ? "h-3 w-2/5" : "h-3 w-3/5"} />
                        <Skeleton className="h-2.5 w-4/5" />
                    </View>
                </Card>
            ))}
        </View>
    );
}
