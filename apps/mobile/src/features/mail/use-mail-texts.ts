import type { MailSummary } from "@kontor/client/api";

import { getLastDay, parseEventTime, toDay } from "@kontor/client/calendar";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../i18n";

interface MailTexts {
    formatEventTime: (time: NonNullable<MailSummary["eventTime"]>) => string;
    getSubject: (mail: MailSummary) => string;
}

export function useMailTexts(): MailTexts {
    const { t } = useTranslation("mail");
    const { formatDateTime, formatDay, formatTime } = useFormats();
    return {
        formatEventTime(time) {
            const start = parseEventTime(time.start, time.isAllDay);
            const end = parseEventTime(time.end, time.isAllDay);
            const lastDay = getLastDay({ end, start });
            const isOneDay = lastDay === toDay(start);
            if (time.isAllDay) {
                return isOneDay
                    ? formatDay(start)
                    : `${formatDay(start)} – ${formatDay(dayjs(lastDay).toDate())}`;
            }
            return isOneDay
                ? `${formatDay(start)}, ${formatTime(start)}–${formatTime(end)}`
                : `${formatDateTime(start)} – ${formatDateTime(end)}`;
        },
        getSubject(mail) {
            const subject = (mail.deliveryFailure ?? mail).subject || t("noSubject");
            return mail.deliveryFailure ? t("failure.subject", { subject }) : subject;
        },
    };
}
