import type { ServerContext } from "../../../context.ts";
import type { EventDefinition, EventRecord } from "../../calendar/index.ts";
import type { MailContent } from "../content/mail-content.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";
import type { ParsedEvent } from "./parse-event.ts";
import type { ReceivedEvent } from "./received-event.ts";

import { ApiError } from "../../../api/api-error.ts";
import { changeEvent, hasSameTimes, MAX_EXCEPTION_COUNT } from "../../calendar/index.ts";
import { isOrgKeyUnavailable } from "../../keys/index.ts";
import { deriveId } from "../derive-id.ts";
import { MAX_CALENDAR_EVENT_COUNT } from "../limits.ts";
import { applyReply } from "./apply-reply.ts";
import { mergeRevisions } from "./merge-revisions.ts";
import { findReceivedEvent, saveReceivedEvent } from "./received-event.ts";

interface Target {
    eventId: string;
    /** The sender, if `eventId` derives from another address. */
    forwarderEmail: string | null;
}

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
        const revisions = parsedEvents
            .filter((event) => event.uid === uid)
            .slice(0, MAX_EXCEPTION_COUNT);
        try {
            const target = await resolveTarget(context, mailbox, {
                organizerEmail: revisions[0]?.organizerEmail ?? senderEmail,
                senderEmail,
                uid,
            });
            await applyRevisions(context, mailbox, target, revisions);
            events.push({ id: target.eventId, recurrenceId: revisions[0]?.recurrenceId ?? null });
        } catch (error) {
            if (!(error instanceof ApiError) || isOrgKeyUnavailable(error)) {
                throw error;
            }
            context.logger.info({ code: error.code }, "The calendar refused an inbound update");
        }
    }
    return { events, eventTime: firstEvent.isCancelled ? null : firstEvent.definition };
}

/**
 * An event's id derives from the address that may change it. A forwarded invitation takes its
 * organiser's id while that is free, so that the organiser's later messages apply to it.
 */
async function resolveTarget(
    { config, database }: ServerContext,
    mailbox: Mailbox,
    { organizerEmail, senderEmail, uid }: Record<"organizerEmail" | "senderEmail" | "uid", string>,
): Promise<Target> {
    const deriveEventId = (email: string) =>
        deriveId(config, ["event", mailbox.ownerId, email, uid]);
    const senderTarget = { eventId: deriveEventId(senderEmail), forwarderEmail: null };
    if (
        organizerEmail === senderEmail ||
        (await findReceivedEvent(database, mailbox, senderTarget.eventId))
    ) {
        return senderTarget;
    }
    const organizerTarget = { eventId: deriveEventId(organizerEmail), forwarderEmail: senderEmail };
    const current = await findReceivedEvent(database, mailbox, organizerTarget.eventId);
    return canChange(organizerTarget, current) ? organizerTarget : senderTarget;
}

function canChange({ forwarderEmail }: Target, current: ReceivedEvent | null): boolean {
    return forwarderEmail === null || current === null || current.forwarderEmail === forwarderEmail;
}

function applyRevisions(
    context: ServerContext,
    mailbox: Mailbox,
    target: Target,
    revisions: ParsedEvent[],
): Promise<void> {
    const { eventId, forwarderEmail } = target;
    const change = { actorId: null, eventId, orgId: mailbox.orgId };
    return changeEvent(context, change, async (calendarEvent, transaction) => {
        const previous = await findReceivedEvent(transaction, mailbox, eventId);
        // The organiser's message can have arrived since `resolveTarget` ran.
        const next = canChange(target, previous)
            ? mergeRevisions(previous, revisions, forwarderEmail)
            : null;
        if (next === null) {
            return calendarEvent;
        }
        await saveReceivedEvent(transaction, mailbox, eventId, next, context.clock.now());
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
