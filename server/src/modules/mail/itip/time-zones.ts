import assert from "node:assert";

import ICAL from "ical.js";
import { findIana } from "windows-iana";

import {
    isSupportedZone,
    isTimeZoneName,
    MAX_EVENT_YEAR,
    parseTimeZone,
} from "../../calendar/index.ts";

const OFFSET_LABEL = /^\(?(?:GMT|UTC) ?([+-]\d\d?)(?::?(\d\d))?\)?\s*(.*)$/;

export interface EventZone {
    /** The closest IANA name. */
    name: string;
    /** A VTIMEZONE component, if `name` does not define the zone. */
    definition: string | null;
    /** The parsed `definition`. */
    rules: ICAL.Timezone | null;
}

export const UTC_ZONE: EventZone = {
    name: "UTC",
    definition: null,
    rules: null,
};

/** `ownDefinition` is the calendar's VTIMEZONE for `timeZoneId`, which many senders omit. */
export function resolveZone(timeZoneId: string, ownDefinition: string | undefined): EventZone {
    if (isTimeZoneName(timeZoneId)) {
        return createZone(timeZoneId);
    }
    const [, hours, minutes = "00", label = ""] = OFFSET_LABEL.exec(timeZoneId) ?? [];
    const name = [...findIana(timeZoneId), ...listZonesForLabel(label)].find(isTimeZoneName);
    if (name ?? ownDefinition) {
        return createZone(name ?? "UTC", ownDefinition);
    }
    if (hours === undefined) {
        // Resolves an alias such as US/Pacific, and throws for an unknown name.
        const format = new Intl.DateTimeFormat("en", { timeZone: timeZoneId });
        const { timeZone } = format.resolvedOptions();
        assert(isTimeZoneName(timeZone), `timeZone ${timeZone} has no VTIMEZONE`);
        return createZone(timeZone);
    }
    const offset = `${hours.charAt(0)}${hours.slice(1).padStart(2, "0")}${minutes}`;
    return createZone("UTC", defineFixedOffset(offset));
}

function createZone(name: string, definition: string | null = null): EventZone {
    if (definition === null) {
        return { name, definition, rules: null };
    }
    const component = ICAL.Component.fromString(definition);
    assert(
        isSupportedZone(component),
        "VTIMEZONE has an unsupported RRULE or too many transitions",
    );
    const rules = parseTimeZone(definition);
    // Expands the transitions once. ical.js otherwise repeats the expansion for each later year.
    rules.utcOffset(ICAL.Time.fromDateString(`${MAX_EVENT_YEAR}-01-01`));
    return { name, definition, rules };
}

/** Reads Outlook's display names: "Eastern Time (US & Canada)" or "Amsterdam, Berlin, Rome". */
function listZonesForLabel(label: string): string[] {
    const suffixes = label.split(",").map((city) => `/${city.trim().replaceAll(" ", "_")}`);
    return [
        ...findIana(label.replace(/ Time\b.*/, " Standard Time")),
        ...Intl.supportedValuesOf("timeZone").filter((name) =>
            suffixes.some((suffix) => name.endsWith(suffix)),
        ),
    ];
}

function defineFixedOffset(offset: string): string {
    return [
        "BEGIN:VTIMEZONE",
        `TZID:UTC${offset}`,
        "BEGIN:STANDARD",
        "DTSTART:19700101T000000",
        `TZOFFSETFROM:${offset}`,
        `TZOFFSETTO:${offset}`,
        "END:STANDARD",
        "END:VTIMEZONE",
    ].join("\r\n");
}
