import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { CalendarMessage, EventChange, EventRecord } from "../../calendar/index.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { EventMailKind } from "./event-text.ts";

import { buildCalendar, hasContentChanged } from "../../calendar/index.ts";
import { getCallLink } from "../../calls/index.ts";
import { getEmailDomain } from "../../orgs/index.ts";
import { getOwnerAddress } from "../mailbox/mailbox.ts";
import { composeContent } from "../outbound/compose.ts";
import { enqueueOutgoingMail } from "../outbound/queue.ts";
import { formatEventMail } from "./event-text.ts";

interface Sender {
    context: ServerContext;
    mailbox: Mailbox;
    transaction: Transaction;
}

/** Queues the iTIP messages that a change of an event owes to its guests or its organiser by mail. */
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
        await sendCalendar(sender, response, [organizer], {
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
    await sendCalendar(sender, "invitation", addedAttendees, request);
    if (hasContentChanged(change)) {
        const keptAttendees = subtractAttendees(attendees, addedAttendees);
        await sendCalendar(sender, "update", keptAttendees, request);
    }
    const removedAttendees = subtractAttendees(previousAttendees, attendees);
    await sendCalendar(sender, "cancellation", removedAttendees, {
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
    kind: EventMailKind,
    recipients: { email: string }[],
    message: CalendarMessage,
): Promise<void> {
    if (recipients.length === 0) {
        return;
    }
    const { email: senderEmail, language } = await transaction
        .selectFrom("users")
        .select(["email", "language"])
        .where("id", "=", mailbox.ownerId)
        .executeTakeFirstOrThrow();
    const calendar = {
        method: message.method,
        content: buildCalendar(message, context.clock.now()),
    };
    const emails = recipients.map(({ email }) => email);
    const localEmails = emails.filter(
        (email) => getEmailDomain(email) === getEmailDomain(senderEmail),
    );
    // The job delivers a message either to mailboxes of the org or to the relay.
    for (const group of [localEmails, emails.filter((email) => !localEmails.includes(email))]) {
        await enqueueOutgoingMail(context, transaction, mailbox, {
            calendar,
            content: await composeContent(transaction, mailbox, {
                ...formatEventMail(kind, message, language),
                to: group.map((email) => ({ name: "", email })),
            }),
            recipients: group,
        });
    }
}
