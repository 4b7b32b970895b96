import type { NewEvent } from "../../src/modules/calendar/schemas.ts";

import supertest from "supertest";
import { expect, test } from "vitest";

import { getCallLinkToken } from "../../dev/fixtures/calls.ts";
import { addMilliseconds, HOUR_MS } from "../../src/clock.ts";
import { createEvent, updateEvent } from "../support/calendar.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** A meeting of one hour that starts in `startHours`. */
function getMeetingFields(startHours: number) {
    const start = addMilliseconds(server.clock.now(), startHours * HOUR_MS);
    const end = addMilliseconds(start, HOUR_MS);
    return { end: end.toISOString(), hasCall: true, start: start.toISOString(), timeZone: "UTC" };
}

async function createMeeting(fields: Partial<NewEvent> = {}) {
    const anna = await createMember(server);
    const marek = await createMember(server, { orgId: anna.orgId });
    const event = await createEvent(anna, {
        ...getMeetingFields(24),
        attendeeIds: [marek.id],
        ...fields,
    });
    const token = await getCallLinkToken(server.context, event.callId ?? "");
    return { anna, event, marek, token };
}

async function isLinkValid(token: string, elapsedHours: number): Promise<boolean> {
    server.clock.advance(elapsedHours * HOUR_MS);
    return (await supertest(server.url).post("/call-links/preview").send({ token })).ok;
}

test("lists the call under an attendee's upcoming calls", async () => {
    const { event, marek } = await createMeeting();

    const { text } = await marek.http.get("/calls/upcoming").expect(200);

    expect(text).toContain(event.callId);
});

test("moves the guest link with the event", async () => {
    const { anna, event, token } = await createMeeting();

    await updateEvent(anna, event.id, getMeetingFields(72));

    expect(await isLinkValid(token, 72)).toBe(true);
});

test("ends the guest link when the event is deleted", async () => {
    const { anna, event, token } = await createMeeting();

    await anna.http.delete(`/events/${event.id}`).expect(204);

    expect(await isLinkValid(token, 24)).toBe(false);
});

test("ends the guest link when the call is switched off", async () => {
    const { anna, event, token } = await createMeeting();

    await updateEvent(anna, event.id, { ...getMeetingFields(24), hasCall: false });

    expect(await isLinkValid(token, 24)).toBe(false);
});

test.each([
    { elapsedHours: 36, expected: false },
    { elapsedHours: 48, expected: true },
])(
    "accepts the link of a daily series at hour $elapsedHours: $expected",
    async ({ elapsedHours, expected }) => {
        const { token } = await createMeeting({ repeat: "daily" });

        expect(await isLinkValid(token, elapsedHours)).toBe(expected);
    },
);
