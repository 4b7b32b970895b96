import ICAL from "ical.js";
import { tzlib_get_ical_block, tzlib_get_timezones } from "timezones-ical-library";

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

/** Returns the wall-clock time of `instant` in `zone`. */
export function toZonedTime(instant: Date, zone: ICAL.Timezone): ICAL.Time {
    const time = ICAL.Time.fromJSDate(instant, true).convertToZone(zone);
    // ical.js looks the offset up by the UTC fields, which is wrong within hours of a clock change.
    const errorSeconds = Math.floor(instant.getTime() / 1000) - time.toUnixTime();
    return time.clone().adjust(0, 0, 0, errorSeconds);
}
