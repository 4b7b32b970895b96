import type { EventDefinition } from "./definition.ts";

import ICAL from "ical.js";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds } from "../../clock.ts";
import { expandRule } from "./expand-rule.ts";
import { getEndOfDay, getTimeZoneDefinition, parseTimeZone, toZonedTime } from "./time-zones.ts";

export interface OccurrenceTimes {
    recurrenceId: Date;
    startsAt: Date;
    endsAt: Date;
    isAllDay: boolean;
}

/** Returns the occurrences of an event with its exceptions applied, ordered by start. */
export async function expandOccurrences(
    definition: EventDefinition,
    now: Date,
): Promise<OccurrenceTimes[]> {
    const { exceptions } = definition;
    const durationMs = Date.parse(definition.end) - Date.parse(definition.start);
    const recurrenceIds = [
        ...(await listRecurrenceIds(definition, now)),
        ...Object.keys(exceptions),
    ];
    return [...new Set(recurrenceIds)]
        .filter((recurrenceId) => exceptions[recurrenceId] !== null)
        .map((recurrenceId) => {
            const override = exceptions[recurrenceId];
            const startsAt = new Date(override?.start ?? recurrenceId);
            return {
                recurrenceId: new Date(recurrenceId),
                startsAt,
                endsAt: new Date(override?.end ?? addMilliseconds(startsAt, durationMs)),
                isAllDay: override?.isAllDay ?? definition.isAllDay,
            };
        })
        .sort((left, right) => left.startsAt.getTime() - right.startsAt.getTime());
}

/** Returns the RRULE value for `definition.repeat` and `definition.repeatUntil`. */
export function buildRecurrenceRule(definition: EventDefinition): string | null {
    const { isAllDay, repeat, repeatUntil } = definition;
    if (repeat === null) {
        return null;
    }
    const zone = getZone(definition);
    const { day, month } = toZonedTime(new Date(definition.start), zone);
    const rule = {
        daily: "FREQ=DAILY",
        weekdays: "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR",
        weekly: "FREQ=WEEKLY",
        biweekly: "FREQ=WEEKLY;INTERVAL=2",
        // The 31st and 29 February fall on the last day of a shorter month.
        monthly: day === 31 ? "FREQ=MONTHLY;BYMONTHDAY=-1" : "FREQ=MONTHLY",
        yearly:
            month === 2 && day === 29 ? "FREQ=MONTHLY;INTERVAL=12;BYMONTHDAY=-1" : "FREQ=YEARLY",
    }[repeat];
    if (repeatUntil === null) {
        return rule;
    }
    const until = ICAL.Time.fromJSDate(getEndOfDay(repeatUntil, zone), true);
    until.isDate = isAllDay;
    return `${rule};UNTIL=${until.toICALString()}`;
}

/** Returns the exceptions of `previous` whose date still has an occurrence in `next`. */
export async function remapExceptions(
    previous: EventDefinition,
    next: EventDefinition,
    now: Date,
): Promise<EventDefinition["exceptions"]> {
    const exceptions = Object.entries(previous.exceptions);
    if (next.recurrenceRule === null || exceptions.length === 0) {
        return {};
    }
    const [previousZone, nextZone] = [getZone(previous), getZone(next)];
    const nextIds = await listRecurrenceIds(next, now);
    const nextIdsByDate = new Map(nextIds.map((id) => [getZonedDate(id, nextZone), id]));
    return Object.fromEntries(
        exceptions.flatMap(([previousId, exception]) => {
            const nextId = nextIdsByDate.get(getZonedDate(previousId, previousZone));
            return nextId === undefined ? [] : [[nextId, exception]];
        }),
    );
}

async function listRecurrenceIds(definition: EventDefinition, now: Date): Promise<string[]> {
    const { recurrenceRule } = definition;
    const firstStart = new Date(definition.start);
    if (recurrenceRule === null) {
        return [firstStart.toISOString()];
    }
    try {
        const starts = await expandRule(
            { firstStart, recurrenceRule, zone: getZone(definition) },
            now,
        );
        return starts.map((start) => start.toISOString());
    } catch {
        // The errors of ical.js quote the event's text.
        throw new ApiError("invalid_recurrence", "recurrenceRule is invalid or unsupported");
    }
}

function getZone({ isAllDay, timeZone, timeZoneDefinition }: EventDefinition): ICAL.Timezone {
    if (isAllDay) {
        return ICAL.Timezone.utcTimezone;
    }
    return parseTimeZone(timeZoneDefinition ?? getTimeZoneDefinition(timeZone));
}

function getZonedDate(timestamp: string, zone: ICAL.Timezone): string {
    const time = toZonedTime(new Date(timestamp), zone);
    time.isDate = true;
    return time.toString();
}
