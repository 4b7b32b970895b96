import type { Occurrence } from "@kontor/client/calendar";

import { getLastDay, toDay } from "@kontor/client/calendar";
import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../i18n";
import { useScheduleTexts } from "./use-schedule-texts";

const JOIN_LEAD_MINUTES = 30;

interface OccurrenceSummary {
    /** Set shortly before and during a meeting that has a call. */
    joinCall?: () => void;
    openDetails: () => void;
    /** "10:00–11:00 · Ward 4" */
    subtitle: string;
}

/** What the day view and the agenda show for `occurrence`. */
export function useOccurrenceSummary(occurrence: Occurrence, now: Date): OccurrenceSummary {
    const { t } = useTranslation("calendar");
    const { formatTime } = useFormats();
    const { getPeriodText } = useScheduleTexts();
    const navigation = useNavigation();
    const { end, event, isAllDay, location, recurrenceId, response, start } = occurrence;
    const { callId } = event;
    const minutesToStart = Math.ceil(dayjs(start).diff(now, "minute", true));
    const isImminent = !isAllDay && minutesToStart <= JOIN_LEAD_MINUTES && end > now;

    function getTimeText(): string {
        if (isAllDay) return t("allDay");
        return toDay(start) === getLastDay(occurrence)
            ? `${formatTime(start)}–${formatTime(end)}`
            : getPeriodText(occurrence);
    }

    function getStatusText(): string {
        if (response !== "yes") return t(`response.${response}`);
        if (isImminent && minutesToStart > 0) return t("startsIn", { minutes: minutesToStart });
        return location === "" && callId !== null ? t("videoCall") : location;
    }

    const isJoinable = isImminent && callId !== null && response !== "no";
    return {
        joinCall: isJoinable ? () => navigation.navigate("Call", { callId }) : undefined,
        openDetails: () => navigation.navigate("EventDetails", { eventId: event.id, recurrenceId }),
        subtitle: [getTimeText(), getStatusText()].filter(Boolean).join(" · "),
    };
}
