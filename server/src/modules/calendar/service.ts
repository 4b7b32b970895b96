import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { EventContent, EventRecord, EventResponse } from "./definition.ts";
import type { EventDetails, EventInput, NewEvent, OccurrenceParams } from "./schemas.ts";

import { randomUUID } from "node:crypto";

import { ApiError } from "../../api/api-error.ts";
import { assertActiveMembers } from "../members/index.ts";
import { changeEvent } from "./change-event.ts";
import { hasSameTimes } from "./definition.ts";
import { buildDefinition, createOverride, reviseDefinition } from "./edit-definition.ts";
import {
    hasOutsideOrganizer,
    limitGuestMail,
    limitReplyMail,
    resolveMemberEmails,
} from "./guests.ts";
import { findOccurrence } from "./occurrence-repository.ts";
import { authorizeEventAccess, authorizeEventChange } from "./policy.ts";
import { getEventDetails } from "./queries.ts";

export async function createEvent(
    context: ServerContext,
    caller: Caller,
    { id = randomUUID(), ...input }: NewEvent,
): Promise<EventDetails> {
    await limitGuestMail(context, caller, id, input.externalEmails);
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
    await limitGuestMail(context, caller, id, input.externalEmails);
    await changeEvent(context, getChangeTarget(caller, id), (current, transaction) => {
        const previous = authorizeEventChange(caller, current);
        return applyInput(context, transaction, caller, { id, input, previous });
    });
    return getEventDetails(context, caller, { id });
}

export async function deleteEvent(
    context: ServerContext,
    caller: Caller,
    id: string,
): Promise<void> {
    await limitGuestMail(context, caller, id);
    await changeEvent(context, getChangeTarget(caller, id), (current) => {
        authorizeEventChange(caller, current);
        return null;
    });
}

/** Changes one occurrence of a series, or cancels it if `content` is null. */
export async function changeOccurrence(
    context: ServerContext,
    caller: Caller,
    key: OccurrenceParams,
    content: EventContent | null,
): Promise<void> {
    await limitGuestMail(context, caller, key.id);
    await changeEvent(context, getChangeTarget(caller, key.id), async (current, transaction) => {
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

export async function respondToEvent(
    context: ServerContext,
    caller: Caller,
    id: string,
    response: EventResponse,
): Promise<void> {
    if (await hasOutsideOrganizer(context, caller, id)) {
        await limitReplyMail(context, caller);
    }
    await changeEvent(context, getChangeTarget(caller, id), (current) => {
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
