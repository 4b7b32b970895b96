import type { TestMember } from "../support/members.ts";

import ICAL from "ical.js";
import { describe, expect, test } from "vitest";

import { GUEST_MAIL_LIMIT } from "../../src/modules/calendar/limits.ts";
import { countAttempt, getAttemptCount } from "../../src/modules/rate-limits/index.ts";
import { createInvitation } from "../support/accounts.ts";
import { createEvent } from "../support/calendar.ts";
import { acceptMailInvitation, listSpringStarts, waitForCalendar } from "../support/invitations.ts";
import {
    createCalendar,
    createOutsideEmail,
    getNewestMail,
    listMail,
    listRelayedMail,
    receiveMail,
    waitForRelayedMail,
} from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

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

    const calendar = ICAL.Component.fromString(await waitForCalendar(server, email));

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
    await acceptMailInvitation(guest, invitations[0]?.eventId).expect(204);

    expect(await listSpringStarts(guest)).toEqual(["03-25T09:00", "04-01T08:00"]);
});

test("sends an update with a higher SEQUENCE", async () => {
    const { email, eventId, input, organizer } = await arrangeEvent();

    await organizer.http
        .put(`/events/${eventId}`)
        .send({ ...input, location: "Room 2" })
        .expect(200);

    expect(await waitForCalendar(server, email, 1)).toMatch(/LOCATION:Room 2.*SEQUENCE:1/s);
});

test("invites an added attendee without writing to the others again", async () => {
    const { email, eventId, input, organizer } = await arrangeEvent();
    const addedEmail = createOutsideEmail();

    await organizer.http
        .put(`/events/${eventId}`)
        .send({ ...input, externalEmails: [email, addedEmail] })
        .expect(200);

    await waitForCalendar(server, addedEmail);
    await expect
        .poll(() => server.context.database.selectFrom("outgoingMail").select("id").execute())
        .toEqual([]);
    expect(listRelayedMail(server, email)).toHaveLength(1);
});

test("sends a cancellation when it is deleted", async () => {
    const { email, eventId, organizer } = await arrangeEvent();

    await organizer.http.delete(`/events/${eventId}`).expect(204);

    expect(await waitForCalendar(server, email, 1)).toContain("METHOD:CANCEL");
});

test("invites a colleague's address directly", async () => {
    const { eventId, input, organizer } = await arrangeEvent();
    const colleague = await createMember(server, { orgId: organizer.orgId });

    await organizer.http
        .put(`/events/${eventId}`)
        .send({ ...input, externalEmails: [colleague.email] })
        .expect(200);

    expect(await listSpringStarts(colleague)).toEqual(["03-25T09:00"]);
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

async function waitForInboxMail(member: TestMember) {
    await expect.poll(() => listMail(member)).toHaveLength(1);
    return getNewestMail(member);
}

test("writes in the organiser's language", async () => {
    const organizer = await createMember(server);
    const email = createOutsideEmail();
    await organizer.http.put("/mailbox/language").send({ language: "de" }).expect(204);

    await createEvent(organizer, { externalEmails: [email] });

    expect((await waitForRelayedMail(server, email)).text).toMatch(
        /^Einladung: Tumour board\nMontag, 25. März 2030/,
    );
});

test("stores the invitation of a colleague who has yet to join in their mailbox", async () => {
    const { admin, email, userId } = await createInvitation(server);

    await createEvent(admin, { externalEmails: [email] });

    const query = server.context.database
        .selectFrom("mailMessages")
        .select("folder")
        .where("ownerId", "=", userId);
    await expect.poll(() => query.execute()).toEqual([{ folder: "inbox" }]);
});

test("reports an unknown address of the org to the organiser", async () => {
    const organizer = await createMember(server);
    const email = `unknown.${organizer.email}`;

    await createEvent(organizer, { externalEmails: [email, createOutsideEmail()] });

    expect((await waitForInboxMail(organizer)).deliveryFailure?.recipients).toMatchObject([
        { email, reason: "unknown_recipient" },
    ]);
});

test("delivers a reply to an organiser in the org without the relay", async () => {
    const organizer = await createMember(server);
    const member = await createMember(server, { orgId: organizer.orgId });
    const icalEvent = createCalendar("REQUEST", [
        "UID:board",
        "SUMMARY:Board",
        "DTSTART:20300325T100000Z",
        `ORGANIZER:mailto:${organizer.email}`,
    ]);
    const { invitations } = await receiveMail(server, member, { icalEvent });

    await acceptMailInvitation(member, invitations[0]?.eventId).expect(204);

    expect(await waitForInboxMail(organizer)).toMatchObject({
        origin: "internal",
        subject: "Accepted: Board",
    });
});

describe("at the limit of guest mail", () => {
    const OCCURRENCE_PATH = "/occurrences/2030-03-25T09:00:00.000Z";

    async function arrangeSeriesAtLimit(fields: object = {}) {
        const series = await arrangeEvent({
            repeat: "weekly",
            repeatUntil: "2030-04-01",
            ...fields,
        });
        const { id } = series.organizer;
        const usedCount = await getAttemptCount(server.context, GUEST_MAIL_LIMIT, id);
        await Promise.all(
            Array.from({ length: GUEST_MAIL_LIMIT.maxCount - usedCount }, () =>
                countAttempt(server.context, GUEST_MAIL_LIMIT, id),
            ),
        );
        return series;
    }

    test.each([
        ["a save", "", {}],
        ["a save that removes every guest", "", { externalEmails: [] }],
        ["the edit of an occurrence", OCCURRENCE_PATH, { title: "Audit; part 2" }],
    ])("refuses %s", async (_description, path, fields) => {
        const { eventId, input, organizer } = await arrangeSeriesAtLimit();

        const response = await organizer.http.put(`/events/${eventId}${path}`).send({
            ...input,
            ...fields,
        });

        expect(response.status).toBe(429);
    });

    test.each([
        ["the event", ""],
        ["an occurrence", OCCURRENCE_PATH],
    ])("refuses the deletion of %s", async (_description, path) => {
        const { eventId, organizer } = await arrangeSeriesAtLimit();

        expect((await organizer.http.delete(`/events/${eventId}${path}`)).status).toBe(429);
    });

    test("deletes an event without guests", async () => {
        const { eventId, organizer } = await arrangeSeriesAtLimit({ externalEmails: [] });

        expect((await organizer.http.delete(`/events/${eventId}`)).status).toBe(204);
    });
});
