import assert from "node:assert";
import { setImmediate } from "node:timers/promises";

import ICAL from "ical.js";

import { addMilliseconds } from "../../clock.ts";
import {
    EXPANSION_BATCH_SIZE,
    EXPANSION_HORIZON_MS,
    MAX_EVENT_YEAR,
    MAX_EXPANSION_STEP_COUNT,
    MAX_PAST_OCCURRENCE_COUNT,
    MAX_UPCOMING_OCCURRENCE_COUNT,
    MIN_SERIES_YEAR,
} from "./limits.ts";
import { isSupportedRule } from "./rule-limits.ts";
import { getEndOfDay, toInstant, toZonedTime } from "./time-zones.ts";

interface Series {
    firstStart: Date;
    recurrenceRule: string;
    zone: ICAL.Timezone;
}

/** Returns the starts of a series around `now`. Yields to the event loop between batches. */
export async function expandRule(
    { firstStart, recurrenceRule, zone }: Series,
    now: Date,
): Promise<Date[]> {
    const rule = ICAL.Recur.fromString(recurrenceRule);
    const year = firstStart.getUTCFullYear();
    assert(isSupportedRule(rule), "recurrenceRule has unsupported parts");
    assert(year >= MIN_SERIES_YEAR && year <= MAX_EVENT_YEAR, `year ${year} is out of range`);

    // The iterator runs on floating times, so that its steps need no offset lookup.
    function toWallTime(instant: Date): ICAL.Time {
        const time = toZonedTime(instant, zone);
        time.zone = ICAL.Timezone.localTimezone;
        return time;
    }

    const horizon = addMilliseconds(firstStart > now ? firstStart : now, EXPANSION_HORIZON_MS);
    const { until } = rule;
    const end =
        until && until.year <= horizon.getUTCFullYear() ? resolveUntil(until, zone) : horizon;
    rule.until = toWallTime(end < horizon ? end : horizon);
    const firstTime = toWallTime(firstStart);
    const iterator: { next: () => ICAL.Time | null } = rule.iterator(firstTime);

    // RFC 5545 counts DTSTART as an occurrence even if the rule does not match it.
    const starts = [firstStart];
    let upcomingCount = firstStart > now ? 1 : 0;
    for (let stepCount = 1; upcomingCount < MAX_UPCOMING_OCCURRENCE_COUNT; stepCount += 1) {
        assert(stepCount <= MAX_EXPANSION_STEP_COUNT, "stepCount exceeds MAX_EXPANSION_STEP_COUNT");
        const time = iterator.next();
        if (time === null) {
            break;
        }
        if (time.compare(firstTime) > 0) {
            const start = toInstant(time, zone);
            starts.push(start);
            upcomingCount += start > now ? 1 : 0;
        }
        if (stepCount % EXPANSION_BATCH_SIZE === 0) {
            await setImmediate();
        }
    }
    return starts.slice(-(upcomingCount + MAX_PAST_OCCURRENCE_COUNT));
}

/** An UNTIL without the UTC suffix is a wall-clock time in `zone`, and a date includes its day. */
function resolveUntil(until: ICAL.Time, zone: ICAL.Timezone): Date {
    if (until.isDate) {
        return getEndOfDay(until.toString(), zone);
    }
    return until.zone === ICAL.Timezone.utcTimezone ? until.toJSDate() : toInstant(until, zone);
}
