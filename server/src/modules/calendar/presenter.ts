import type { EventRecord } from "./definition.ts";
import type { OccurrenceRow } from "./occurrence-repository.ts";
import type { CalendarEvent, EventOccurrence } from "./schemas.ts";

export function presentEvent({ definition, ...event }: EventRecord): CalendarEvent {
    return {
        id: event.id,
        organizerId: event.organizerId,
        externalOrganizer: definition.externalOrganizer,
        title: definition.title,
        location: definition.location,
        notes: definition.notes,
        start: definition.start,
        end: definition.end,
        isAllDay: definition.isAllDay,
        timeZone: definition.timeZone,
        isRecurring: definition.recurrenceRule !== null,
        repeat: definition.repeat,
        repeatUntil: definition.repeatUntil,
        reminderMinutes: definition.reminderMinutes,
        attendees: event.attendees,
        externalAttendees: definition.externalAttendees.map(({ email, response }) => ({
            email,
            response,
        })),
        callId: event.callId,
    };
}

export function presentOccurrence(row: OccurrenceRow, event: EventRecord): EventOccurrence {
    const recurrenceId = row.recurrenceId.toISOString();
    return {
        ...event.definition.exceptions[recurrenceId],
        eventId: row.eventId,
        recurrenceId,
        start: row.startsAt.toISOString(),
        end: row.endsAt.toISOString(),
        isAllDay: row.isAllDay,
    };
}
