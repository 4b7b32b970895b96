import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { ChannelEventType } from "../../../database/schema.generated.ts";

import { sql } from "kysely";

import { presentEvents } from "../events/presenter.ts";
import { publishEvent } from "../events/publish-event.ts";
import { listEventRows } from "../events/repository.ts";
import { eraseContent } from "./erase-content.ts";

/** Bounds the time for which a channel's lock delays sends. */
const BATCH_SIZE = 500;

interface BulkChange {
    actorId: string;
    applyChange: (transaction: Transaction, messageIds: string[]) => Promise<void>;
    channelId: string;
    messageIds: string[];
    orgId: string;
    type: ChannelEventType;
}

/** Deletes a member's messages: those from before `cutoff`, or without it all of them. */
export async function deleteSentMessages(
    context: ServerContext,
    { cutoff, orgId, userId }: { cutoff?: Date; orgId: string; userId: string },
): Promise<void> {
    const query = context.database
        .selectFrom("messages")
        .select(["channelId", sql<string[]>`json_agg(id)`.as("messageIds")])
        .where("senderId", "=", userId)
        .where("deleted", "=", false)
        .groupBy("channelId");
    for (const channel of await (
        cutoff ? query.where("createdAt", "<", cutoff) : query
    ).execute()) {
        await changeMessages(context, {
            ...channel,
            actorId: userId,
            applyChange: (transaction, messageIds) => eraseContent(transaction, orgId, messageIds),
            orgId,
            type: "message.deleted",
        });
    }
}

/** Changes messages of one channel without authorization, and appends one event for each. */
export async function changeMessages(context: ServerContext, change: BulkChange): Promise<void> {
    let sequenceNumber = 0;
    for (let offset = 0; offset < change.messageIds.length; offset += BATCH_SIZE) {
        const messageIds = change.messageIds.slice(offset, offset + BATCH_SIZE);
        sequenceNumber = await context.database.transaction().execute(async (transaction) => {
            const lastSequenceNumber = await appendEvents(transaction, { ...change, messageIds });
            await change.applyChange(transaction, messageIds);
            return lastSequenceNumber;
        });
    }
    // The last event reveals a gap, which a device fills page by page.
    await publishStoredEvent(context, { ...change, sequenceNumber });
}

export async function publishStoredEvent(
    { database, keyRing, realtime }: ServerContext,
    {
        channelId,
        orgId,
        sequenceNumber,
    }: { channelId: string; orgId: string; sequenceNumber: number },
): Promise<void> {
    const rows = await listEventRows(database, channelId, { after: sequenceNumber - 1, limit: 1 });
    for (const event of await presentEvents(database, await keyRing.getRecordCipher(orgId), rows)) {
        publishEvent(realtime, event);
    }
}

/** Locks the channel, makes each event its message's version, and returns the last number. */
async function appendEvents(
    transaction: Transaction,
    { actorId, channelId, messageIds, orgId, type }: BulkChange,
): Promise<number> {
    const { lastSequenceNumber } = await transaction
        .updateTable("channels")
        .set({ lastSequenceNumber: sql`last_sequence_number + ${messageIds.length}` })
        .where("id", "=", channelId)
        .returning("lastSequenceNumber")
        .executeTakeFirstOrThrow();
    await sql`
        WITH appended AS (
            INSERT INTO channel_events (org_id, channel_id, type, actor_id, message_id, sequence_number)
            SELECT ${orgId}, ${channelId}, ${type}, ${actorId}, id,
                ordinality + ${lastSequenceNumber - messageIds.length}
            FROM unnest(${messageIds}::uuid[]) WITH ORDINALITY AS targets (id, ordinality)
            RETURNING message_id, sequence_number
        )
        UPDATE messages SET version = appended.sequence_number
        FROM appended WHERE id = message_id AND id = ANY (${messageIds})
    `.execute(transaction);
    return lastSequenceNumber;
}
