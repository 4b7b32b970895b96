import type { Insertable, Selectable } from "kysely";

import type { Caller } from "../../../api/caller.ts";
import type { Database, Transaction } from "../../../database/database.ts";
import type { ChannelEvents } from "../../../database/schema.generated.ts";

type NewEvent = Omit<Insertable<ChannelEvents>, "actorId" | "orgId" | "sequenceNumber">;

export type EventRow = Selectable<ChannelEvents> & { encryptedName: Buffer | null };

/** Appends `event` to its channel's log and returns its sequence number. */
export async function appendEvent(
    transaction: Transaction,
    { orgId, userId }: Pick<Caller, "orgId" | "userId">,
    event: NewEvent,
): Promise<number> {
    const { sequenceNumber } = await transaction
        .updateTable("channels")
        .set((builder) => ({ lastSequenceNumber: builder("lastSequenceNumber", "+", 1) }))
        .where("id", "=", event.channelId)
        .returning("lastSequenceNumber as sequenceNumber")
        .executeTakeFirstOrThrow();
    await transaction
        .insertInto("channelEvents")
        .values({ ...event, actorId: userId, orgId, sequenceNumber })
        .execute();
    return sequenceNumber;
}

export function listEventRows(
    database: Database,
    channelId: string,
    { after, limit }: { after: number; limit: number | null },
): Promise<EventRow[]> {
    return database
        .selectFrom("channelEvents")
        .innerJoin("channels", "channels.id", "channelEvents.channelId")
        .selectAll("channelEvents")
        .select("encryptedName")
        .where("channelId", "=", channelId)
        .where("sequenceNumber", ">", after)
        .orderBy("sequenceNumber")
        .limit(limit)
        .execute();
}
