import type { Database, Transaction } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { EventRecord } from "./definition.ts";

import { sql } from "kysely";

import { ApiError } from "../../api/api-error.ts";
import { acquireAdvisoryLock } from "../../database/advisory-lock.ts";
import { definitionSchema } from "./definition.ts";
import { createPlaceholderEvent } from "./placeholder.ts";

/** Serialises the writers of `eventId`, also before its row exists. */
export async function lockEvent(transaction: Transaction, eventId: string): Promise<void> {
    await acquireAdvisoryLock(transaction, `event:${eventId}`);
}

export async function loadEvents(
    database: Database,
    { cipher, orgId }: { cipher: RecordCipher; orgId: string },
    eventIds: string[],
): Promise<EventRecord[]> {
    const rows = await database
        .selectFrom("events")
        .select(["id", "orgId", "organizerId", "callId", "encryptedDefinition"])
        .select(
            sql<EventRecord["attendees"]>`(
                SELECT coalesce(json_agg(
                    json_build_object('userId', user_id, 'response', response) ORDER BY user_id
                ), '[]')
                FROM event_attendees WHERE event_id = events.id
            )`.as("attendees"),
        )
        .where("orgId", "=", orgId)
        .where("id", "=", sql<string>`any(${eventIds})`)
        .execute();
    return Promise.all(
        rows.map(async ({ encryptedDefinition, ...row }) => {
            const definition = cipher.tryDecryptJson(row.id, encryptedDefinition, definitionSchema);
            return definition ? { ...row, definition } : createPlaceholderEvent(database, row);
        }),
    );
}

export async function saveEventRow(
    transaction: Transaction,
    cipher: RecordCipher,
    { definition, id, organizerId, orgId }: EventRecord,
): Promise<void> {
    const encryptedDefinition = cipher.encryptText(id, JSON.stringify(definition));
    await transaction
        .insertInto("events")
        .values({ encryptedDefinition, id, organizerId, orgId })
        .onConflict((conflict) =>
            conflict
                .column("id")
                .doUpdateSet({ encryptedDefinition, organizerId })
                .where("events.orgId", "=", orgId),
        )
        .returning("id")
        .executeTakeFirstOrThrow(() => new ApiError("id_conflict", `eventId ${id} is in use`));
}

/** Call it after the event's occurrences are stored, because it copies their bounds. */
export async function saveAttendees(
    transaction: Transaction,
    { attendees, id, orgId }: EventRecord,
): Promise<void> {
    await transaction
        .deleteFrom("eventAttendees")
        .where("eventId", "=", id)
        .where("userId", "<>", sql<string>`all(${attendees.map(({ userId }) => userId)})`)
        .execute();
    await sql`
        INSERT INTO event_attendees AS stored
            (org_id, event_id, user_id, response, first_starts_at, last_ends_at)
        SELECT ${orgId}, ${id}, attendees.*, bounds.*
        FROM json_to_recordset(${JSON.stringify(attendees)})
                AS attendees ("userId" uuid, response event_response),
            (SELECT min(starts_at), max(ends_at) FROM event_occurrences WHERE event_id = ${id})
                AS bounds
        ON CONFLICT (event_id, user_id) DO UPDATE
        SET response = excluded.response,
            first_starts_at = excluded.first_starts_at,
            last_ends_at = excluded.last_ends_at
        WHERE stored IS DISTINCT FROM excluded
    `.execute(transaction);
}
