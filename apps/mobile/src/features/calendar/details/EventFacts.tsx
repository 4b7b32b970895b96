import type { Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { getLastDay, parseEventTime, toDay } from "@kontor/client/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { useScheduleTexts } from "../use-schedule-texts";

export function EventFacts({ occurrence }: { occurrence: Occurrence }): ReactNode {
    const { t } = useTranslation("calendar");
    const { formatDate, formatDateTime, formatDay, formatTime, formatWeekdayDate } = useFormats();
    const { getReminderText, getRepeatText } = useScheduleTexts();
    const { end, event, isAllDay, location, start, title } = occurrence;

    function getTimeText(): string {
        const lastDay = getLastDay(occurrence);
        if (toDay(start) === lastDay) {
            const times = isAllDay ? t("allDay") : `${formatTime(start)}–${formatTime(end)}`;
            return `${formatDay(start)} · ${times}`;
        }
        return isAllDay
            ? `${formatWeekdayDate(start)} – ${formatWeekdayDate(lastDay)}`
            : `${formatDateTime(start)} – ${formatDateTime(end)}`;
    }

    function getSeriesText(): string {
        const repeat = event.repeat
            ? getRepeatText(event.repeat, parseEventTime(event.start, event.isAllDay))
            : t("repeat.custom");
        return event.repeatUntil
            ? t("repeat.withEnd", { date: formatDate(event.repeatUntil), repeat })
            : repeat;
    }

    return (
        <View className="gap-2.5">
            <Text className="pb-1" role="heading" selectable variant="heading">
                {title}
            </Text>
            <Fact icon="time-outline" text={getTimeText()} />
            {event.isRecurring && <Fact icon="repeat-outline" text={getSeriesText()} />}
            {location !== "" && <Fact icon="location-outline" text={location} />}
            {event.reminderMinutes !== null && (
                <Fact icon="notifications-outline" text={getReminderText(event.reminderMinutes)} />
            )}
        </View>
    );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
    return (
        <View className="flex-row gap-2.5">
            <Icon name={icon} tone="muted" />
            <Text className="flex-1" selectable>
                {text}
            </Text>
        </View>
    );
}
