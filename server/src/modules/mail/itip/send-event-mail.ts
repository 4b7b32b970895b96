import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type {
    CalendarMessage,
    EventChange,
    EventDefinition,
    EventRecord,
} from "../../calendar/index.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";

import { buildCalendar, hasContentChanged } from "../../calendar/index.ts";
import { getCallLink } from "../../calls/index.ts";
import { getOwnerAddress } from "../mailbox/mailbox.ts";
import { composeContent } from "../outbound/compose.ts";
import { enqueueOutgoingMail } from "../outbound/queue.ts";

const REPLY_PREFIXES = { yes: "Accepted", no: "Declined", maybe: "Tentative" };

interface Sender {
    context: ServerContext;
    mailbox: Mailbox;
    transaction: Transaction;
}

/** Queues the iTIP messages that a change of an event owes to people outside the org. */
export async function sendEventMail(
    context: ServerContext,
    transaction: Transaction,
    cipher: RecordCipher,
    change: EventChange,
): Promise<void> {
    const event = change.next ?? change.previous;
    const ownerId = event?.organizerId ?? event?.attendees[0]?.userId;
    if (!event || !ownerId) {
        return;
    }
    const sender = { context, mailbox: { cipher, orgId: event.orgId, ownerId }, transaction };
    await (event.organizerId ? sendInvitations(sender, event, change) : sendReply(sender, change));
}

async function sendReply(sender: Sender, { next, previous }: EventChange): Promise<void> {
    const response = next?.attendees[0]?.response ?? "pending";
    if (!next || response === "pending" || response === previous?.attendees[0]?.response) {
        return;
    }
    const { definition } = next;
    const { externalOrganizer: organizer, invitationUid: uid } = definition;
    if (organizer && uid) {
        const { email } = await getOwnerAddress(sender.transaction, sender.mailbox);
        await sendCalendar(sender, REPLY_PREFIXES[response], [organizer], {
            method: "REPLY",
            uid,
            definition,
            organizer,
            attendees: [{ email, response }],
        });
    }
}

async function sendInvitations(
    sender: Sender,
    { definition, id: uid }: EventRecord,
    change: EventChange,
): Promise<void> {
    const { next, previous } = change;
    const previousAttendees = previous?.definition.externalAttendees ?? [];
    const attendees = next?.definition.externalAttendees ?? [];
    if (previousAttendees.length + attendees.length === 0) {
        return;
    }
    const { context, mailbox, transaction } = sender;
    const organizer = await getOwnerAddress(transaction, mailbox);
    const callLink = next?.callId
        ? await getCallLink({ ...context, database: transaction }, next.callId)
        : undefined;
    const request = { method: "REQUEST", uid, definition, organizer, attendees, callLink } as const;

    const addedAttendees = subtractAttendees(attendees, previousAttendees);
    await sendCalendar(sender, "Invitation", addedAttendees, request);
    if (hasContentChanged(change)) {
        const keptAttendees = subtractAttendees(attendees, addedAttendees);
        await sendCalendar(sender, "Updated invitation", keptAttendees, request);
    }
    const removedAttendees = subtractAttendees(previousAttendees, attendees);
    await sendCalendar(sender, "Cancelled", removedAttendees, {
        method: "CANCEL",
        uid,
        // A removed attendee does not learn what the same edit changed.
        definition: {
            ...(previous?.definition ?? definition),
            sequence: (previous?.definition.sequence ?? 0) + 1,
        },
        organizer,
        attendees: removedAttendees,
    });
}

function subtractAttendees<Attendee extends { email: string }>(
    attendees: Attendee[],
    excluded: Attendee[],
): Attendee[] {
    return attendees.filter(({ email }) => !excluded.some((other) => other.email === email));
}

async function sendCalendar(
    { context, mailbox, transaction }: Sender,
    subjectPrefix: string,
    recipients: { email: string }[],
    message: CalendarMessage,
): Promise<void> {
    if (recipients.length === 0) {
        return;
    }
    const { callLink, definition, method } = message;
    const subject = `${subjectPrefix}: ${definition.title}`;
    const paragraphs = [
        [subject, formatEventTime(definition), definition.location].join("\n").trim(),
        callLink && `Join the video call: ${callLink}`,
        method === "REQUEST" && definition.notes,
    ];
    await enqueueOutgoingMail(context, transaction, mailbox, {
        content: await composeContent(transaction, mailbox, {
            to: recipients.map(({ email }) => ({ name: "", email })),
            subject,
            bodyText: paragraphs.filter(Boolean).join("\n\n"),
        }),
        calendar: { method, content: buildCalendar(message, context.clock.now()) },
        recipients: recipients.map(({ email }) => email),
    });
}

function formatEventTime({ end, isAllDay, start, timeZone }: EventDefinition): string {
    if (isAllDay) {
        const format = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeZone: "UTC" });
        return format.formatRange(Date.parse(start), Date.parse(end) - 1);
    }
    const format = new Intl.DateTimeFormat("en-GB", {
        dateStyle: "full",
        timeStyle: "short",
        timeZone,
    });
    return `${format.formatRange(Date.parse(start), Date.parse(end))} (${timeZone})`;
}
