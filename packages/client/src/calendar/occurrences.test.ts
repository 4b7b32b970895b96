import type { CalendarEvent } from "../api";

import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { layOutDay } from "./day-layout";
import { listWeekDays } from "./days";
import { eventFormSchema, getEventValues, getNewEventValues, toEventBody } from "./event-form";
import { groupByDay, toOccurrence } from "./occurrences";

const YEAR_RANGE = { firstDay: "2030-01-01", endDay: "2031-01-01" };
const TWO_DAYS = { start: "2030-03-31T00:00:00Z", end: "2030-04-02T00:00:00Z", isAllDay: true };

function createEvent(times: Pick<CalendarEvent, "end" | "isAllDay" | "start">): CalendarEvent {
    return {
        ...getNewEventValues(new Date()),
        ...times,
        id: "event",
        organizerId: null,
        externalOrganizer: null,
        externalAttendees: [],
        isRecurring: false,
        attendees: [],
        callId: null,
    };
}

function listCoveredDays(event: CalendarEvent): string[] {
    const occurrence = { ...event, eventId: event.id, recurrenceId: event.start };
    return [...groupByDay([toOccurrence({ event, occurrence }, "anna")], YEAR_RANGE).keys()];
}

function createSpan(start: string, end: string) {
    return { start: new Date(`2030-${start}`), end: new Date(`2030-${end}`) };
}

describe.each(["UTC", "Europe/Lisbon", "Pacific/Auckland", "America/Los_Angeles"])(
    "with TZ=%s",
    (timeZone) => {
        beforeEach(() => void vi.stubEnv("TZ", timeZone));
        afterEach(() => void vi.unstubAllEnvs());

        it("gives a new event the device's time zone", () => {
            expect(getNewEventValues(new Date()).timeZone).toBe(timeZone);
        });

        it("shows an all-day event on its dates", () => {
            expect(listCoveredDays(createEvent(TWO_DAYS))).toEqual(["2030-03-31", "2030-04-01"]);
        });

        it("keeps the dates of an all-day event through the form", () => {
            expect(toEventBody(getEventValues(createEvent(TWO_DAYS)))).toMatchObject(TWO_DAYS);
        });

        it("does not show an event on the day that begins at its end", () => {
            const { end, start } = createSpan("03-30T22:00", "03-31T00:00");

            const event = createEvent({
                start: start.toJSON(),
                end: end.toJSON(),
                isAllDay: false,
            });

            expect(listCoveredDays(event)).toEqual(["2030-03-30"]);
        });

        it.each(["03-31", "04-07"])("positions 10:00 by the wall clock on %s", (date) => {
            const blocks = layOutDay(
                [createSpan(`${date}T10:00`, `${date}T11:00`)],
                `2030-${date}`,
                30,
            );

            expect(blocks).toMatchObject([{ startMinute: 600, endMinute: 660 }]);
        });

        it("ends a week on Sunday", () => {
            expect(listWeekDays("2030-03-31")[0]).toBe("2030-03-25");
        });
    },
);

it("shares columns only among overlapping events", () => {
    const spans = [
        createSpan("01-07T09:00", "01-07T11:00"),
        createSpan("01-07T09:00", "01-07T10:00"),
        createSpan("01-07T10:00", "01-07T11:00"),
        createSpan("01-07T11:00", "01-07T12:00"),
    ];

    const blocks = layOutDay(spans, "2030-01-07", 30);

    expect(blocks.map((block) => `${block.columnIndex}/${block.columnCount}`)).toEqual([
        "0/2",
        "1/2",
        "1/2",
        "0/1",
    ]);
});

it("cuts an overnight event at the start of the day", () => {
    const blocks = layOutDay([createSpan("01-06T22:00", "01-07T06:00")], "2030-01-07", 30);

    expect(blocks).toMatchObject([{ startMinute: 0, endMinute: 360 }]);
});

it.each([
    [false, false],
    [true, true],
])("with isAllDay %s, validates an end equal to the start as %s", (isAllDay, expectedSuccess) => {
    const start = new Date();
    const values = { ...getNewEventValues(start), end: start, isAllDay, title: "Ward round" };

    expect(eventFormSchema.safeParse(values).success).toBe(expectedSuccess);
});
