import ICAL from "ical.js";
import { tzlib_get_ical_block, tzlib_get_timezones } from "timezones-ical-library";

const DAY_SECONDS = 86_400;
const TIME_ZONE_NAMES = new Set(tzlib_get_timezones());

export function isTimeZoneName(name: string): boolean {
    return TIME_ZONE_NAMES.has(name);
}

/** Returns the VTIMEZONE component of an IANA time zone. */
export function getTimeZoneDefinition(name: string): string {
    const [definition] = tzlib_get_ical_block(name);
    if (definition === undefined) {
        throw new Error(`timeZone ${name} is unknown`);
    }
    return definition;
}

/** Parses a VTIMEZONE for `toZonedTime` and `toInstant`. */
export function parseTimeZone(definition: string): ICAL.Timezone {
    // ical.js delays a transition into a DAYLIGHT observance with a lower offset (Europe/Dublin).
    const component = definition.replaceAll(/^(BEGIN|END):DAYLIGHT/gim, "$1:STANDARD");
    return new ICAL.Timezone({ component });
}

// At a transition, `utcOffset` of ical.js switches at the start of the skipped or repeated
// wall-clock interval. Its own conversions are therefore wrong near a transition.

/** Returns the wall-clock time of `instant` in `zone`. */
export function toZonedTime(instant: Date, zone: ICAL.Timezone): ICAL.Time {
    const utcTime = ICAL.Time.fromJSDate(instant, true);
    const minOffset = Math.min(
        getOffset(zone, utcTime, -DAY_SECONDS),
        getOffset(zone, utcTime, DAY_SECONDS),
    );
    const time = utcTime.clone().adjust(0, 0, 0, getOffset(zone, utcTime, minOffset));
    time.zone = zone;
    return time;
}

/** A skipped or repeated `wallTime` takes the offset before the transition (RFC 5545, 3.3.5). */
export function toInstant(wallTime: ICAL.Time, zone: ICAL.Timezone): Date {
    const offset = zone.utcOffset(wallTime);
    const offsetChange = Math.abs(offset - getOffset(zone, wallTime, -DAY_SECONDS));
    const resolvedOffset = offsetChange === 0 ? offset : getOffset(zone, wallTime, -offsetChange);
    const { day, hour, minute, month, second, year } = wallTime;
    return new Date(Date.UTC(year, month - 1, day, hour, minute, second - resolvedOffset));
}

/** Returns the last second of `date` (YYYY-MM-DD) in `zone`. */
export function getEndOfDay(date: string, zone: ICAL.Timezone): Date {
    return toInstant(ICAL.Time.fromDateTimeString(`${date}T23:59:59`), zone);
}

function getOffset(zone: ICAL.Timezone, time: ICAL.Time, shiftSeconds: number): number {
    return zone.utcOffset(time.clone().adjust(0, 0, 0, shiftSeconds));
}
