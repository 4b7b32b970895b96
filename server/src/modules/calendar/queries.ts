import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { EventDetails, OccurrencePage, OccurrenceQuery } from "./schemas.ts";

import { z } from "zod";

import { ApiError } from "../../api/api-error.ts";
import { createPage, parseCursor } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { loadEvents } from "./event-repository.ts";
import { OCCURRENCE_PAGE_SIZE } from "./limits.ts";
import { findOccurrence, listOccurrenceRows } from "./occurrence-repository.ts";
import { authorizeEventAccess } from "./policy.ts";
import { presentEvent, presentOccurrence } from "./presenter.ts";

const cursorSchema = z.object({
    startsAt: timestampSchema,
    eventId: idSchema,
    recurrenceId: timestampSchema,
});

export async function listOccurrences(
    { database, keyRing }: ServerContext,
    { orgId, userId }: Caller,
    { cursor, from, to }: OccurrenceQuery,
): Promise<OccurrencePage> {
    const after = parseCursor(cursorSchema, cursor);
    const filter = { after, from, limit: OCCURRENCE_PAGE_SIZE + 1, to };
    const { items: rows, nextCursor } = createPage(
        await listOccurrenceRows(database, userId, filter),
        OCCURRENCE_PAGE_SIZE,
        ({ eventId, recurrenceId, startsAt }) => ({ eventId, recurrenceId, startsAt }),
    );
    const cipher = await keyRing.getRecordCipher(orgId);
    const eventIds = [...new Set(rows.map((row) => row.eventId))];
    const events = await loadEvents(database, { cipher, orgId }, eventIds);
    const eventsById = new Map(events.map((event) => [event.id, event]));
    return {
        // An event can be deleted between the two queries.
        items: rows.flatMap((row) => {
            const event = eventsById.get(row.eventId);
            return event ? presentOccurrence(row, event) : [];
        }),
        events: events.map(presentEvent),
        nextCursor,
    };
}

export async function getEventDetails(
    { clock, database, keyRing }: ServerContext,
    caller: Caller,
    key: { id: string; recurrenceId?: string },
): Promise<EventDetails> {
    const org = { cipher: await keyRing.getRecordCipher(caller.orgId), orgId: caller.orgId };
    const [storedEvent = null] = await loadEvents(database, org, [key.id]);
    const event = authorizeEventAccess(caller, storedEvent);
    const row = await findOccurrence(database, key, clock.now());
    if (row === undefined) {
        throw new ApiError("not_found", `eventId ${key.id} has no such recurrenceId`);
    }
    return { event: presentEvent(event), occurrence: presentOccurrence(row, event) };
}
