import type { EventDefinition } from "./definition.ts";

import { runInNewContext } from "node:vm";

import ICAL from "ical.js";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds } from "../../clock.ts";
import { EXPANSION_HORIZON_MS, EXPANSION_TIMEOUT_MS, MAX_OCCURRENCE_COUNT } from "./limits.ts";
import { getTimeZoneDefinition, toZonedTime } from "./time-zones.ts";

export interface OccurrenceTimes {
    recurrenceId: Date;
    startsAt: Date;
    endsAt: Date;
    isAllDay: boolean;
}

/** Returns the occurrences of an event with its exceptions applied, ordered by start. */
export function expandOccurrences(definition: EventDefinition, now: Date): OccurrenceTimes[] {
    const { exceptions } = definition;
    const durationMs = Date.parse(definition.end) - Date.parse(definition.start);
    const recurrenceIds = [...listRecurrenceIds(definition, now), ...Object.keys(exceptions)];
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
    const until = ICAL.Time.fromDateTimeString(`${repeatUntil}T23:59:59`).convertToZone(zone);
    until.isDate = isAllDay;
    return `${rule};UNTIL=${until.convertToZone(ICAL.Timezone.utcTimezone).toICALString()}`;
}

/** Returns the exceptions of `previous` whose date still has an occurrence in `next`. */
export function remapExceptions(
    previous: EventDefinition,
    next: EventDefinition,
    now: Date,
): EventDefinition["exceptions"] {
    const exceptions = Object.entries(previous.exceptions);
    if (next.recurrenceRule === null || exceptions.length === 0) {
        return {};
    }
    const [previousZone, nextZone] = [getZone(previous), getZone(next)];
    const nextIdsByDate = new Map(
        listRecurrenceIds(next, now).map((id) => [getZonedDate(id, nextZone), id]),
    );
    return Object.fromEntries(
        exceptions.flatMap(([previousId, exception]) => {
            const nextId = nextIdsByDate.get(getZonedDate(previousId, previousZone));
            return nextId === undefined ? [] : [[nextId, exception]];
        }),
    );
}

function listRecurrenceIds(definition: EventDefinition, now: Date): string[] {
    const { recurrenceRule, start } = definition;
    if (recurrenceRule === null) {
        return [new Date(start).toISOString()];
    }
    // ical.js never returns from some imported rules, such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30.
    const globals = { expandRule: () => iterateRule(recurrenceRule, definition, now) };
    try {
        return runInNewContext("expandRule()", globals, {
            timeout: EXPANSION_TIMEOUT_MS,
        }) as string[];
    } catch {
        throw new ApiError(
            "invalid_recurrence",
            `recurrenceRule or its time zone is invalid, or exceeds ${EXPANSION_TIMEOUT_MS} ms`,
        );
    }
}

function iterateRule(recurrenceRule: string, definition: EventDefinition, now: Date): string[] {
    const firstStart = new Date(definition.start);
    const horizon = addMilliseconds(firstStart > now ? firstStart : now, EXPANSION_HORIZON_MS);
    const zonedStart = toZonedTime(firstStart, getZone(definition));
    const iterator: { next: () => ICAL.Time | null } =
        ICAL.Recur.fromString(recurrenceRule).iterator(zonedStart);

    // RFC 5545 counts DTSTART as an occurrence even if the rule does not match it.
    const starts = [firstStart];
    let upcomingCount = firstStart > now ? 1 : 0;
    while (upcomingCount < MAX_OCCURRENCE_COUNT) {
        const time = iterator.next();
        if (time === null || time.toJSDate() > horizon) {
            break;
        }
        if (time.compare(zonedStart) > 0) {
            starts.push(time.toJSDate());
            upcomingCount += time.toJSDate() > now ? 1 : 0;
        }
    }
    return starts
        .slice(-(upcomingCount + MAX_OCCURRENCE_COUNT))
        .map((start) => start.toISOString());
}

function getZone({ isAllDay, timeZone, timeZoneDefinition }: EventDefinition): ICAL.Timezone {
    if (isAllDay) {
        return ICAL.Timezone.utcTimezone;
    }
    return new ICAL.Timezone({ component: timeZoneDefinition ?? getTimeZoneDefinition(timeZone) });
}

function getZonedDate(timestamp: string, zone: ICAL.Timezone): string {
    const time = toZonedTime(new Date(timestamp), zone);
    time.isDate = true;
    return time.toString();
}
