import type { ServerContext } from "../../../context.ts";
import type { EventDefinition, EventRecord } from "../../calendar/index.ts";
import type { MailContent } from "../content/mail-content.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { ParsedEvent } from "./parse-event.ts";

import { ApiError } from "../../../api/api-error.ts";
import { idSchema } from "../../../api/schemas.ts";
import { changeEvent, hasSameTimes, MAX_EXCEPTION_COUNT } from "../../calendar/index.ts";
import { isOrgKeyUnavailable } from "../../keys/index.ts";
import { deriveId } from "../derive-id.ts";
import { MAX_CALENDAR_EVENT_COUNT } from "../limits.ts";
import { findReceivedEvent, mergeEvent, saveReceivedEvent } from "./received-event.ts";

/** Applies the events of an inbound message, and returns the fields that link the message to them. */
export async function receiveCalendar(
    context: ServerContext,
    mailbox: Mailbox,
    senderEmail: string,
    parsedEvents: ParsedEvent[],
): Promise<Pick<MailContent, "events" | "eventTime">> {
    const [firstEvent] = parsedEvents;
    if (firstEvent?.method === "REPLY") {
        await applyReply(context, mailbox, senderEmail, firstEvent);
    }
    if (!firstEvent || !["CANCEL", "PUBLISH", "REQUEST"].includes(firstEvent.method)) {
        return { events: [], eventTime: null };
    }

    const events: MailContent["events"] = [];
    const uids = [...new Set(parsedEvents.map((event) => event.uid))];
    for (const uid of uids.slice(0, MAX_CALENDAR_EVENT_COUNT)) {
        // The sender is part of the id, so nobody else can change or cancel the event.
        const id = deriveId(context.config, ["event", mailbox.ownerId, senderEmail, uid]);
        const revisions = parsedEvents
            .filter((event) => event.uid === uid)
            .slice(0, MAX_EXCEPTION_COUNT);
        try {
            await applyRevisions(context, mailbox, id, revisions);
            events.push({ id, recurrenceId: revisions[0]?.recurrenceId ?? null });
        } catch (error) {
            if (!(error instanceof ApiError) || isOrgKeyUnavailable(error)) {
                throw error;
            }
            context.logger.info({ code: error.code }, "The calendar refused an inbound update");
        }
    }
    return { events, eventTime: firstEvent.isCancelled ? null : firstEvent.definition };
}

function applyRevisions(
    context: ServerContext,
    mailbox: Mailbox,
    eventId: string,
    revisions: ParsedEvent[],
): Promise<void> {
    const target = { actorId: null, eventId, orgId: mailbox.orgId };
    return changeEvent(context, target, async (calendarEvent, transaction) => {
        const previous = await findReceivedEvent(transaction, mailbox, eventId);
        const next = revisions.reduce(mergeEvent, previous);
        if (next === null) {
            return calendarEvent;
        }
        await saveReceivedEvent(transaction, mailbox, eventId, next);
        return calendarEvent && !next.isCancelled
            ? reviseEvent(calendarEvent, next.definition)
            : null;
    });
}

/** The organiser's calendar discards the answers to a rescheduled event, and expects new replies. */
function reviseEvent(event: EventRecord, definition: EventDefinition): EventRecord {
    const keepsAnswer =
        definition.invitationUid === null || hasSameTimes(event.definition, definition);
    return {
        ...event,
        definition,
        attendees: event.attendees.map((attendee) =>
            keepsAnswer ? attendee : { ...attendee, response: "pending" },
        ),
    };
}

/** Records the answer of an outside attendee, who can answer only for their own address. */
async function applyReply(
    context: ServerContext,
    { orgId, ownerId }: Mailbox,
    senderEmail: string,
    { attendees, recurrenceId, sequence, uid }: ParsedEvent,
): Promise<void> {
    const answer = attendees.find(({ email }) => email === senderEmail);
    const eventId = idSchema.safeParse(uid).data;
    if (!answer || !eventId || recurrenceId !== null) {
        return;
    }
    await changeEvent(context, { actorId: null, eventId, orgId }, (event) => {
        if (event?.organizerId !== ownerId) {
            return event;
        }
        const externalAttendees = event.definition.externalAttendees.map((attendee) =>
            attendee.email === answer.email && sequence >= attendee.invitedSequence
                ? { ...attendee, response: answer.response }
                : attendee,
        );
        return { ...event, definition: { ...event.definition, externalAttendees } };
    });
}
