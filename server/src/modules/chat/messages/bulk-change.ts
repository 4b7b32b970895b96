import type { ServerContext } from "../../../context.ts";
import type { Database, Transaction } from "../../../database/database.ts";
import type { ChannelEventType } from "../../../database/schema.generated.ts";

import { sql } from "kysely";

import { presentEvents } from "../events/presenter.ts";
import { publishEvent } from "../events/publish-event.ts";
import { listEventRows } from "../events/repository.ts";
import { eraseContent } from "./erase-content.ts";

/** Bounds the time for which a channel's lock delays sends. */
const BATCH_SIZE = 500;
/** Bounds the number of ids in memory. */
const MAX_LISTED_MESSAGE_COUNT = 50_000;

interface BulkChange {
    /** Null attributes each event to the sender of its message. */
    actorId: string | null;
    applyChange: (transaction: Transaction, messageIds: string[]) => Promise<void>;
    channelId: string;
    messageIds: string[];
    orgId: string;
    type: ChannelEventType;
}

/** Deletes the messages of `senderIds`: those from before `cutoff`, or without it all of them. */
export async function deleteSentMessages(
    context: ServerContext,
    { cutoff, orgId, senderIds }: { cutoff?: Date; orgId: string; senderIds: string[] },
): Promise<void> {
    let messageCount: number;
    do {
        const channels = await listSentMessageIds(context.database, senderIds, cutoff);
        for (const channel of channels) {
            await changeMessages(context, {
                ...channel,
                actorId: null,
                applyChange: (transaction, ids) => eraseContent(transaction, orgId, ids),
                orgId,
                type: "message.deleted",
            });
        }
        messageCount = channels.reduce((sum, { messageIds }) => sum + messageIds.length, 0);
    } while (messageCount === MAX_LISTED_MESSAGE_COUNT);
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

async function listSentMessageIds(
    database: Database,
    senderIds: string[],
    cutoff: Date | undefined,
): Promise<Pick<BulkChange, "channelId" | "messageIds">[]> {
    // OFFSET 0 keeps one index lookup per sender. A plain join can scan all messages instead.
    const { rows } = await sql<Pick<BulkChange, "channelId" | "messageIds">>`
        SELECT channel_id, json_agg(id) AS message_ids
        FROM (
            SELECT sent.* FROM unnest(${senderIds}::uuid[]) AS senders (user_id), LATERAL (
                SELECT channel_id, id FROM messages
                WHERE sender_id = user_id AND created_at < ${cutoff ?? "infinity"} AND NOT deleted
                OFFSET 0
            ) AS sent
            LIMIT ${MAX_LISTED_MESSAGE_COUNT}
        ) AS listed
        GROUP BY channel_id
    `.execute(database);
    return rows;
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
        WITH changed AS (
            UPDATE messages SET version = ordinality + ${lastSequenceNumber - messageIds.length}
            FROM unnest(${messageIds}::uuid[]) WITH ORDINALITY AS targets (message_id, ordinality)
            WHERE id = message_id AND id = ANY (${messageIds})
            RETURNING id, sender_id, version
        )
        INSERT INTO channel_events (org_id, channel_id, type, actor_id, message_id, sequence_number)
        SELECT ${orgId}, ${channelId}, ${type}, coalesce(${actorId}, sender_id), id, version
        FROM changed
    `.execute(transaction);
    return lastSequenceNumber;
}
