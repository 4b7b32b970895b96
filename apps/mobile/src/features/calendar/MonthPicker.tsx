import type { ReactNode } from "react";

import { listMonthWeeks, toDay, useCalendarDays } from "@kontor/client/calendar";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "../../components";
import { useFormats } from "../../i18n";
import { DayCell, WeekdayLabels } from "./DayCell";

interface MonthPickerProps {
    onSelect: (day: string) => void;
    selectedDay: string;
}

export function MonthPicker({ onSelect, selectedDay }: MonthPickerProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { formatDateFields } = useFormats();
    const [monthOffset, setMonthOffset] = useState(0);
    const month = toDay(dayjs(selectedDay).startOf("month").add(monthOffset, "month"));
    const { occurrencesByDay } = useCalendarDays(month);

    return (
        <View className="px-2">
            <View className="flex-row items-center pb-2 pl-2">
                <Text className="flex-1 capitalize" role="heading" variant="heading">
                    {formatDateFields(month, { month: "long", year: "numeric" })}
                </Text>
                <IconButton
                    icon="chevron-back"
                    label={t("previousMonth")}
                    onPress={() => setMonthOffset(monthOffset - 1)}
                />
                <IconButton
                    icon="chevron-forward"
                    label={t("nextMonth")}
                    onPress={() => setMonthOffset(monthOffset + 1)}
                />
            </View>
            <WeekdayLabels />
            {listMonthWeeks(month).map((week) => (
                <View className="flex-row" key={week[0]}>
                    {week.map((day) => (
                        <DayCell
                            day={day}
                            eventCount={occurrencesByDay?.get(day)?.length}
                            isMuted={!dayjs(day).isSame(month, "month")}
                            isSelected={day === selectedDay}
                            key={day}
                            onSelect={onSelect}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}
