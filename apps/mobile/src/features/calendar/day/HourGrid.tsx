import type { ReactNode } from "react";

import { getMinuteOfDay } from "@kontor/client/calendar";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { getMinuteOffset, HOUR_HEIGHT } from "./scale";

/** The hours of a day without a clock change. */
const HOURS = Array.from({ length: 24 }, (_, hour) => new Date(2001, 0, 1, hour));
/** The current time replaces an hour label that is closer than this. */
const LABEL_CLEARANCE_MINUTES = 14;

interface HourGridProps {
    currentMinute: number | null;
    onSelectHour: (hour: number) => void;
}

export function HourGrid({ currentMinute, onSelectHour }: HourGridProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { formatTime } = useFormats();
    return HOURS.map((time, hour) => (
        <View className="flex-row" key={hour} style={{ height: HOUR_HEIGHT }}>
            <Text
                aria-hidden
                className="-mt-2 w-16 pr-2 text-right"
                maxFontSizeMultiplier={1}
                variant="metadata"
            >
                {Math.abs(hour * 60 - (currentMinute ?? Infinity)) >= LABEL_CLEARANCE_MINUTES &&
                    formatTime(time)}
            </Text>
            <Pressable
                aria-label={t("newEventAt", { time: formatTime(time) })}
                className="flex-1 border-t border-border active:bg-surface-elevated"
                onPress={() => onSelectHour(hour)}
                role="button"
            />
        </View>
    ));
}

export function CurrentTimeLine({ now }: { now: Date }): ReactNode {
    const { formatTime } = useFormats();
    return (
        <View
            aria-hidden
            className="pointer-events-none absolute left-0 right-0 -mt-2 flex-row items-center"
            style={{ top: getMinuteOffset(getMinuteOfDay(now)) }}
        >
            <Text
                className="w-16 pr-2 text-right font-bold"
                maxFontSizeMultiplier={1}
                numberOfLines={1}
                tone="accent"
                variant="metadata"
            >
                {formatTime(now)}
            </Text>
            <View className="h-0.5 flex-1 bg-accent" />
        </View>
    );
}
