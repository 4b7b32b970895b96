import type { Caller } from "../../api/caller.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { EventRecord } from "./definition.ts";
import type { OccurrenceTimes } from "./recurrence.ts";
import type { AvailabilityQuery } from "./schemas.ts";

import { sql } from "kysely";

export interface OccurrenceRow extends OccurrenceTimes {
    eventId: string;
}

interface TimeRange {
    from: string;
    to: string;
}

interface OccurrenceFilter extends TimeRange {
    after: Record<"eventId" | "recurrenceId" | "startsAt", string> | null;
    limit: number;
}

export async function replaceOccurrences(
    transaction: Transaction,
    { id: eventId, orgId }: EventRecord,
    occurrences: OccurrenceTimes[],
): Promise<void> {
    await transaction.deleteFrom("eventOccurrences").where("eventId", "=", eventId).execute();
    await transaction
        .insertInto("eventOccurrences")
        .values(occurrences.map((occurrence) => ({ ...occurrence, eventId, orgId })))
        .execute();
}

export function listOccurrenceRows(
    database: Database,
    userId: string,
    { after, limit, ...range }: OccurrenceFilter,
): Promise<OccurrenceRow[]> {
    let query = selectAttendedOccurrences(database, range)
        .selectAll("occurrences")
        .where("attendees.userId", "=", userId)
        .orderBy("occurrences.startsAt")
        .orderBy("occurrences.eventId")
        .orderBy("occurrences.recurrenceId")
        .limit(limit);
    if (after) {
        query = query.where(
            sql<boolean>`(starts_at, occurrences.event_id, recurrence_id)
                > (${after.startsAt}, ${after.eventId}, ${after.recurrenceId})`,
        );
    }
    return query.execute();
}

/** Without `recurrenceId`, finds the next occurrence, or else the last one. */
export function findOccurrence(
    database: Database,
    { id, recurrenceId }: { id: string; recurrenceId?: string },
    now: Date,
): Promise<OccurrenceRow | undefined> {
    const query = database.selectFrom("eventOccurrences").selectAll().where("eventId", "=", id);
    if (recurrenceId !== undefined) {
        return query.where("recurrenceId", "=", new Date(recurrenceId)).executeTakeFirst();
    }
    return query
        .orderBy(sql`CASE WHEN ends_at > ${now} THEN starts_at END`)
        .orderBy("startsAt", "desc")
        .limit(1)
        .executeTakeFirst();
}

/** All-day events and declined invitations leave a member free. */
export async function listBusyUserIds(
    database: Database,
    { orgId, userId }: Caller,
    { ignoredEventId, userIds, ...range }: AvailabilityQuery,
): Promise<string[]> {
    // With another organiser's event, the result would reveal that event's times and attendees.
    const ignoredEvent = database
        .selectFrom("events")
        .select("id")
        .where("id", "=", sql<string>`${ignoredEventId ?? null}`)
        .where("organizerId", "=", userId);
    const rows = await selectAttendedOccurrences(database, range)
        .select("attendees.userId")
        .distinct()
        .where("attendees.orgId", "=", orgId)
        .where("attendees.userId", "=", sql<string>`any(${userIds})`)
        .where("attendees.eventId", "is distinct from", ignoredEvent)
        .where("attendees.response", "<>", "no")
        .where("occurrences.isAllDay", "=", false)
        .execute();
    return rows.map((row) => row.userId);
}

function selectAttendedOccurrences(database: Database, range: TimeRange) {
    const [from, to] = [new Date(range.from), new Date(range.to)];
    // OFFSET 0 keeps one index lookup per event. A plain join can scan all occurrences instead.
    return database
        .selectFrom("eventAttendees as attendees")
        .crossJoinLateral((builder) =>
            builder
                .selectFrom("eventOccurrences")
                .selectAll("eventOccurrences")
                .whereRef("eventOccurrences.eventId", "=", "attendees.eventId")
                .where("endsAt", ">", from)
                .where("startsAt", "<", to)
                .offset(0)
                .as("occurrences"),
        )
        .where("attendees.lastEndsAt", ">", from)
        .where("attendees.firstStartsAt", "<", to);
}
