import type { ReactNode } from "react";

import { listWeekDays, toDay } from "@kontor/client/calendar";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "../../components";
import { useFormats } from "../../i18n";
import { usePlatform } from "../../platform";

interface DayCellProps {
    day: string;
    eventCount?: number;
    isMuted?: boolean;
    isSelected: boolean;
    onSelect: (day: string) => void;
}

export function DayCell({
    day,
    eventCount = 0,
    isMuted = false,
    isSelected,
    onSelect,
}: DayCellProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { formatDay } = useFormats();
    const { haptics } = usePlatform();
    const plainTone = isMuted ? "muted" : "primary";
    const tone = day === toDay(new Date()) ? "accent" : plainTone;
    return (
        <Pressable
            aria-checked={isSelected}
            aria-label={t("dayWithEvents", { count: eventCount, day: formatDay(day) })}
            className="h-11 flex-1 items-center gap-0.5 pt-0.5 active:opacity-60"
            onPress={() => {
                haptics.play("selection");
                onSelect(day);
            }}
            role="radio"
        >
            <View
                className={twMerge(
                    "h-8 w-8 items-center justify-center overflow-hidden rounded-full",
                    isSelected && "bg-accent",
                )}
            >
                <Text
                    maxFontSizeMultiplier={1.3}
                    tone={isSelected ? "onAccent" : tone}
                    variant="rowTitle"
                >
                    {dayjs(day).date()}
                </Text>
            </View>
            {eventCount > 0 && <View className="h-1 w-1 rounded-full bg-muted" />}
        </Pressable>
    );
}

export function WeekdayLabels(): ReactNode {
    const { formatDateFields } = useFormats();
    return (
        <View aria-hidden className="flex-row">
            {listWeekDays(toDay(new Date())).map((day) => (
                <Text
                    className="flex-1 text-center"
                    key={day}
                    maxFontSizeMultiplier={1.3}
                    variant="metadata"
                >
                    {formatDateFields(day, { weekday: "narrow" })}
                </Text>
            ))}
        </View>
    );
}
