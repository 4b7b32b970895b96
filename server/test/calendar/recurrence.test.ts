import type { NewEvent } from "../../src/modules/calendar/schemas.ts";

import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { DAY_MS } from "../../src/clock.ts";
import { expandDueSeries } from "../../src/modules/calendar/expansion-job.ts";
import {
    createEvent,
    EVENT_INPUT,
    listOccurrences,
    listStarts,
    updateEvent,
} from "../support/calendar.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const THREE_WEEKS = { repeat: "weekly", repeatUntil: "2030-04-08" } as const;
const SECOND_START = "2030-04-01T13:00:00.000Z";

const server = await startTestServer();

async function createSeries(fields: Partial<NewEvent> = THREE_WEEKS) {
    const anna = await createMember(server);
    const { id } = await createEvent(anna, fields);
    return { anna, id, secondPath: `/events/${id}/occurrences/${SECOND_START}` };
}

function getAllDayFields(date: string) {
    const start = `${date}T00:00:00Z`;
    return { end: new Date(Date.parse(start) + DAY_MS).toISOString(), isAllDay: true, start };
}

describe.each(["UTC", "Europe/Lisbon", "Pacific/Auckland"])("with TZ=%s", (timeZone) => {
    beforeAll(() => void vi.stubEnv("TZ", timeZone));
    afterAll(() => void vi.unstubAllEnvs());

    test("keeps 15:00 in Berlin across both clock changes", async () => {
        const { anna } = await createSeries({ repeat: "weekly" });

        expect(await listStarts(anna)).toEqual(
            expect.arrayContaining([
                "2030-03-25T14:00",
                "2030-04-01T13:00",
                "2030-10-21T13:00",
                "2030-10-28T14:00",
            ]),
        );
    });

    test("keeps the time of a series that starts hours after a clock change", async () => {
        const { anna } = await createSeries({
            start: "2030-04-07T09:00:00+12:00",
            end: "2030-04-07T10:00:00+12:00",
            repeat: "daily",
            repeatUntil: "2030-04-08",
            timeZone: "Pacific/Auckland",
        });

        expect(await listStarts(anna)).toEqual(["2030-04-06T21:00", "2030-04-07T21:00"]);
    });

    test.each([
        ["daily", "2030-03-30", ["2030-03-30", "2030-03-31", "2030-04-01"]],
        ["weekdays", "2030-03-29", ["2030-03-29", "2030-04-01"]],
        ["biweekly", "2030-03-18", ["2030-03-18", "2030-04-01"]],
        ["monthly", "2030-01-31", ["2030-01-31", "2030-02-28", "2030-03-31"]],
        ["yearly", "2029-03-30", ["2030-03-30"]],
        ["yearly", "2028-02-29", ["2030-02-28"]],
    ] as const)("repeats an all-day event %s from %s", async (repeat, date, expectedDates) => {
        const { anna } = await createSeries({
            ...getAllDayFields(date),
            repeat,
            repeatUntil: "2030-04-01",
        });

        expect(await listStarts(anna)).toEqual(expectedDates.map((day) => `${day}T00:00`));
    });

    test("cancels one occurrence", async () => {
        const { anna, secondPath } = await createSeries();

        await anna.http.delete(secondPath).expect(204);

        expect(await listStarts(anna)).toEqual(["2030-03-25T14:00", "2030-04-08T13:00"]);
    });

    test("keeps a cancellation when the series moves to another hour", async () => {
        const { anna, id, secondPath } = await createSeries();
        await anna.http.delete(secondPath).expect(204);

        await updateEvent(anna, id, { ...THREE_WEEKS, start: "2030-03-25T08:00:00Z" });

        expect(await listStarts(anna)).toEqual(["2030-03-25T08:00", "2030-04-08T07:00"]);
    });
});

test("moves one occurrence beyond the end of its series", async () => {
    const { anna, secondPath } = await createSeries();
    const times = { start: "2030-06-01T08:00:00.000Z", end: "2030-06-01T09:00:00.000Z" };

    await anna.http
        .put(secondPath)
        .send({ ...times, title: "Extra board" })
        .expect(204);

    expect(await listOccurrences(anna, { from: times.start, to: times.end })).toMatchObject([
        { ...times, recurrenceId: SECOND_START, title: "Extra board" },
    ]);
});

test("stores no title for an occurrence that keeps the title of its series", async () => {
    const { anna, secondPath } = await createSeries();

    await anna.http.put(secondPath).send(EVENT_INPUT).expect(204);

    expect((await listOccurrences(anna)).filter(({ title }) => title !== undefined)).toEqual([]);
});

test("refuses a recurrence id that is not in the series", async () => {
    const { anna, id } = await createSeries();

    await anna.http.delete(`/events/${id}/occurrences/2030-04-02T13:00:00Z`).expect(404);
});

test("deletes a series whose last occurrence is cancelled", async () => {
    const { anna, id } = await createSeries({ repeat: "weekly", repeatUntil: "2030-03-25" });

    await anna.http.delete(`/events/${id}/occurrences/${EVENT_INPUT.start}`).expect(204);

    await anna.http.get(`/events/${id}`).expect(404);
});

describe("an endless daily series", () => {
    const distantRange = { from: "2033-01-01T00:00:00Z", to: "2033-01-02T00:00:00Z" };

    test("is expanded to a bounded length", async () => {
        const { anna } = await createSeries({ repeat: "daily" });

        expect(
            await listStarts(anna, { from: "2099-01-01T00:00:00Z", to: "2099-02-01T00:00:00Z" }),
        ).toEqual([]);
    });

    test("is extended as time passes", async () => {
        const { anna } = await createSeries({ repeat: "daily" });

        await expandDueSeries({ ...server.context, clock: { now: () => new Date("2032-06-01") } });

        expect(await listStarts(anna, distantRange)).toEqual(["2033-01-01T14:00"]);
    });
});
