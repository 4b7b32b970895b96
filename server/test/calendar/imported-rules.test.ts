import type { EventDefinition } from "../../src/modules/calendar/definition.ts";

import { expect, test, vi } from "vitest";

import { definitionSchema } from "../../src/modules/calendar/definition.ts";
import { expandOccurrences } from "../../src/modules/calendar/recurrence.ts";
import { newEventSchema } from "../../src/modules/calendar/schemas.ts";
import { getTimeZoneDefinition } from "../../src/modules/calendar/time-zones.ts";
import { EVENT_INPUT } from "../support/calendar.ts";

async function listStarts(fields: Partial<EventDefinition>): Promise<string[]> {
    const definition = definitionSchema.parse({
        ...newEventSchema.parse(EVENT_INPUT),
        exceptions: {},
        externalOrganizer: null,
        sequence: 0,
        timeZoneDefinition: null,
        ...fields,
    });
    const occurrences = await expandOccurrences(definition, new Date("2030-01-01"));
    return occurrences.map(({ startsAt }) => startsAt.toISOString().slice(0, 16));
}

test("expands a rule in its own VTIMEZONE", async () => {
    const starts = await listStarts({
        recurrenceRule: "FREQ=MONTHLY;INTERVAL=8;BYDAY=-1MO;COUNT=2",
        timeZoneDefinition: getTimeZoneDefinition("America/New_York"),
    });

    expect(starts).toEqual(["2030-03-25T14:00", "2030-11-25T15:00"]);
});

test.each([
    ["FREQ=DAILY;BYDAY=MO,WE;COUNT=2", "2030-03-27T14:00"],
    ["FREQ=DAILY;UNTIL=20300326", "2030-03-26T14:00"],
    ["FREQ=DAILY;UNTIL=20300327T143000", "2030-03-26T14:00"],
    ["FREQ=DAILY;UNTIL=20300327T140000Z", "2030-03-27T14:00"],
    ["FREQ=MONTHLY;BYDAY=MO;BYSETPOS=-1;COUNT=3", "2030-05-27T13:00"],
    ["FREQ=YEARLY;BYMONTH=3;BYDAY=4MO;COUNT=2", "2031-03-24T14:00"],
    ["FREQ=YEARLY;UNTIL=99991231T000000Z", "2040-03-25T13:00"],
])("ends %s at %s", async (recurrenceRule, expectedStart) => {
    expect((await listStarts({ recurrenceRule })).at(-1)).toBe(expectedStart);
});

test.each([
    ["skipped", ["2030-03-30T01:30", "2030-03-31T01:30", "2030-04-01T00:30"]],
    ["repeated", ["2030-10-26T00:30", "2030-10-27T00:30", "2030-10-28T01:30"]],
    ["repeated on the first day", ["2030-10-27T00:30", "2030-10-28T01:30", "2030-10-29T01:30"]],
] as const)("resolves 02:30 in Berlin when it is %s", async (_description, expectedStarts) => {
    const start = `${expectedStarts[0]}:00Z`;

    const starts = await listStarts({ recurrenceRule: "FREQ=DAILY;COUNT=3", start });

    expect(starts).toEqual(expectedStarts);
});

test("keeps 02:30 in Dublin, whose winter time is its DAYLIGHT observance", async () => {
    const starts = await listStarts({
        recurrenceRule: "FREQ=DAILY;COUNT=2",
        start: "2030-10-26T01:30:00Z",
        timeZone: "Europe/Dublin",
    });

    expect(starts).toEqual(["2030-10-26T01:30", "2030-10-27T02:30"]);
});

test("keeps the first occurrence of a daily series that began three years ago", async () => {
    const starts = await listStarts({
        recurrenceRule: "FREQ=DAILY;UNTIL=20300101",
        start: "2027-01-01T14:00:00Z",
    });

    expect(starts[0]).toBe("2027-01-01T14:00");
});

test("yields to the event loop during a long expansion", async () => {
    const callback = vi.fn();
    setImmediate(callback);

    await listStarts({ recurrenceRule: "FREQ=DAILY" });

    expect(callback).toHaveBeenCalled();
});

test.each([
    "FREQ=SOMETIMES",
    "FREQ=SECONDLY",
    "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=DAILY;BYDAY=1TU",
    "FREQ=DAILY;INTERVAL=7;BYDAY=TU",
    "FREQ=WEEKLY;INTERVAL=2000000000",
    "FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO",
    "FREQ=MONTHLY;BYDAY=MO;BYSETPOS=9",
])("refuses %s", async (recurrenceRule) => {
    await expect(listStarts({ recurrenceRule })).rejects.toMatchObject({
        code: "invalid_recurrence",
    });
});
