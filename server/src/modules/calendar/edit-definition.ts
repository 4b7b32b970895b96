import type { EventContent, EventDefinition } from "./definition.ts";
import type { EventInput } from "./schemas.ts";

import { isDeepStrictEqual } from "node:util";

import { hasSameTimes } from "./definition.ts";
import { buildRecurrenceRule, remapExceptions } from "./recurrence.ts";

export async function buildDefinition(
    previous: EventDefinition | undefined,
    { externalEmails, ...fields }: Omit<EventInput, "attendeeIds">,
    now: Date,
): Promise<EventDefinition> {
    const invitedSequence = previous ? previous.sequence + 1 : 0;
    const retainedAttendees =
        previous && hasSameTimes(previous, fields) ? previous.externalAttendees : [];
    const definition: EventDefinition = {
        exceptions: {},
        externalOrganizer: null,
        invitationRecurrenceId: null,
        invitationUid: null,
        recurrenceRule: null,
        sequence: 0,
        timeZoneDefinition: null,
        ...previous,
        ...fields,
        externalAttendees: [...new Set(externalEmails)].map(
            (email) =>
                retainedAttendees.find((attendee) => attendee.email === email) ?? {
                    email,
                    invitedSequence,
                    response: "pending",
                },
        ),
    };
    definition.recurrenceRule = buildRecurrenceRule(definition);
    if (previous === undefined) {
        return definition;
    }
    definition.exceptions = await remapExceptions(previous, definition, now);
    return reviseDefinition(previous, definition);
}

export function reviseDefinition(
    previous: EventDefinition,
    next: EventDefinition,
): EventDefinition {
    return isDeepStrictEqual(previous, next) ? next : { ...next, sequence: previous.sequence + 1 };
}

/** Omits what equals the series, so that a later change of the series still applies to it. */
export function createOverride(
    series: EventDefinition,
    recurrenceId: string,
    { end, isAllDay, start, ...texts }: EventContent,
): Partial<EventContent> {
    const hasSeriesTimes =
        start === recurrenceId &&
        isAllDay === series.isAllDay &&
        Date.parse(end) - Date.parse(start) === Date.parse(series.end) - Date.parse(series.start);
    const override: Partial<EventContent> = hasSeriesTimes ? {} : { end, isAllDay, start };
    for (const field of ["title", "location", "notes"] as const) {
        if (texts[field] !== series[field]) {
            override[field] = texts[field];
        }
    }
    return override;
}
