import type { CalendarDays } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { addDays, listWeekDays } from "@kontor/client/calendar";
import { View } from "react-native";

import { DayCell, WeekdayLabels } from "./DayCell";
import { SwipeArea } from "./SwipeArea";

interface WeekStripProps extends Pick<CalendarDays, "occurrencesByDay"> {
    day: string;
    onSelect: (day: string) => void;
}

export function WeekStrip({ day, occurrencesByDay, onSelect }: WeekStripProps): ReactNode {
    return (
        <SwipeArea onSwipe={(step) => onSelect(addDays(day, step * 7))}>
            <View className="border-b border-border px-2 pb-1">
                <WeekdayLabels />
                <View className="flex-row">
                    {listWeekDays(day).map((weekDay) => (
                        <DayCell
                            day={weekDay}
                            eventCount={occurrencesByDay?.get(weekDay)?.length}
                            isSelected={weekDay === day}
                            key={weekDay}
                            onSelect={onSelect}
                        />
                    ))}
                </View>
            </View>
        </SwipeArea>
    );
}
