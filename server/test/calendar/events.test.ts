import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import {
    createEvent,
    EVENT_INPUT,
    EVENT_RANGE,
    listOccurrences,
    updateEvent,
} from "../support/calendar.ts";
import { connectMember } from "../support/chat.ts";
import { findTextsInDump } from "../support/database-dump.ts";
import { createMember } from "../support/members.ts";
import { recordEvents, waitForDelivery } from "../support/sockets.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createInvitation() {
    const anna = await createMember(server);
    const marek = await connectMember(server, { orgId: anna.orgId });
    const notifications = recordEvents(marek.socket, "notification:new");
    const attendeeIds = [marek.id];
    const { id } = await createEvent(anna, { attendeeIds });
    const sendResponse = (response: string) =>
        marek.http.put(`/events/${id}/response`).send({ response }).expect(204);
    return { anna, attendeeIds, id, marek, notifications, sendResponse };
}

test.each([
    ["an end equal to the start", { end: EVENT_INPUT.start }, "end_not_after_start"],
    [
        "an earlier end in another offset",
        { end: "2030-03-25T15:00:00+02:00" },
        "end_not_after_start",
    ],
    ["a malformed start", { start: "tomorrow" }, "invalid_request"],
    ["a blank title", { title: "  " }, "invalid_request"],
    ["an unknown time zone", { timeZone: "Europe/Atlantis" }, "invalid_request"],
    ["an all-day event with a time", { isAllDay: true }, "invalid_request"],
    ["an attendee outside the org", { attendeeIds: [randomUUID()] }, "not_found"],
])("refuses %s", async (_description, fields, expectedCode) => {
    const anna = await createMember(server);

    const response = await anna.http.post("/events").send({ ...EVENT_INPUT, ...fields });

    expect(response.body.code).toBe(expectedCode);
});

test("creates one event for concurrent requests with the same id", async () => {
    const anna = await createMember(server);
    const id = randomUUID();

    await Promise.all([createEvent(anna, { id }), createEvent(anna, { id })]);

    expect(await listOccurrences(anna)).toHaveLength(1);
});

test("pages through simultaneous occurrences", async () => {
    const anna = await createMember(server);
    await createEvent(anna, { repeat: "daily" });
    await createEvent(anna, { repeat: "daily" });

    const { body: firstPage } = await anna.http.get("/events").query(EVENT_RANGE);
    const { body: lastPage } = await anna.http
        .get("/events")
        .query({ ...EVENT_RANGE, cursor: firstPage.nextCursor });

    const remainingDayCount = 282;
    expect([...firstPage.items, ...lastPage.items]).toHaveLength(2 * remainingDayCount);
});

test("stores no event text in readable form", async () => {
    const texts = { title: "Biopsy results", location: "Oncology annex", notes: "Patient Okafor" };

    await createEvent(await createMember(server), { ...texts, hasCall: true });

    expect(await findTextsInDump(server, Object.values(texts))).toEqual([]);
});

describe("an attendee", () => {
    test("is notified of the invitation, a change and the cancellation", async () => {
        const { anna, attendeeIds, id, marek, notifications } = await createInvitation();

        await updateEvent(anna, id, { attendeeIds, location: "Ward 4" });
        await anna.http.delete(`/events/${id}`).expect(204);

        await waitForDelivery(marek);
        expect(notifications).toEqual(
            Array(3).fill({ actorId: anna.id, kind: "invitation", targetId: id }),
        );
    });

    test.each(["put", "delete"] as const)("cannot %s the event", async (method) => {
        const { id, marek } = await createInvitation();

        await marek.http[method](`/events/${id}`).send(EVENT_INPUT).expect(403);
    });

    test.each([
        ["keeps the answer when the title changes", { title: "Board" }, "maybe"],
        ["is asked again when the time changes", { start: "2030-03-25T13:00:00Z" }, "pending"],
    ])("%s", async (_description, fields, expectedResponse) => {
        const { anna, attendeeIds, id, marek, sendResponse } = await createInvitation();
        await sendResponse("maybe");

        const event = await updateEvent(anna, id, { attendeeIds, ...fields });

        expect(event.attendees).toContainEqual({ response: expectedResponse, userId: marek.id });
    });

    test("loses the event when removed from it", async () => {
        const { anna, id, marek } = await createInvitation();

        await updateEvent(anna, id, { attendeeIds: [] });

        expect(await listOccurrences(marek)).toEqual([]);
    });
});

describe("availability", () => {
    const range = { from: EVENT_INPUT.start, to: EVENT_INPUT.end };

    test("names the busy members and nothing else", async () => {
        const { anna, marek, sendResponse } = await createInvitation();
        await sendResponse("no");

        const response = await marek.http
            .post("/availability")
            .send({ ...range, userIds: [anna.id, marek.id] });

        expect(response.body).toEqual({ busyUserIds: [anna.id] });
    });

    test("counts a member as free from the end of an event", async () => {
        const { anna, attendeeIds } = await createInvitation();

        const response = await anna.http
            .post("/availability")
            .send({ ...EVENT_RANGE, from: EVENT_INPUT.end, userIds: attendeeIds });

        expect(response.body.busyUserIds).toEqual([]);
    });

    test("does not apply an ignoredEventId of another organiser", async () => {
        const { anna, id, marek } = await createInvitation();

        const response = await marek.http
            .post("/availability")
            .send({ ...range, ignoredEventId: id, userIds: [anna.id] });

        expect(response.body.busyUserIds).toEqual([anna.id]);
    });

    test("ignores the event that is being edited", async () => {
        const { anna, attendeeIds, id } = await createInvitation();

        const response = await anna.http
            .post("/availability")
            .send({ ...range, ignoredEventId: id, userIds: attendeeIds });

        expect(response.body.busyUserIds).toEqual([]);
    });
});
