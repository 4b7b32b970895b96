import type { Language } from "../../../api/schemas.ts";
import type { CalendarMessage, EventDefinition } from "../../calendar/index.ts";

export type EventMailKind = "cancellation" | "invitation" | "maybe" | "no" | "update" | "yes";

/** `labels` include their colon, which French sets apart. */
const TEXTS: Record<
    Language,
    { labels: Record<EventMailKind | "callLink", string>; locale: string }
> = {
    en: {
        labels: {
            callLink: "Join the video call:",
            cancellation: "Cancelled:",
            invitation: "Invitation:",
            maybe: "Tentative:",
            no: "Declined:",
            update: "Updated invitation:",
            yes: "Accepted:",
        },
        locale: "en-GB",
    },
    de: {
        labels: {
            callLink: "Am Videoanruf teilnehmen:",
            cancellation: "Abgesagt:",
            invitation: "Einladung:",
            maybe: "Mit Vorbehalt:",
            no: "Abgelehnt:",
            update: "Aktualisierte Einladung:",
            yes: "Zugesagt:",
        },
        locale: "de-DE",
    },
    fr: {
        labels: {
            callLink: "Rejoindre l’appel vidéo :",
            cancellation: "Annulé :",
            invitation: "Invitation :",
            maybe: "Provisoire :",
            no: "Refusé :",
            update: "Invitation mise à jour :",
            yes: "Accepté :",
        },
        locale: "fr-FR",
    },
};

/** The text beside the calendar part, for mail clients that show no invitation card. */
export function formatEventMail(
    kind: EventMailKind,
    { callLink, definition, method }: CalendarMessage,
    language: Language,
): { bodyText: string; subject: string } {
    const { labels, locale } = TEXTS[language];
    const subject = `${labels[kind]} ${definition.title}`;
    const paragraphs = [
        [subject, formatEventTime(definition, locale), definition.location].join("\n").trim(),
        callLink && `${labels.callLink} ${callLink}`,
        method === "REQUEST" && definition.notes,
    ];
    return { bodyText: paragraphs.filter(Boolean).join("\n\n"), subject };
}

function formatEventTime(
    { end, isAllDay, start, timeZone }: EventDefinition,
    locale: string,
): string {
    if (isAllDay) {
        const format = new Intl.DateTimeFormat(locale, { dateStyle: "full", timeZone: "UTC" });
        return format.formatRange(Date.parse(start), Date.parse(end) - 1);
    }
    const format = new Intl.DateTimeFormat(locale, {
        dateStyle: "full",
        timeStyle: "short",
        timeZone,
    });
    return `${format.formatRange(Date.parse(start), Date.parse(end))} (${timeZone})`;
}
