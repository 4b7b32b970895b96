import type { EventDefinition } from "../../src/modules/calendar/definition.ts";

import { expect, test } from "vitest";

import { definitionSchema } from "../../src/modules/calendar/definition.ts";
import { expandOccurrences } from "../../src/modules/calendar/recurrence.ts";
import { newEventSchema } from "../../src/modules/calendar/schemas.ts";
import { getTimeZoneDefinition } from "../../src/modules/calendar/time-zones.ts";
import { EVENT_INPUT } from "../support/calendar.ts";

function listStarts(fields: Partial<EventDefinition>): string[] {
    const definition = definitionSchema.parse({
        ...newEventSchema.parse(EVENT_INPUT),
        exceptions: {},
        externalOrganizer: null,
        sequence: 0,
        timeZoneDefinition: null,
        ...fields,
    });
    return expandOccurrences(definition, new Date("2030-01-01")).map(({ startsAt }) =>
        startsAt.toISOString().slice(0, 16),
    );
}

test("expands a rule in its own VTIMEZONE", () => {
    const starts = listStarts({
        recurrenceRule: "FREQ=MONTHLY;INTERVAL=8;BYDAY=-1MO;COUNT=2",
        timeZoneDefinition: getTimeZoneDefinition("America/New_York"),
    });

    expect(starts).toEqual(["2030-03-25T14:00", "2030-11-25T15:00"]);
});

test.each(["FREQ=SOMETIMES", "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"])("refuses %s", (rule) => {
    expect(() => listStarts({ recurrenceRule: rule })).toThrow(
        expect.objectContaining({ code: "invalid_recurrence" }),
    );
});
