import type { Message } from "../../api";
import type { Database } from "../../database";
import type { MessageContent } from "./content";

import { sql } from "kysely";

import { foldText } from "../../text";
import { MENTION_PATTERN } from "../body/mentions";
import { parseMessage } from "../storage/messages";

const SORT_KEYS_PER_MILLISECOND = 1000;
const MAX_DEVICE_RESULT_COUNT = 200;

export function findContentKeys(
    database: Database,
    messageId: string,
): Promise<Pick<MessageContent, "reactionKey" | "revision"> | undefined> {
    return database
        .selectFrom("mlsMessages")
        .select(["reactionKey", "revision"])
        .where("id", "=", messageId)
        .executeTakeFirst();
}

/** Stores what later edits and reactions need, and indexes the text. */
export async function replaceContent(
    database: Database,
    { attachments, channelId, createdAt, id }: Message,
    { body, reactionKey, revision }: Omit<MessageContent, "attachments">,
): Promise<void> {
    await deleteContent(database, id);
    const firstKey = Date.parse(createdAt) * SORT_KEYS_PER_MILLISECOND;
    const sortKey = sql<number>`(
        select coalesce(max(sort_key) + 1, ${firstKey}) from mls_messages
        where sort_key >= ${firstKey} and sort_key < ${firstKey + SORT_KEYS_PER_MILLISECOND}
    )`;
    const texts = [body.replace(MENTION_PATTERN, " "), ...attachments.map(({ name }) => name)];
    const searchText = texts.flatMap(extractWords).join(" ");
    await database
        .insertInto("mlsMessages")
        .values({ sortKey, id, channelId, revision, reactionKey, searchText })
        .execute();
}

export async function deleteContent(database: Database, messageId: string): Promise<void> {
    await database.deleteFrom("mlsMessages").where("id", "=", messageId).execute();
}

/** Lists the newest messages in which each word of `query` starts a word, as the server does. */
export async function searchDecryptedMessages(
    database: Database,
    { channelId, query }: { channelId?: string; query: string },
): Promise<Message[]> {
    const prefixes = extractWords(query).map((word) => `"${word}"*`);
    if (prefixes.length === 0) return [];
    const rows = await database
        .selectFrom("mlsMessageSearch")
        .innerJoin("mlsMessages", "mlsMessages.sortKey", "mlsMessageSearch.rowid")
        .innerJoin("messages", "messages.id", "mlsMessages.id")
        .select("json")
        .where("mlsMessageSearch.searchText", "match", prefixes.join(" "))
        .where((where) => where.and({ "mlsMessages.channelId": channelId }))
        .orderBy("mlsMessageSearch.rowid", "desc")
        .limit(MAX_DEVICE_RESULT_COUNT)
        .execute();
    return rows.map(parseMessage);
}

function extractWords(text: string): string[] {
    return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
