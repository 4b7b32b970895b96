import type { EventRepeat } from "@kontor/client/api";

import { useTranslation } from "react-i18next";

import { useFormats } from "../../i18n";

const MINUTES_PER_DAY = 24 * 60;

interface ScheduleTexts {
    getReminderText: (minutes: number | null) => string;
    getRepeatText: (repeat: EventRepeat | null, start: Date) => string;
}

export function useScheduleTexts(): ScheduleTexts {
    const { t } = useTranslation("calendar");
    const { formatDateFields } = useFormats();
    return {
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
