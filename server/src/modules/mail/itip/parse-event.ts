import type { EventDefinition, EventResponse } from "../../calendar/index.ts";
import type { MailAddress } from "../schemas.ts";
import type { GetZone, WallTime } from "./parse-times.ts";
import type { EventZone } from "./time-zones.ts";

import ICAL from "ical.js";

import { timestampSchema } from "../../../api/schemas.ts";
import { DAY_MS } from "../../../clock.ts";
import {
    definitionSchema,
    MAX_EVENT_LOCATION_LENGTH,
    MAX_EVENT_NOTES_LENGTH,
    MAX_EVENT_TITLE_LENGTH,
    PARTICIPATION_STATUS,
    responseSchema,
} from "../../calendar/index.ts";
import { toSingleLine } from "../content/text.ts";
import { MAX_ADDRESS_LENGTH } from "../limits.ts";
import { readWallTimes, toTimestamp } from "./parse-times.ts";

/** The calendar requires an end after the start, while RFC 5545 allows an event without duration. */
const DEFAULT_DURATION_MS = 15 * 60_000;
const DEFAULT_REMINDER_MINUTES = 10;

/** One VEVENT: a whole event, or one occurrence of a series. */
export interface ParsedEvent {
    uid: string;
    method: string;
    organizerEmail: string | null;
    sequence: number;
    recurrenceId: string | null;
    isCancelled: boolean;
    attendees: { email: string; response: EventResponse }[];
    /** Null for a CANCEL or REPLY without DTSTART. */
    definition: EventDefinition | null;
}

interface CalendarScope {
    method: string;
    getZone: GetZone;
    floatingZone: EventZone;
    /** The VEVENT of the series, if the calendar has it. */
    series: ICAL.Component | undefined;
}

export function parseEvent(event: ICAL.Component, scope: CalendarScope): ParsedEvent {
    const start = readStart(event, scope);
    const [recurrenceId] = readWallTimes(event, "recurrence-id", scope.getZone);
    const organizer = event.getFirstProperty("organizer");
    const seriesStart = scope.series ? readStart(scope.series, scope) : start;
    return {
        uid: readText(event, "uid"),
        method: scope.method,
        organizerEmail: organizer && readAddress(organizer).email,
        sequence: readSequence(event),
        recurrenceId: recurrenceId ? toTimestamp(recurrenceId, seriesStart ?? recurrenceId) : null,
        isCancelled: scope.method === "CANCEL" || readText(event, "status") === "CANCELLED",
        attendees: event.getAllProperties("attendee").map((property) => ({
            email: readAddress(property).email,
            response: readResponse(property),
        })),
        definition: start ? readDefinition(event, scope, start) : null,
    };
}

export function readText(component: ICAL.Component, name: string): string {
    const value = component.getFirstPropertyValue(name);
    return typeof value === "string" ? value.trim() : "";
}

function readStart(event: ICAL.Component, scope: CalendarScope): WallTime | undefined {
    const [start] = readWallTimes(event, "dtstart", scope.getZone);
    return start && { ...start, zone: start.zone ?? scope.floatingZone };
}

function readSequence(event: ICAL.Component): number {
    return Number(event.getFirstPropertyValue("sequence"));
}

function readDefinition(
    event: ICAL.Component,
    { getZone, method }: CalendarScope,
    start: WallTime,
): EventDefinition {
    const readTimestamps = (name: string): string[] =>
        readWallTimes(event, name, getZone).map((value) => toTimestamp(value, start));
    const isAllDay = start.time === undefined;
    const startTime = Date.parse(toTimestamp(start, start));
    const [end] = readTimestamps("dtend");
    const durationMs = end ? Date.parse(end) - startTime : readDurationMs(event);
    const defaultDurationMs = isAllDay ? DAY_MS : DEFAULT_DURATION_MS;
    const endTime = startTime + (durationMs > 0 ? durationMs : defaultDurationMs);
    const organizer = event.getFirstProperty("organizer");

    return definitionSchema.parse({
        title: toSingleLine(readText(event, "summary"), MAX_EVENT_TITLE_LENGTH),
        location: toSingleLine(readText(event, "location"), MAX_EVENT_LOCATION_LENGTH),
        notes: readText(event, "description").slice(0, MAX_EVENT_NOTES_LENGTH),
        start: timestampSchema.parse(new Date(startTime).toISOString()),
        end: timestampSchema.parse(new Date(endTime).toISOString()),
        isAllDay,
        timeZone: start.zone?.name,
        timeZoneDefinition: start.zone?.definition,
        recurrenceRule: readRecurrenceRule(event, isAllDay),
        repeat: null,
        repeatUntil: null,
        exceptions: Object.fromEntries<object | null>([
            ...readTimestamps("rdate").map((timestamp) => [timestamp, {}] as const),
            ...readTimestamps("exdate").map((timestamp) => [timestamp, null] as const),
        ]),
        sequence: readSequence(event),
        reminderMinutes: isAllDay ? null : DEFAULT_REMINDER_MINUTES,
        hasCall: false,
        externalOrganizer: organizer && readAddress(organizer),
        invitationUid: method === "REQUEST" && organizer ? readText(event, "uid") : null,
    });
}

function readDurationMs(event: ICAL.Component): number {
    const duration = event.getFirstPropertyValue("duration");
    return duration instanceof ICAL.Duration ? duration.toSeconds() * 1000 : 0;
}

function readRecurrenceRule(event: ICAL.Component, isAllDay: boolean): string | null {
    const rule = event.getFirstPropertyValue("rrule");
    if (!(rule instanceof ICAL.Recur)) {
        return null;
    }
    // Exchange ends an all-day series at the organiser's local midnight, expressed in UTC.
    if (isAllDay && rule.until?.isDate === false && rule.until.second === 0) {
        rule.until.adjust(0, 12, 0, 0);
    }
    return rule.toString();
}

function readAddress(property: ICAL.Property): MailAddress {
    const name: unknown = property.getParameter("cn");
    const email = String(property.getFirstValue()).replace(/^mailto:/i, "");
    return {
        name: typeof name === "string" ? toSingleLine(name, MAX_ADDRESS_LENGTH) : "",
        email: toSingleLine(email, MAX_ADDRESS_LENGTH).toLowerCase(),
    };
}

function readResponse(attendee: ICAL.Property): EventResponse {
    const status = String(attendee.getParameter("partstat")).toUpperCase();
    return responseSchema.options.find((key) => PARTICIPATION_STATUS[key] === status) ?? "pending";
}
