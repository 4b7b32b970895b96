import type { TestMember } from "../support/members.ts";

import ICAL from "ical.js";
import { describe, expect, test } from "vitest";

import {
    createCalendar,
    createOutsideEmail,
    getNewestMail,
    listRelayedMail,
    receiveMail,
    submitMail,
    waitForRelayedMail,
} from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function listStarts(member: TestMember): Promise<string[]> {
    const range = { from: "2030-03-01T00:00:00Z", to: "2030-05-01T00:00:00Z" };
    const { body } = await member.http.get("/events").query(range).expect(200);
    return body.items.map(({ start }: { start: string }) => start.slice(5, 16));
}

async function waitForCalendar(email: string, index = 0): Promise<string> {
    const { attachments } = await waitForRelayedMail(server, email, index);
    const content = attachments[0]?.content;
    return typeof content === "string" ? content.replace(/\r?\n /g, "") : "";
}

function acceptInvitation(member: TestMember, eventId = "") {
    return member.http.put(`/mail/invitations/${eventId}/response`).send({ response: "yes" });
}

describe("a received invitation", () => {
    const SERIES = [
        "DTSTART;TZID=W. Europe Standard Time:20300325T100000",
        "RRULE:FREQ=WEEKLY;COUNT=2",
    ];

    async function arrangeInvitation() {
        const member = await createMember(server);
        const organizer = createOutsideEmail();
        async function sendRevision(method: string, lines: string[], from = organizer) {
            const icalEvent = createCalendar(method, [
                "UID:board",
                "SUMMARY:Board",
                `ORGANIZER:mailto:${organizer}`,
                ...lines,
            ]);
            return (await receiveMail(server, member, { from, icalEvent })).invitations[0];
        }
        const invitation = await sendRevision("REQUEST", ["SEQUENCE:1", ...SERIES]);
        return { eventId: invitation?.eventId, member, organizer, sendRevision };
    }

    async function arrangeAcceptedInvitation() {
        const scenario = await arrangeInvitation();
        await acceptInvitation(scenario.member, scenario.eventId).expect(204);
        return scenario;
    }

    test("stays out of the calendar until it is answered", async () => {
        const { member } = await arrangeInvitation();

        expect(await listStarts(member)).toEqual([]);
    });

    test("keeps its wall-clock time across a clock change", async () => {
        const { member } = await arrangeAcceptedInvitation();

        expect(await listStarts(member)).toEqual(["03-25T09:00", "04-01T08:00"]);
    });

    test("is answered by iTIP", async () => {
        const { member, organizer } = await arrangeAcceptedInvitation();

        expect((await waitForCalendar(organizer)).split(/\r?\n/)).toEqual(
            expect.arrayContaining([
                "METHOD:REPLY",
                "UID:board",
                "SEQUENCE:1",
                `ATTENDEE;PARTSTAT=ACCEPTED:mailto:${member.email}`,
            ]),
        );
    });

    test.each([
        ["an update", "REQUEST", ["SEQUENCE:2", "DTSTART:20300326T120000Z"], ["03-26T12:00"]],
        [
            "no outdated update",
            "REQUEST",
            ["DTSTART:20300326T120000Z"],
            ["03-25T09:00", "04-01T08:00"],
        ],
        [
            "a moved occurrence",
            "REQUEST",
            ["RECURRENCE-ID:20300401T080000Z", "DTSTART:20300402T080000Z"],
            ["03-25T09:00", "04-02T08:00"],
        ],
        ["a cancelled occurrence", "CANCEL", ["RECURRENCE-ID:20300401T080000Z"], ["03-25T09:00"]],
        ["a cancellation", "CANCEL", ["SEQUENCE:2"], []],
    ])("follows %s", async (_name, method, lines, expectedStarts) => {
        const { member, sendRevision } = await arrangeAcceptedInvitation();

        await sendRevision(method, lines);

        expect(await listStarts(member)).toEqual(expectedStarts);
    });

    test.each([
        ["needs a new answer when its time changes", ["DTSTART:20300326T120000Z"], "pending"],
        ["keeps its answer when its location changes", [...SERIES, "LOCATION:Room 2"], "yes"],
    ])("%s", async (_name, lines, expectedResponse) => {
        const { sendRevision } = await arrangeAcceptedInvitation();

        const invitation = await sendRevision("REQUEST", ["SEQUENCE:2", ...lines]);

        expect(invitation?.response).toBe(expectedResponse);
    });

    test("ignores a cancellation by another sender", async () => {
        const { member, sendRevision } = await arrangeAcceptedInvitation();

        await sendRevision("CANCEL", ["SEQUENCE:2"], createOutsideEmail());

        expect(await listStarts(member)).toHaveLength(2);
    });

    test("has a card for a colleague to whom it is forwarded", async () => {
        const { member } = await arrangeInvitation();
        const colleague = await createMember(server, { orgId: member.orgId });
        const { attachments } = await getNewestMail(member);

        await submitMail(member, { attachments, to: [{ email: colleague.email }] });

        expect((await getNewestMail(colleague)).invitations).toMatchObject([{ title: "Board" }]);
    });

    test("cannot be accepted after its cancellation", async () => {
        const { eventId, member, sendRevision } = await arrangeInvitation();
        await sendRevision("CANCEL", ["SEQUENCE:2"]);

        expect((await acceptInvitation(member, eventId)).status).toBe(404);
    });
});

describe("an event with an outside attendee", () => {
    async function arrangeEvent(fields: object = {}, email = createOutsideEmail()) {
        const organizer = await createMember(server);
        const input = {
            title: "Audit; part 1",
            start: "2030-03-25T09:00:00Z",
            end: "2030-03-25T10:00:00Z",
            timeZone: "Europe/Berlin",
            externalEmails: [email],
            ...fields,
        };
        const { body } = await organizer.http.post("/events").send(input).expect(200);
        return { email, eventId: String(body.event.id), input, organizer };
    }

    test("sends a standard invitation with the guest link", async () => {
        const { email } = await arrangeEvent({ hasCall: true });

        const calendar = ICAL.Component.fromString(await waitForCalendar(email));

        const event = calendar.getFirstSubcomponent("vevent");
        expect(calendar.getFirstPropertyValue("method")).toBe("REQUEST");
        expect(event?.getFirstPropertyValue("summary")).toBe("Audit; part 1");
        expect(event?.getFirstPropertyValue("url")).toMatch(/\/call#.+/);
    });

    test("sends a series that its recipient reads at the same instants", async () => {
        const guest = await createMember(server);
        await arrangeEvent({ repeat: "weekly", repeatUntil: "2030-04-01" }, guest.email);
        const { source } = await waitForRelayedMail(server, guest.email);

        const { invitations } = await receiveMail(server, guest, { raw: source });
        await acceptInvitation(guest, invitations[0]?.eventId).expect(204);

        expect(await listStarts(guest)).toEqual(["03-25T09:00", "04-01T08:00"]);
    });

    test("sends an update with a higher SEQUENCE", async () => {
        const { email, eventId, input, organizer } = await arrangeEvent();

        await organizer.http
            .put(`/events/${eventId}`)
            .send({ ...input, location: "Room 2" })
            .expect(200);

        expect(await waitForCalendar(email, 1)).toMatch(/LOCATION:Room 2.*SEQUENCE:1/s);
    });

    test("invites an added attendee without writing to the others again", async () => {
        const { email, eventId, input, organizer } = await arrangeEvent();
        const addedEmail = createOutsideEmail();

        await organizer.http
            .put(`/events/${eventId}`)
            .send({ ...input, externalEmails: [email, addedEmail] })
            .expect(200);

        await waitForCalendar(addedEmail);
        await expect
            .poll(() => server.context.database.selectFrom("outgoingMail").select("id").execute())
            .toEqual([]);
        expect(listRelayedMail(server, email)).toHaveLength(1);
    });

    test("sends a cancellation when it is deleted", async () => {
        const { email, eventId, organizer } = await arrangeEvent();

        await organizer.http.delete(`/events/${eventId}`).expect(204);

        expect(await waitForCalendar(email, 1)).toContain("METHOD:CANCEL");
    });

    test("invites a colleague's address directly", async () => {
        const { eventId, input, organizer } = await arrangeEvent();
        const colleague = await createMember(server, { orgId: organizer.orgId });

        await organizer.http
            .put(`/events/${eventId}`)
            .send({ ...input, externalEmails: [colleague.email] })
            .expect(200);

        expect(await listStarts(colleague)).toEqual(["03-25T09:00"]);
    });

    test("records the attendee's reply", async () => {
        const { email, eventId, organizer } = await arrangeEvent();
        const icalEvent = createCalendar("REPLY", [
            `UID:${eventId}`,
            `ATTENDEE;PARTSTAT=TENTATIVE:MAILTO:${email}`,
        ]);

        await receiveMail(server, organizer, { from: email, icalEvent });

        const { body } = await organizer.http.get(`/events/${eventId}`);
        expect(body.event.externalAttendees).toEqual([{ email, response: "maybe" }]);
    });
});
