import { useMailLanguage } from "@kontor/client/mail";
import { useTranslation } from "react-i18next";

import { languages } from "../../i18n";

/** Keeps the calendar mail that the server writes in the app's language. */
export function MailLanguage(): null {
    const { i18n } = useTranslation();
    useMailLanguage(languages.find(({ code }) => code === i18n.resolvedLanguage)?.code ?? "en");
    return null;
}
