import type { NotificationDetails, NotificationPayload } from "@kontor/client/notifications";

import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../i18n";
import { usePreferences } from "../../preferences";

type FormatText = (
    kind: NotificationPayload["kind"],
    details: NotificationDetails,
) => { body: string; title: string };

export function useNotificationText(): FormatText {
    const { t } = useTranslation("notifications");
    const { formatTime, formatWeekdayDate } = useFormats();
    const { showsNotificationDetails } = usePreferences();
    return useCallback(
        (kind, details) => {
            const { channelName, eventState, eventTime, senderName, text } = details;
            const title = t(eventState ? `event.${eventState}` : `title.${kind}`);
            if (kind === "byok_alert" || kind === "password_reset" || kind === "test") {
                return { body: t(`body.${kind}`), title };
            }
            if (!showsNotificationDetails) return { body: t("body.hidden"), title };
            if (eventTime) {
                const { isAllDay, start } = eventTime;
                const parts = [text, formatWeekdayDate(start), !isAllDay && formatTime(start)];
                return { body: parts.filter(Boolean).join(" · "), title };
            }
            if (!senderName) return { body: text ?? t("body.hidden"), title };
            if (kind === "call") return { body: senderName, title };
            if (kind === "mail")
                return { body: text ?? "", title: t("sender.mail", { senderName }) };

            const senderKey = kind === "mention" ? "sender.mention" : "sender.channel";
            return {
                body: text ?? t("body.encrypted"),
                title:
                    channelName === undefined
                        ? senderName
                        : t(senderKey, { channelName, senderName }),
            };
        },
        [formatTime, formatWeekdayDate, showsNotificationDetails, t],
    );
}
