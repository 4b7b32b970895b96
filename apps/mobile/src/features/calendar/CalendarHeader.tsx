import type { ReactNode } from "react";

import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Chip, Icon, IconButton, Sheet, Text } from "../../components";
import { useFormats } from "../../i18n";
import { DeviceSyncSection } from "./DeviceSyncSection";
import { MonthPicker } from "./MonthPicker";

const MODES = ["day", "agenda"] as const;
/** The header width from which the longest month name fits. */
const LONG_TITLE_MIN_WIDTH = 375;

export type CalendarMode = (typeof MODES)[number];

interface CalendarHeaderProps {
    day: string;
    mode: CalendarMode;
    onCreate: () => void;
    onModeChange: (mode: CalendarMode) => void;
    onSelectDay: (day: string) => void;
}

export function CalendarHeader({
    day,
    mode,
    onCreate,
    onModeChange,
    onSelectDay,
}: CalendarHeaderProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { formatDateFields } = useFormats();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [width, setWidth] = useState(LONG_TITLE_MIN_WIDTH);
    const isNarrow = width < LONG_TITLE_MIN_WIDTH;
    const title = formatDateFields(
        day,
        dayjs().isSame(day, "year")
            ? { month: isNarrow ? "short" : "long" }
            : { month: "short", year: isNarrow ? "2-digit" : "numeric" },
    );

    return (
        <View
            className="min-h-[60px] flex-row items-center gap-1.5 pl-4 pr-3"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            <Pressable
                aria-label={t("chooseDate", { month: title })}
                className="min-h-11 flex-1 flex-row items-center gap-1 active:opacity-60"
                onPress={() => setIsPickerOpen(true)}
                role="button"
            >
                <Text
                    className="shrink capitalize"
                    maxFontSizeMultiplier={1}
                    numberOfLines={1}
                    variant="title"
                >
                    {title}
                </Text>
                <Icon name="chevron-down" size={16} tone="muted" />
            </Pressable>
            {MODES.map((option) => (
                <Chip
                    isSelected={option === mode}
                    key={option}
                    label={t(`mode.${option}`)}
                    onPress={() => onModeChange(option)}
                    role="radio"
                />
            ))}
            <IconButton icon="add" label={t("newEvent")} onPress={onCreate} variant="accent" />
            <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
                <MonthPicker
                    onSelect={(selectedDay) => {
                        setIsPickerOpen(false);
                        onSelectDay(selectedDay);
                    }}
                    selectedDay={day}
                />
                <View className="px-4 pt-5">
                    <DeviceSyncSection />
                </View>
            </Sheet>
        </View>
    );
}
