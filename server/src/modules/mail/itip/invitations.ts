import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../database/database.ts";
import type { EventResponse } from "../../calendar/index.ts";
import type { MailBody } from "../content/mail-content.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { MailInvitation } from "../schemas.ts";

import { ApiError } from "../../../api/api-error.ts";
import { changeEvent, limitReplyMail, loadEvents } from "../../calendar/index.ts";
import { announceMailboxChange, openMailbox } from "../mailbox/mailbox.ts";
import { findReceivedEvent } from "./received-event.ts";

/** Returns the current state of each event, so that an old message never shows an outdated time. */
export async function listInvitations(
    database: Database,
    mailbox: Mailbox,
    events: MailBody["events"],
): Promise<MailInvitation[]> {
    const invitations: MailInvitation[] = [];
    for (const { id, recurrenceId } of events) {
        const receivedEvent = await findReceivedEvent(database, mailbox, id);
        if (receivedEvent === null) {
            continue;
        }
        const { definition } = receivedEvent;
        const exception = recurrenceId === null ? undefined : definition.exceptions[recurrenceId];
        const start = recurrenceId ?? definition.start;
        const durationMs = Date.parse(definition.end) - Date.parse(definition.start);
        const [calendarEvent] = await loadEvents(database, mailbox, [id]);
        invitations.push({
            ...definition,
            start,
            end: new Date(Date.parse(start) + durationMs).toISOString(),
            ...exception,
            eventId: id,
            isRecurring: recurrenceId === null && definition.recurrenceRule !== null,
            isCancelled: receivedEvent.isCancelled || exception === null,
            organizer: definition.externalOrganizer,
            expectsReply: definition.invitationUid !== null,
            response: calendarEvent?.attendees[0]?.response ?? "pending",
        });
    }
    return invitations;
}

/** Adds the event to the caller's calendar. `sendEventMail` then replies to its organiser. */
export async function answerInvitation(
    context: ServerContext,
    caller: Caller,
    eventId: string,
    response: EventResponse,
): Promise<void> {
    const { orgId, userId } = caller;
    const mailbox = await openMailbox(context, caller);
    await limitReplyMail(context, caller);
    await changeEvent(
        context,
        { actorId: userId, eventId, orgId },
        async (_current, transaction) => {
            const receivedEvent = await findReceivedEvent(transaction, mailbox, eventId);
            if (receivedEvent === null || receivedEvent.isCancelled) {
                throw new ApiError("not_found", `No open invitation has id ${eventId}`);
            }
            return {
                id: eventId,
                orgId,
                organizerId: null,
                callId: null,
                definition: receivedEvent.definition,
                attendees: [{ userId, response }],
            };
        },
    );
    announceMailboxChange(context, userId);
}
