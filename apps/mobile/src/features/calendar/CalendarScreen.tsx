import type { ReactNode } from "react";

import { getDefaultStart, toDay, useCalendarDays } from "@kontor/client/calendar";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, OfflineBanner, QueryFallback, Screen } from "../../components";
import { AgendaList } from "./AgendaList";
import { CalendarHeader, type CalendarMode } from "./CalendarHeader";
import { DayView } from "./day/DayView";
import { useCurrentMinute } from "./use-current-minute";
import { WeekStrip } from "./WeekStrip";

export function CalendarScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useCurrentMinute();
    const today = toDay(now);
    const [mode, setMode] = useState<CalendarMode>("day");
    const [selectedDay, setSelectedDay] = useState<string | null>(null);
    const day = selectedDay ?? today;
    const calendar = useCalendarDays(day);
    const { occurrencesByDay } = calendar;

    function openNewEvent(start = getDefaultStart(day)): void {
        navigation.navigate("NewEvent", { start: start.toISOString() });
    }

    return (
        <Screen>
            <CalendarHeader
                day={day}
                mode={mode}
                onCreate={() => openNewEvent()}
                onModeChange={setMode}
                onSelectDay={setSelectedDay}
            />
            <WeekStrip day={day} occurrencesByDay={occurrencesByDay} onSelect={setSelectedDay} />
            <OfflineBanner />
            {!occurrencesByDay && <QueryFallback query={calendar} />}
            {occurrencesByDay && mode === "day" && (
                <DayView
                    day={day}
                    now={now}
                    occurrences={occurrencesByDay.get(day) ?? []}
                    onCreate={openNewEvent}
                    onSelectDay={setSelectedDay}
                />
            )}
            {occurrencesByDay && mode === "agenda" && (
                <AgendaList
                    calendar={calendar}
                    firstDay={day}
                    key={day}
                    now={now}
                    onCreate={() => openNewEvent()}
                    onSelectDay={setSelectedDay}
                />
            )}
            {day !== today && (
                <View className="absolute bottom-2 right-4">
                    <Chip isSelected label={t("today")} onPress={() => setSelectedDay(null)} />
                </View>
            )}
        </Screen>
    );
}
