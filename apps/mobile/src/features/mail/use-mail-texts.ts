import type { MailSummary } from "@kontor/client/api";

import { parseEventTime } from "@kontor/client/calendar";
import { useTranslation } from "react-i18next";

import { useScheduleTexts } from "../calendar";

interface MailTexts {
    formatEventTime: (time: NonNullable<MailSummary["eventTime"]>) => string;
    getSubject: (mail: MailSummary) => string;
}

export function useMailTexts(): MailTexts {
    const { t } = useTranslation("mail");
    const { getPeriodText } = useScheduleTexts();
    return {
        formatEventTime: ({ end, isAllDay, start }) =>
            getPeriodText({
                end: parseEventTime(end, isAllDay),
                isAllDay,
                start: parseEventTime(start, isAllDay),
            }),
        getSubject(mail) {
            const subject = (mail.deliveryFailure ?? mail).subject || t("noSubject");
            return mail.deliveryFailure ? t("failure.subject", { subject }) : subject;
        },
    };
}
