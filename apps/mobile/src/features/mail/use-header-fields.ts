import type { MailMessage } from "@kontor/client/api";

import { formatAddress } from "@kontor/client/mail";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../i18n";

export const FULL_DATE_FIELDS = { dateStyle: "long", timeStyle: "short" } as const;

/** Returns a function that lists the addresses and the date of a message, without empty fields. */
export function useHeaderFields(): (mail: MailMessage) => { label: string; values: string[] }[] {
    const { t } = useTranslation("mail");
    const { formatDateFields } = useFormats();
    return (mail) =>
        [
            { label: t("field.from"), values: [formatAddress(mail.from)] },
            ...(["replyTo", "to", "cc", "bcc"] as const).map((field) => ({
                label: t(`field.${field}`),
                values: mail[field].map(formatAddress),
            })),
            {
                label: t("field.date"),
                values: [formatDateFields(mail.receivedAt, FULL_DATE_FIELDS)],
            },
        ].filter(({ values }) => values.length > 0);
}
