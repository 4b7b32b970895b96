import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { EventContent, EventDefinition, EventRecord, EventResponse } from "./definition.ts";
import type { EventDetails, EventInput, NewEvent, OccurrenceParams } from "./schemas.ts";

import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { ApiError } from "../../api/api-error.ts";
import { assertActiveMembers } from "../members/index.ts";
import { changeEvent } from "./change-event.ts";
import { hasSameTimes } from "./definition.ts";
import { resolveMemberEmails } from "./guests.ts";
import { findOccurrence } from "./occurrence-repository.ts";
import { authorizeEventAccess, authorizeEventChange } from "./policy.ts";
import { getEventDetails } from "./queries.ts";
import { buildRecurrenceRule, remapExceptions } from "./recurrence.ts";

export async function createEvent(
    context: ServerContext,
    caller: Caller,
    { id = randomUUID(), ...input }: NewEvent,
): Promise<EventDetails> {
    await changeEvent(context, getChangeTarget(caller, id), (current, transaction) => {
        const previous = current && authorizeEventChange(caller, current);
        return applyInput(context, transaction, caller, { id, input, previous });
    });
    return getEventDetails(context, caller, { id });
}

export async function updateEvent(
    context: ServerContext,
    caller: Caller,
    id: string,
    input: EventInput,
): Promise<EventDetails> {
    await changeEvent(context, getChangeTarget(caller, id), (current, transaction) => {
        const previous = authorizeEventChange(caller, current);
        return applyInput(context, transaction, caller, { id, input, previous });
    });
    return getEventDetails(context, caller, { id });
}

export function deleteEvent(context: ServerContext, caller: Caller, id: string): Promise<void> {
    return changeEvent(context, getChangeTarget(caller, id), (current) => {
        authorizeEventChange(caller, current);
        return null;
    });
}

/** Changes one occurrence of a series, or cancels it if `content` is null. */
export function changeOccurrence(
    context: ServerContext,
    caller: Caller,
    key: OccurrenceParams,
    content: EventContent | null,
): Promise<void> {
    return changeEvent(context, getChangeTarget(caller, key.id), async (current, transaction) => {
        const event = authorizeEventChange(caller, current);
        const { definition } = event;
        const occurrence = await findOccurrence(transaction, key, context.clock.now());
        if (occurrence === undefined || definition.recurrenceRule === null) {
            throw new ApiError("not_found", `recurrenceId ${key.recurrenceId} is in no series`);
        }
        const exception = content && createOverride(definition, key.recurrenceId, content);
        const exceptions = { ...definition.exceptions, [key.recurrenceId]: exception };
        return {
            ...event,
            definition: reviseDefinition(definition, { ...definition, exceptions }),
        };
    });
}

export function respondToEvent(
    context: ServerContext,
    caller: Caller,
    id: string,
    response: EventResponse,
): Promise<void> {
    return changeEvent(context, getChangeTarget(caller, id), (current) => {
        const event = authorizeEventAccess(caller, current);
        const attendees = event.attendees.map((attendee) =>
            attendee.userId === caller.userId ? { ...attendee, response } : attendee,
        );
        return { ...event, attendees };
    });
}

function getChangeTarget({ orgId, userId }: Caller, eventId: string) {
    return { actorId: userId, eventId, orgId };
}

async function applyInput(
    { clock }: ServerContext,
    transaction: Transaction,
    { orgId, userId: organizerId }: Caller,
    { id, input, previous }: { id: string; input: EventInput; previous: EventRecord | null },
): Promise<EventRecord> {
    const { attendeeIds, ...fields } = await resolveMemberEmails(transaction, orgId, input);
    const responses = new Map(previous?.attendees.map((entry) => [entry.userId, entry.response]));
    const inviteeIds = [...new Set(attendeeIds)].filter((userId) => userId !== organizerId);
    const newIds = inviteeIds.filter((userId) => !responses.has(userId));
    await assertActiveMembers(transaction, orgId, newIds);

    // An answer holds only for the time that it was given for.
    if (previous && !hasSameTimes(previous.definition, input)) {
        responses.clear();
    }
    responses.set(organizerId, "yes");
    return {
        id,
        orgId,
        organizerId,
        callId: previous?.callId ?? null,
        definition: await buildDefinition(previous?.definition, fields, clock.now()),
        attendees: [organizerId, ...inviteeIds].map((userId) => ({
            userId,
            response: responses.get(userId) ?? "pending",
        })),
    };
}

async function buildDefinition(
    previous: EventDefinition | undefined,
    { externalEmails, ...fields }: Omit<EventInput, "attendeeIds">,
    now: Date,
): Promise<EventDefinition> {
    const invitedSequence = previous ? previous.sequence + 1 : 0;
    const retainedAttendees =
        previous && hasSameTimes(previous, fields) ? previous.externalAttendees : [];
    const definition: EventDefinition = {
        exceptions: {},
        externalOrganizer: null,
        invitationRecurrenceId: null,
        invitationUid: null,
        recurrenceRule: null,
        sequence: 0,
        timeZoneDefinition: null,
        ...previous,
        ...fields,
        externalAttendees: [...new Set(externalEmails)].map(
            (email) =>
                retainedAttendees.find((attendee) => attendee.email === email) ?? {
                    email,
                    invitedSequence,
                    response: "pending",
                },
        ),
    };
    definition.recurrenceRule = buildRecurrenceRule(definition);
    if (previous === undefined) {
        return definition;
    }
    definition.exceptions = await remapExceptions(previous, definition, now);
    return reviseDefinition(previous, definition);
}

function reviseDefinition(previous: EventDefinition, next: EventDefinition): EventDefinition {
    return isDeepStrictEqual(previous, next) ? next : { ...next, sequence: previous.sequence + 1 };
}

/** Omits what equals the series, so that a later change of the series still applies to it. */
function createOverride(
    series: EventDefinition,
    recurrenceId: string,
    { end, isAllDay, start, ...texts }: EventContent,
): Partial<EventContent> {
    const hasSeriesTimes =
        start === recurrenceId &&
        isAllDay === series.isAllDay &&
        Date.parse(end) - Date.parse(start) === Date.parse(series.end) - Date.parse(series.start);
    const override: Partial<EventContent> = hasSeriesTimes ? {} : { end, isAllDay, start };
    for (const field of ["title", "location", "notes"] as const) {
        if (texts[field] !== series[field]) {
            override[field] = texts[field];
        }
    }
    return override;
}
