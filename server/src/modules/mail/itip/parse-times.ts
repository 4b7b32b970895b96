import type { EventZone } from "./time-zones.ts";

import assert from "node:assert";

import ICAL from "ical.js";
import { DateTime } from "luxon";

import { MAX_EVENT_YEAR, toInstant } from "../../calendar/index.ts";
import { UTC_ZONE } from "./time-zones.ts";

const TIME_VALUE = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d:\d\d)(Z)?)?/;

export interface WallTime {
    date: string;
    /** Undefined for a DATE value. */
    time: string | undefined;
    /** Undefined for a floating value. */
    zone: EventZone | undefined;
}

export type GetZone = (timeZoneId: string) => EventZone;

/** Reads the jCal strings, because ical.js treats a TZID without a VTIMEZONE as floating. */
export function readWallTimes(event: ICAL.Component, name: string, getZone: GetZone): WallTime[] {
    return event.getAllProperties(name).flatMap((property) => {
        const timeZoneId: unknown = property.getParameter("tzid");
        const values: unknown[] = property.jCal.slice(3);
        return values.map((value) => {
            const [, date, time, utcSuffix] = TIME_VALUE.exec(String(value)) ?? [];
            if (date === undefined) {
                throw new Error(`Property ${name} is not a date or a date-time`);
            }
            if (utcSuffix) {
                return { date, time, zone: UTC_ZONE };
            }
            const hasZone = time !== undefined && typeof timeZoneId === "string";
            return { date, time, zone: hasZone ? getZone(timeZoneId) : undefined };
        });
    });
}

/** `reference` is the DTSTART that supplies what `value` lacks. A date becomes UTC midnight. */
export function toTimestamp(value: WallTime, reference: WallTime): string {
    if (reference.time === undefined) {
        return new Date(value.date).toISOString();
    }
    const wallTime = `${value.date}T${value.time ?? reference.time}`;
    const { name, rules } = value.zone ?? reference.zone ?? UTC_ZONE;
    if (rules === null) {
        // A repeated wall-clock time is its first instant, as in the expansion of a series.
        const instants = DateTime.fromISO(wallTime, { zone: name }).getPossibleOffsets();
        return new Date(Math.min(...instants.map((instant) => instant.toMillis()))).toISOString();
    }
    const time = ICAL.Time.fromDateTimeString(wallTime);
    assert(time.year <= MAX_EVENT_YEAR, `year ${time.year} exceeds ${MAX_EVENT_YEAR}`);
    return toInstant(time, rules).toISOString();
}
