import type { EventContent, EventDefinition, EventResponse } from "./definition.ts";

import ICAL from "ical.js";

import { getTimeZoneDefinition, parseTimeZone, toZonedTime } from "./time-zones.ts";

export const PARTICIPATION_STATUS: Record<EventResponse, string> = {
    pending: "NEEDS-ACTION",
    yes: "ACCEPTED",
    no: "DECLINED",
    maybe: "TENTATIVE",
};

interface CalendarObject {
    /** Null for a calendar file that is not a scheduling message. */
    method: "CANCEL" | "REPLY" | "REQUEST" | null;
    uid: string;
    definition: EventDefinition;
    organizer: { email: string; name: string };
    attendees: { email: string; response: EventResponse }[];
    callLink?: string;
}

export interface CalendarMessage extends CalendarObject {
    method: NonNullable<CalendarObject["method"]>;
}

/** Returns an iCalendar object, which with a `method` is an iTIP message (RFC 5546). */
export function buildCalendar(message: CalendarObject, now: Date): string {
    const { definition, method } = message;
    const zoneComponent = ICAL.Component.fromString(
        definition.timeZoneDefinition ?? getTimeZoneDefinition(definition.timeZone),
    );
    const zone = parseTimeZone(zoneComponent.toString());

    function addTime(event: ICAL.Component, name: string, timestamp: string, isDate: boolean) {
        if (isDate) {
            event.addPropertyWithValue(name, ICAL.Time.fromDateString(timestamp.slice(0, 10)));
        } else if (definition.recurrenceRule === null) {
            event.addPropertyWithValue(name, ICAL.Time.fromJSDate(new Date(timestamp), true));
        } else {
            // A series keeps its wall-clock time across clock changes only with a TZID.
            const wallTime = toZonedTime(new Date(timestamp), zone).toString();
            event.addProperty(
                new ICAL.Property([name, { tzid: zone.tzid }, "date-time", wallTime]),
            );
        }
    }

    function createOccurrence(content: EventContent, recurrenceId: string | null) {
        const event = createEvent(message, content, now);
        addTime(event, "dtstart", content.start, content.isAllDay);
        addTime(event, "dtend", content.end, content.isAllDay);
        if (recurrenceId !== null) {
            addTime(event, "recurrence-id", recurrenceId, definition.isAllDay);
        }
        return event;
    }

    const calendar = new ICAL.Component("vcalendar");
    calendar.addPropertyWithValue("version", "2.0");
    calendar.addPropertyWithValue("prodid", "-//Kontor//Calendar//EN");
    if (method !== null) {
        calendar.addPropertyWithValue("method", method);
    }
    const series = createOccurrence(definition, definition.invitationRecurrenceId);
    if (definition.recurrenceRule !== null) {
        calendar.addSubcomponent(zoneComponent);
        series.addPropertyWithValue("rrule", ICAL.Recur.fromString(definition.recurrenceRule));
    }
    calendar.addSubcomponent(series);

    const durationMs = Date.parse(definition.end) - Date.parse(definition.start);
    const exceptions =
        method === "REQUEST" || method === null ? Object.entries(definition.exceptions) : [];
    for (const [start, override] of exceptions) {
        if (override === null) {
            addTime(series, "exdate", start, definition.isAllDay);
        } else {
            const end = new Date(Date.parse(start) + durationMs).toISOString();
            const content = { ...definition, start, end, ...override };
            calendar.addSubcomponent(createOccurrence(content, start));
        }
    }
    return `${calendar.toString()}\r\n`;
}

function createEvent(message: CalendarObject, content: EventContent, now: Date): ICAL.Component {
    const { attendees, callLink, method, organizer } = message;
    const event = new ICAL.Component("vevent");
    const texts = {
        uid: message.uid,
        summary: content.title,
        location: content.location || callLink,
        description: [content.notes, callLink].filter(Boolean).join("\n\n"),
        url: callLink,
        status: method && { CANCEL: "CANCELLED", REPLY: undefined, REQUEST: "CONFIRMED" }[method],
    };
    for (const [name, text] of Object.entries(texts)) {
        if (text) {
            event.addPropertyWithValue(name, text.replace(/\r\n?/g, "\n"));
        }
    }
    event.addPropertyWithValue("sequence", message.definition.sequence);
    event.addPropertyWithValue("dtstamp", ICAL.Time.fromJSDate(now, true));
    event
        .addPropertyWithValue("organizer", `mailto:${organizer.email}`)
        .setParameter("cn", organizer.name || organizer.email);
    for (const { email, response } of attendees) {
        const attendee = event.addPropertyWithValue("attendee", `mailto:${email}`);
        attendee.setParameter("partstat", PARTICIPATION_STATUS[response]);
        if (method === "REQUEST") {
            attendee.setParameter("rsvp", "TRUE");
        }
    }
    return event;
}
