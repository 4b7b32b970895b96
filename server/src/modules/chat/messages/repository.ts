import type { Selectable, Updateable } from "kysely";

import type { Database, Transaction } from "../../../database/database.ts";
import type { Messages } from "../../../database/schema.generated.ts";

import { sql } from "kysely";

import { countRows } from "../../../database/count-rows.ts";

const TEXT_COLUMNS = [
    "id",
    "channelId",
    "createdAt",
    "encryptedBody",
    "encryptedAttachments",
] as const;

export type MessageRow = Selectable<Messages>;
export type MessageText = Pick<MessageRow, (typeof TEXT_COLUMNS)[number]>;

interface PageFilter {
    before: number | null;
    channelId: string;
    limit: number;
}

export function findMemberMessage(
    database: Database,
    userId: string,
    messageId: string,
): Promise<MessageRow | undefined> {
    return database
        .selectFrom("messages")
        .innerJoin("channelMembers", "channelMembers.channelId", "messages.channelId")
        .selectAll("messages")
        .where("id", "=", messageId)
        .where("userId", "=", userId)
        .executeTakeFirst();
}

export function listMessageRows(database: Database, messageIds: string[]): Promise<MessageRow[]> {
    return database
        .selectFrom("messages")
        .selectAll()
        .where("id", "=", sql<string>`any(${messageIds})`)
        .execute();
}

/** Reads only the columns that indexing needs: parsing a whole row costs more than decrypting it. */
export function listMessageTexts(database: Database, messageIds: string[]): Promise<MessageText[]> {
    return database
        .selectFrom("messages")
        .select(TEXT_COLUMNS)
        .where("id", "=", sql<string>`any(${messageIds})`)
        .execute();
}

/** `before` is a `timelineIndex`. */
export function listTimelineRows(
    database: Database,
    { before, channelId, limit, parentId }: PageFilter & { parentId: string | null },
): Promise<MessageRow[]> {
    return database
        .selectFrom("messages")
        .selectAll()
        .where("channelId", "=", channelId)
        .where("parentId", parentId === null ? "is" : "=", parentId)
        .$if(before !== null, (query) => query.where("timelineIndex", "<", before))
        .orderBy("timelineIndex", "desc")
        .limit(limit)
        .execute();
}

/** `before` is a `sequenceNumber`. */
export function listPinnedRows(
    database: Database,
    { before, channelId, limit }: PageFilter,
): Promise<MessageRow[]> {
    return selectPinnedMessages(database, channelId)
        .selectAll()
        .$if(before !== null, (query) => query.where("sequenceNumber", "<", before))
        .orderBy("sequenceNumber", "desc")
        .limit(limit)
        .execute();
}

export function countPins(database: Database, channelId: string): Promise<number> {
    return countRows(selectPinnedMessages(database, channelId));
}

export async function updateMessage(
    transaction: Transaction,
    messageId: string,
    values: Updateable<Messages> & { version: number },
): Promise<void> {
    await transaction.updateTable("messages").set(values).where("id", "=", messageId).execute();
}

function selectPinnedMessages(database: Database, channelId: string) {
    return database
        .selectFrom("messages")
        .where("channelId", "=", channelId)
        .where("isPinned", "=", true);
}
