import type { EventRepeat } from "@kontor/client/api";
import type { Occurrence } from "@kontor/client/calendar";

import { getLastDay, toDay } from "@kontor/client/calendar";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../i18n";

const MINUTES_PER_DAY = 24 * 60;

interface ScheduleTexts {
    /** "Today · 10:00–11:00", or both ends of an event that covers several days. */
    getPeriodText: (period: Pick<Occurrence, "end" | "isAllDay" | "start">) => string;
    getReminderText: (minutes: number | null) => string;
    getRepeatText: (repeat: EventRepeat | null, start: Date) => string;
}

export function useScheduleTexts(): ScheduleTexts {
    const { t } = useTranslation("calendar");
    const { formatDateFields, formatDateTime, formatDay, formatTime, formatWeekdayDate } =
        useFormats();
    return {
        getPeriodText({ end, isAllDay, start }) {
            const lastDay = getLastDay({ end, start });
            if (toDay(start) === lastDay) {
                const times = isAllDay ? t("allDay") : `${formatTime(start)}–${formatTime(end)}`;
                return `${formatDay(start)} · ${times}`;
            }
            return isAllDay
                ? `${formatWeekdayDate(start)} – ${formatWeekdayDate(lastDay)}`
                : `${formatDateTime(start)} – ${formatDateTime(end)}`;
        },
        getReminderText(minutes) {
            if (minutes === null) return t("reminder.none");
            if (minutes === 0) return t("reminder.atStart");
            if (minutes % MINUTES_PER_DAY === 0)
                return t("reminder.days", { count: minutes / MINUTES_PER_DAY });
            if (minutes % 60 === 0) return t("reminder.hours", { count: minutes / 60 });
            return t("reminder.minutes", { minutes });
        },
        getRepeatText: (repeat, start) =>
            t(`repeat.${repeat ?? "none"}`, {
                weekday: formatDateFields(start, { weekday: "long" }),
            }),
    };
}
