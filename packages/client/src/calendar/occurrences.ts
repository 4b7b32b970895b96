import type { CalendarEvent, EventDetails, EventResponse, OccurrencePage } from "../api";
import type { DeviceEventDetails } from "../platform";
import type { Day } from "./days";

import dayjs from "dayjs";

import { addDays, toDay } from "./days";

export interface Occurrence extends DeviceEventDetails {
    /** Stays the same when only this occurrence, or an event without repeats, is moved. */
    key: string;
    event: CalendarEvent;
    /** Undefined for an event without repeats. */
    recurrenceId: string | undefined;
    /** The answer of the signed-in member. */
    response: EventResponse;
}

export type OccurrenceData = Pick<OccurrencePage, "events" | "items">;

/** `endDay` is exclusive. */
export interface CalendarRange {
    firstDay: Day;
    endDay: Day;
}

/** The API gives an all-day date as UTC midnight, which must stay that date in every time zone. */
export function parseEventTime(timestamp: string, isAllDay: boolean): Date {
    return dayjs(isAllDay ? timestamp.slice(0, 10) : timestamp).toDate();
}

export function toOccurrence({ event, occurrence }: EventDetails, userId: string): Occurrence {
    const { end, isAllDay, start } = occurrence;
    const isOnlyOccurrence = !event.isRecurring && occurrence.recurrenceId === event.start;
    const recurrenceId = isOnlyOccurrence ? undefined : occurrence.recurrenceId;
    return {
        key: `${event.id}/${recurrenceId ?? ""}`,
        event,
        recurrenceId,
        title: occurrence.title ?? event.title,
        location: occurrence.location ?? event.location,
        notes: occurrence.notes ?? event.notes,
        start: parseEventTime(start, isAllDay),
        end: parseEventTime(end, isAllDay),
        isAllDay,
        response: event.attendees.find((entry) => entry.userId === userId)?.response ?? "pending",
    };
}

/** Ordered by start. */
export function toOccurrences({ events, items }: OccurrenceData, userId: string): Occurrence[] {
    const eventsById = new Map(events.map((event) => [event.id, event]));
    return items
        .flatMap((occurrence) => {
            const event = eventsById.get(occurrence.eventId);
            return event ? toOccurrence({ event, occurrence }, userId) : [];
        })
        .sort((left, right) => left.start.getTime() - right.start.getTime());
}

/** An event that ends at midnight does not cover the day that begins then. */
export function getLastDay({ end, start }: Pick<Occurrence, "end" | "start">): Day {
    return toDay(new Date(Math.max(start.getTime(), end.getTime() - 1)));
}

/** Lists each occurrence under every day of `range` that it covers. The days are in order. */
export function groupByDay(
    occurrences: Occurrence[],
    range: CalendarRange,
): Map<Day, Occurrence[]> {
    const occurrencesByDay = new Map<Day, Occurrence[]>();
    for (const occurrence of occurrences) {
        const startDay = toDay(occurrence.start);
        const lastDay = getLastDay(occurrence);
        let day = startDay < range.firstDay ? range.firstDay : startDay;
        for (; day <= lastDay && day < range.endDay; day = addDays(day, 1)) {
            occurrencesByDay.set(day, [...(occurrencesByDay.get(day) ?? []), occurrence]);
        }
    }
    return occurrencesByDay;
}
