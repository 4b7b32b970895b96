import { describe, expect, test } from "vitest";

import { DAY_MS } from "../../src/clock.ts";
import { GUEST_MAIL_LIMIT } from "../../src/modules/calendar/limits.ts";
import { createMailRetentionRules } from "../../src/modules/mail/retention.ts";
import { countAttempt } from "../../src/modules/rate-limits/index.ts";
import { acceptMailInvitation, listSpringStarts, waitForCalendar } from "../support/invitations.ts";
import {
    createCalendar,
    createOutsideEmail,
    getNewestMail,
    receiveMail,
    submitMail,
} from "../support/mail.ts";
import { createMember } from "../support/members.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

const SERIES = [
    "DTSTART;TZID=W. Europe Standard Time:20300325T100000",
    "RRULE:FREQ=WEEKLY;COUNT=2",
];

async function arrangeInvitation(forwarder?: string) {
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
    const invitation = await sendRevision("REQUEST", ["SEQUENCE:1", ...SERIES], forwarder);
    return { eventId: invitation?.eventId, member, organizer, sendRevision };
}

async function arrangeAcceptedInvitation(forwarder?: string) {
    const scenario = await arrangeInvitation(forwarder);
    await acceptMailInvitation(scenario.member, scenario.eventId).expect(204);
    return scenario;
}

test("stays out of the calendar until it is answered", async () => {
    const { member } = await arrangeInvitation();

    expect(await listSpringStarts(member)).toEqual([]);
});

test("keeps its wall-clock time across a clock change", async () => {
    const { member } = await arrangeAcceptedInvitation();

    expect(await listSpringStarts(member)).toEqual(["03-25T09:00", "04-01T08:00"]);
});

test.each(["/mail/invitations", "/events"])(
    "refuses an answer under %s at the limit of guest mail",
    async (path) => {
        const { eventId, member } = await arrangeAcceptedInvitation();
        await Promise.all(
            Array.from({ length: GUEST_MAIL_LIMIT.maxCount - 1 }, () =>
                countAttempt(server.context, GUEST_MAIL_LIMIT, member.id),
            ),
        );

        const answer = member.http.put(`${path}/${String(eventId)}/response`);

        expect((await answer.send({ response: "no" })).status).toBe(429);
    },
);

test("is answered by iTIP", async () => {
    const { member, organizer } = await arrangeAcceptedInvitation();

    expect((await waitForCalendar(server, organizer)).split(/\r?\n/)).toEqual(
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
    ["no outdated update", "REQUEST", ["DTSTART:20300326T120000Z"], ["03-25T09:00", "04-01T08:00"]],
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

    expect(await listSpringStarts(member)).toEqual(expectedStarts);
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

    expect(await listSpringStarts(member)).toHaveLength(2);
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

    expect((await acceptMailInvitation(member, eventId)).status).toBe(404);
});

describe("once forwarded", () => {
    const FORWARDER = "forwarder@outside.example";
    const UPDATE = ["SEQUENCE:2", "DTSTART:20300326T120000Z"];

    test.each([
        ["update", "REQUEST", UPDATE, ["03-26T12:00"]],
        ["cancelled occurrence", "CANCEL", ["RECURRENCE-ID:20300401T080000Z"], ["03-25T09:00"]],
        ["cancellation", "CANCEL", ["SEQUENCE:2"], []],
    ])("follows the organiser's %s", async (_name, method, lines, expectedStarts) => {
        const { member, sendRevision } = await arrangeAcceptedInvitation(FORWARDER);

        await sendRevision(method, lines);

        expect(await listSpringStarts(member)).toEqual(expectedStarts);
    });

    test("follows an update that the same sender forwards", async () => {
        const { member, sendRevision } = await arrangeAcceptedInvitation(FORWARDER);

        await sendRevision("REQUEST", UPDATE, FORWARDER);

        expect(await listSpringStarts(member)).toEqual(["03-26T12:00"]);
    });

    test("ignores a third sender", async () => {
        const { member, sendRevision } = await arrangeAcceptedInvitation(FORWARDER);

        await sendRevision("CANCEL", ["SEQUENCE:2"], createOutsideEmail());

        expect(await listSpringStarts(member)).toHaveLength(2);
    });

    test("prefers the organiser's revision to the forwarder's higher SEQUENCE", async () => {
        const { member, sendRevision } = await arrangeAcceptedInvitation(FORWARDER);
        await sendRevision("REQUEST", ["SEQUENCE:99", ...SERIES], FORWARDER);

        await sendRevision("REQUEST", UPDATE);

        expect(await listSpringStarts(member)).toEqual(["03-26T12:00"]);
    });

    test("ignores the forwarder after a message by the organiser", async () => {
        const { member, sendRevision } = await arrangeAcceptedInvitation(FORWARDER);
        await sendRevision("REQUEST", UPDATE);

        await sendRevision("CANCEL", ["SEQUENCE:3"], FORWARDER);

        expect(await listSpringStarts(member)).toEqual(["03-26T12:00"]);
    });
});

describe("under mail retention", () => {
    async function countRetainedEvents(orgId: string, cutoffOffsetMs: number): Promise<number> {
        const rule = createMailRetentionRules(server.context).find(({ kind }) => kind === "mail");
        await rule?.deleteExpired({ cutoff: new Date(Date.now() + cutoffOffsetMs), orgId });
        const query = server.context.database.selectFrom("receivedEvents").select("id");
        return (await query.where("orgId", "=", orgId).execute()).length;
    }

    test("is deleted with its last message", async () => {
        const { member } = await arrangeInvitation();

        expect(await countRetainedEvents(member.orgId, DAY_MS)).toBe(0);
    });

    test("stays as long as its message", async () => {
        const { member } = await arrangeInvitation();

        expect(await countRetainedEvents(member.orgId, -DAY_MS)).toBe(1);
    });

    test("stays while it is in the calendar", async () => {
        const { member } = await arrangeAcceptedInvitation();

        expect(await countRetainedEvents(member.orgId, DAY_MS)).toBe(1);
    });
});
