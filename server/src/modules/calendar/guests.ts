import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { EventInput } from "./schemas.ts";

import { enforceRateLimit } from "../rate-limits/index.ts";
import { loadEvents } from "./event-repository.ts";
import { GUEST_MAIL_LIMIT } from "./limits.ts";

/** Turns each active member's address in `externalEmails` into an entry of `attendeeIds`. */
export async function resolveMemberEmails(
    database: Database,
    orgId: string,
    input: EventInput,
): Promise<EventInput> {
    const members = await database
        .selectFrom("users")
        .select(["id", "email"])
        .where("orgId", "=", orgId)
        .where("status", "=", "active")
        .where((where) => where("email", "=", where.fn.any(where.val(input.externalEmails))))
        .execute();
    const memberEmails = members.map(({ email }) => email);
    return {
        ...input,
        attendeeIds: [...input.attendeeIds, ...members.map(({ id }) => id)],
        externalEmails: input.externalEmails.filter((email) => !memberEmails.includes(email)),
    };
}

/** Counts a change of an event that has outside guests before or after it, outside a transaction. */
export async function limitGuestMail(
    context: ServerContext,
    caller: Caller,
    eventId: string,
    nextExternalEmails: string[] = [],
): Promise<void> {
    if (nextExternalEmails.length > 0 || (await isOrganizerWithGuests(context, caller, eventId))) {
        await enforceRateLimit(context, GUEST_MAIL_LIMIT, caller.userId);
    }
}

/** Counts an answer to an invitation that came by mail, outside a transaction. */
export async function limitReplyMail(context: ServerContext, caller: Caller): Promise<void> {
    await enforceRateLimit(context, GUEST_MAIL_LIMIT, caller.userId);
}

export async function hasOutsideOrganizer(
    context: ServerContext,
    caller: Caller,
    eventId: string,
): Promise<boolean> {
    const event = await findEvent(context, caller, eventId);
    return Boolean(event?.definition.externalOrganizer);
}

async function isOrganizerWithGuests(
    context: ServerContext,
    caller: Caller,
    eventId: string,
): Promise<boolean> {
    const event = await findEvent(context, caller, eventId);
    return event?.organizerId === caller.userId && event.definition.externalAttendees.length > 0;
}

async function findEvent({ database, keyRing }: ServerContext, { orgId }: Caller, eventId: string) {
    const cipher = await keyRing.getRecordCipher(orgId);
    const [event] = await loadEvents(database, { cipher, orgId }, [eventId]);
    return event;
}
