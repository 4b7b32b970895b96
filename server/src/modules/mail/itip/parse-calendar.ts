import type { ServerContext } from "../../../context.ts";
import type { ParsedEvent } from "./parse-event.ts";
import type { GetZone } from "./parse-times.ts";
import type { EventZone } from "./time-zones.ts";

import { runInNewContext } from "node:vm";

import ICAL from "ical.js";

import { CALENDAR_PARSE_TIMEOUT_MS, MAX_CALENDAR_ZONE_COUNT } from "../limits.ts";
import { parseEvent, readText } from "./parse-event.ts";
import { resolveZone, UTC_ZONE } from "./time-zones.ts";

/** Returns the valid events of an iCalendar object, with each series before its occurrences. */
export function parseCalendar(
    { logger }: Pick<ServerContext, "logger">,
    text: string,
): ParsedEvent[] {
    function keepIfValid<Result>(parse: () => Result): Result[] {
        try {
            return [parse()];
        } catch {
            // The errors of ical.js quote the sender's text.
            logger.info("Skipped an invalid calendar component of an inbound message");
            return [];
        }
    }

    /** Parses each component by itself, so that an invalid one does not hide the others. */
    function readComponents(name: string): ICAL.Component[] {
        // The lookahead keeps the search linear when END lines are missing.
        const pattern = `^BEGIN:${name}\\s(?:(?!^BEGIN:${name}\\s).)*?^END:${name}`;
        const sources = text.match(new RegExp(pattern, "gims")) ?? [];
        return sources.flatMap((source) => keepIfValid(() => ICAL.Component.fromString(source)));
    }

    function readEvents(): ParsedEvent[] {
        const getZone = createZoneLookup(
            readComponents("VTIMEZONE").slice(0, MAX_CALENDAR_ZONE_COUNT),
        );
        const method = /^METHOD:(\w+)/im.exec(text)?.[1]?.toUpperCase() ?? "PUBLISH";
        const defaultZoneId = /^X-WR-TIMEZONE[^:]*:(\S+)/im.exec(text)?.[1];
        const [floatingZone = UTC_ZONE] = defaultZoneId
            ? keepIfValid(() => getZone(defaultZoneId))
            : [];
        const components = readComponents("VEVENT");
        const wholeEvents = components.filter((event) => !event.hasProperty("recurrence-id"));
        const occurrences = components.filter((event) => event.hasProperty("recurrence-id"));
        const seriesByUid = new Map(wholeEvents.map((event) => [readText(event, "uid"), event]));
        return [...wholeEvents, ...occurrences].flatMap((component) =>
            keepIfValid(() => {
                const series = seriesByUid.get(readText(component, "uid"));
                const event = parseEvent(component, { floatingZone, getZone, method, series });
                return { ...event, uid: event.uid || component.toString() };
            }),
        );
    }

    // Bounds the conversion of a calendar with tens of thousands of date values.
    const options = { timeout: CALENDAR_PARSE_TIMEOUT_MS };
    return keepIfValid(
        () => runInNewContext("readEvents()", { readEvents }, options) as ParsedEvent[],
    ).flat();
}

function createZoneLookup(definitions: ICAL.Component[]): GetZone {
    const zonesById = new Map<string, EventZone>();
    return (timeZoneId) => {
        const zone =
            zonesById.get(timeZoneId) ??
            resolveZone(
                timeZoneId,
                definitions.find((entry) => readText(entry, "tzid") === timeZoneId)?.toString(),
            );
        zonesById.set(timeZoneId, zone);
        return zone;
    };
}
