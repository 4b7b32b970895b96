import type { Message } from "../../api";
import type { Database } from "../../database";
import type { Timeline } from "../timeline";

import { getTimelineId } from "../timeline";

/** Inclusive bounds of `timelineIndex`. With `lastIndex` null, the range includes later messages. */
export interface IndexRange {
    firstIndex: number;
    lastIndex: number | null;
}

/** Stores each message unless the same or a newer version is stored. */
export async function upsertMessages(database: Database, messages: Message[]): Promise<void> {
    if (messages.length === 0) return;
    const rows = messages.map((message) => ({
        id: message.id,
        channelId: message.channelId,
        timelineId: getTimelineId(message),
        timelineIndex: message.timelineIndex,
        version: message.version,
        isPinned: Number(message.isPinned),
        json: JSON.stringify(message),
    }));
    await database
        .insertInto("messages")
        .values(rows)
        .onConflict((conflict) =>
            conflict
                .column("id")
                .doUpdateSet((builder) => ({
                    version: builder.ref("excluded.version"),
                    isPinned: builder.ref("excluded.isPinned"),
                    json: builder.ref("excluded.json"),
                }))
                .whereRef("excluded.version", ">", "messages.version")
                .whereRef("excluded.channelId", "=", "messages.channelId"),
        )
        .execute();
}

export async function findMessage(
    database: Database,
    messageId: string,
): Promise<Message | undefined> {
    const row = await database
        .selectFrom("messages")
        .select("json")
        .where("id", "=", messageId)
        .executeTakeFirst();
    return row && parseMessage(row);
}

export async function findMessages(database: Database, messageIds: string[]): Promise<Message[]> {
    if (messageIds.length === 0) return [];
    const rows = await database
        .selectFrom("messages")
        .select("json")
        .where("id", "in", messageIds)
        .execute();
    return rows.map(parseMessage);
}

/** Lists the stored messages in `range`, oldest first. */
export async function listMessages(
    database: Database,
    timeline: Timeline,
    range: IndexRange,
): Promise<Message[]> {
    const rows = await selectRange(database, timeline, range)
        .select("json")
        .orderBy("timelineIndex")
        .execute();
    return rows.map(parseMessage);
}

export async function listStoredIndexes(
    database: Database,
    timeline: Timeline,
    range: IndexRange,
): Promise<Set<number>> {
    const rows = await selectRange(database, timeline, range).select("timelineIndex").execute();
    return new Set(rows.map((row) => row.timelineIndex));
}

export async function hasMessages(
    database: Database,
    timeline: Timeline,
    range: IndexRange,
): Promise<boolean> {
    const rows = await selectRange(database, timeline, range).select("id").limit(1).execute();
    return rows.length > 0;
}

/** Resolves 0 if no message of `timeline` is stored. */
export async function getNewestStoredIndex(
    database: Database,
    timeline: Timeline,
): Promise<number> {
    const { newestIndex } = await selectRange(database, timeline, {
        firstIndex: 1,
        lastIndex: null,
    })
        .select(({ fn }) => fn.max<number | null>("timelineIndex").as("newestIndex"))
        .executeTakeFirstOrThrow();
    return newestIndex ?? 0;
}

/** Lists the stored pinned messages, newest first. */
export async function listPinnedMessages(
    database: Database,
    channelId: string,
): Promise<Message[]> {
    const rows = await database
        .selectFrom("messages")
        .select("json")
        .where("channelId", "=", channelId)
        .where("isPinned", "=", 1)
        .execute();
    return rows.map(parseMessage).sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

function selectRange(
    database: Database,
    timeline: Timeline,
    { firstIndex, lastIndex }: IndexRange,
) {
    return database
        .selectFrom("messages")
        .where("timelineId", "=", getTimelineId(timeline))
        .where("timelineIndex", ">=", firstIndex)
        .$if(lastIndex !== null, (query) => query.where("timelineIndex", "<=", lastIndex));
}

/** Every writer of `json` stores a `Message`. */
export function parseMessage({ json }: { json: string }): Message {
    return JSON.parse(json) as Message;
}
