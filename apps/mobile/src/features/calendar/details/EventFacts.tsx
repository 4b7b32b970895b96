import type { Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { parseEventTime } from "@kontor/client/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName, LinkedText, Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { useScheduleTexts } from "../use-schedule-texts";

export function EventFacts({ occurrence }: { occurrence: Occurrence }): ReactNode {
    const { t } = useTranslation("calendar");
    const { formatDate } = useFormats();
    const { getPeriodText, getReminderText, getRepeatText } = useScheduleTexts();
    const { event, location, title } = occurrence;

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
            <Fact icon="time-outline" text={getPeriodText(occurrence)} />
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
            <LinkedText className="flex-1" text={text} />
        </View>
    );
}
