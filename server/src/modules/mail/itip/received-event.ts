import type { Database } from "../../../database/database.ts";
import type { Expiry } from "../../../hooks/retention.ts";
import type { Mailbox } from "../mailbox/mailbox.ts";

import { z } from "zod";

import { definitionSchema } from "../../calendar/index.ts";

const receivedEventSchema = z.object({
    definition: definitionSchema,
    isCancelled: z.boolean(),
    /** By recurrence id: the SEQUENCE of the last message about that occurrence. */
    occurrenceSequences: z.record(z.string(), z.number()),
    /** Who forwarded the event. It is null once the organiser has sent a message about it. */
    forwarderEmail: z.string().nullable().default(null),
});

export type ReceivedEvent = z.output<typeof receivedEventSchema>;

export async function findReceivedEvent(
    database: Database,
    { cipher, ownerId }: Mailbox,
    id: string,
): Promise<ReceivedEvent | null> {
    const row = await database
        .selectFrom("receivedEvents")
        .select("encryptedState")
        .where("id", "=", id)
        .where("ownerId", "=", ownerId)
        .executeTakeFirst();
    if (row === undefined) {
        return null;
    }
    return cipher.tryDecryptJson(`${id}:state`, row.encryptedState, receivedEventSchema);
}

export async function saveReceivedEvent(
    database: Database,
    { cipher, orgId, ownerId }: Mailbox,
    id: string,
    event: ReceivedEvent,
    receivedAt: Date,
): Promise<void> {
    const encryptedState = cipher.encryptText(`${id}:state`, JSON.stringify(event));
    await database
        .insertInto("receivedEvents")
        .values({ encryptedState, id, orgId, ownerId, receivedAt })
        .onConflict((conflict) => conflict.column("id").doUpdateSet({ encryptedState, receivedAt }))
        .execute();
}

/** Deletes the events whose last message arrived before `cutoff`, unless they are in a calendar. */
export async function deleteExpiredReceivedEvents(
    database: Database,
    { cutoff, orgId }: Expiry,
): Promise<void> {
    await database
        .deleteFrom("receivedEvents")
        .where("orgId", "=", orgId)
        .where("receivedAt", "<", cutoff)
        .where((where) =>
            where.not(
                where.exists(
                    where.selectFrom("events").whereRef("events.id", "=", "receivedEvents.id"),
                ),
            ),
        )
        .execute();
}
