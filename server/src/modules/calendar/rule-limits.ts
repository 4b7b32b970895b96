// One step of an ical.js iterator is synchronous, and never returns for a rule without a match,
// such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30. These checks accept only rules with bounded steps.
import ICAL from "ical.js";

import { MAX_EVENT_YEAR, MAX_RULE_INTERVAL, MAX_ZONE_TRANSITION_COUNT } from "./limits.ts";

const TIME_PARTS = { BYHOUR: 1, BYMINUTE: 1, BYSECOND: 1 };
const MONTHLY_PARTS = { ...TIME_PARTS, BYDAY: 7, BYMONTHDAY: 31, BYSETPOS: 1 };

/** By FREQ: the maximum value count of each supported rule part. */
const MAX_VALUE_COUNTS: Record<string, Record<string, number>> = {
    DAILY: { ...TIME_PARTS, BYDAY: 7 },
    WEEKLY: { ...TIME_PARTS, BYDAY: 7 },
    MONTHLY: MONTHLY_PARTS,
    YEARLY: { ...MONTHLY_PARTS, BYMONTH: 12, BYYEARDAY: 12 },
};

const WEEKDAY = /^[A-Z]{2}$/;
const WEEKDAY_OF_EVERY_MONTH = /^([+-]?[1-4])?[A-Z]{2}$/;

export function isSupportedRule(rule: ICAL.Recur): boolean {
    const maxValueCounts = MAX_VALUE_COUNTS[rule.freq];
    return (
        maxValueCounts !== undefined &&
        rule.interval <= MAX_RULE_INTERVAL &&
        Object.entries(rule.parts).every(
            ([name, values]) => values.length <= (maxValueCounts[name] ?? 0),
        ) &&
        hasSupportedWeekdays(rule)
    );
}

/** Accepts a VTIMEZONE whose observances each recur at most once a year. */
export function isSupportedZone(zone: ICAL.Component): boolean {
    const transitionCount = zone
        .getAllSubcomponents()
        .reduce((count, observance) => count + countTransitions(observance), 0);
    return transitionCount <= MAX_ZONE_TRANSITION_COUNT;
}

function hasSupportedWeekdays({ freq, interval, parts }: ICAL.Recur): boolean {
    const { BYDAY: weekdays, BYMONTHDAY: monthDays, BYSETPOS: positions } = parts;
    if (weekdays === undefined) {
        return true;
    }
    const hasOrdinal = !weekdays.every((weekday) => WEEKDAY.test(weekday));
    if (freq === "DAILY") {
        return !hasOrdinal && interval % 7 !== 0;
    }
    if (monthDays) {
        return !hasOrdinal && weekdays.length === 1;
    }
    if (positions) {
        return (
            !hasOrdinal && positions.every((position) => position !== 0 && Math.abs(position) <= 4)
        );
    }
    return interval === 1 || weekdays.every((weekday) => WEEKDAY_OF_EVERY_MONTH.test(weekday));
}

/** Returns Infinity for an RRULE that does not select one day per year. */
function countTransitions(observance: ICAL.Component): number {
    const dateCount = 1 + observance.getAllProperties("rdate").length;
    const rule = observance.getFirstPropertyValue("rrule");
    const start = observance.getFirstPropertyValue("dtstart");
    if (!(rule instanceof ICAL.Recur && start instanceof ICAL.Time)) {
        return dateCount;
    }
    const lastYear = Math.min(rule.until?.year ?? Infinity, MAX_EVENT_YEAR);
    return isTransitionRule(rule) ? dateCount + Math.max(lastYear - start.year, 0) : Infinity;
}

function isTransitionRule(rule: ICAL.Recur): boolean {
    const { BYDAY: weekdays = [], BYMONTH: months, BYMONTHDAY: monthDays = [] } = rule.parts;
    const [firstDay = 1] = monthDays;
    // BYDAY=SU;BYMONTHDAY=8,9,10,11,12,13,14 is another notation for BYDAY=2SU.
    const isWeek = firstDay > 0 && monthDays.every((day, index) => day === firstDay + index);
    const selectsOneDay =
        monthDays.length === 0
            ? /^([+-]?[1-5][A-Z]{2})?$/.test(weekdays.join())
            : isWeek && monthDays.length === (weekdays.length === 0 ? 1 : 7);
    return (
        rule.freq === "YEARLY" &&
        rule.interval === 1 &&
        months?.length === 1 &&
        selectsOneDay &&
        isSupportedRule(rule)
    );
}
