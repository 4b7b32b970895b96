import type { ExpressionBuilder } from "kysely";

import type { Database, LocalTables, TableName } from "../../database";
import type { SessionContext } from "../../session";
import type { ChannelRow } from "../storage/tables";

import { sql } from "kysely";

import { getSummaryBody } from "../messages/attachments";
import { hasText, listChannelOperations } from "../messages/outbox-queue";
import { parseMessage } from "../storage/messages";
import { MAX_UNREAD_COUNT } from "../storage/read-state";

export const OVERVIEW_TABLES: TableName[] = [
    "channels",
    "messages",
    "unreadMessages",
    "messageDrafts",
    "outbox",
];

export interface ChannelOverview extends Pick<
    ChannelRow,
    "creatorId" | "id" | "kind" | "memberCount" | "name" | "peerId"
> {
    e2e: boolean;
    isMember: boolean;
    isMuted: boolean;
    /** At most `MAX_UNREAD_COUNT`. */
    unreadCount: number;
    mentionCount: number;
    lastActivityAt: string;
    /** The newest message, queued or sent. `body` is null if it was deleted. */
    lastMessage: { senderId: string; body: string | null } | null;
    draft: string | null;
    /** Whether a message or an edit has failed. */
    hasFailedSend: boolean;
}

/** Lists all channels, or only `channelId`, with the most recently active first. */
export async function listChannelOverviews(
    { database, userId }: SessionContext,
    channelId?: string,
): Promise<ChannelOverview[]> {
    const textOperations = (await listChannelOperations(database, channelId)).filter(hasText);
    const query = selectOverviews(database);
    const rows = await (channelId ? query.where("channels.id", "=", channelId) : query).execute();

    const overviews = rows.map(({ json, ...row }) => {
        const operations = textOperations.filter(({ payload }) => payload.channelId === row.id);
        const lastSend = operations
            .filter((operation) => operation.kind === "message.send")
            .filter((send) => send.payload.parentId === null)
            .at(-1);
        const newest = json === null ? null : parseMessage({ json });
        const storedMessage = newest && { senderId: newest.senderId, body: getSummaryBody(newest) };
        return {
            ...row,
            e2e: row.e2e === 1,
            isMember: row.isMember === 1,
            isMuted: row.isMuted === 1,
            unreadCount: row.unreadCount ?? 0,
            mentionCount: row.mentionCount ?? 0,
            lastActivityAt: lastSend?.createdAt ?? row.lastActivityAt,
            lastMessage: lastSend
                ? { senderId: userId, body: getSummaryBody(lastSend.payload) }
                : storedMessage,
            hasFailedSend: operations.some(({ errorCode }) => errorCode !== null),
        };
    });
    return overviews.sort(
        (left, right) => Date.parse(right.lastActivityAt) - Date.parse(left.lastActivityAt),
    );
}

/** In a muted channel, only mentions count. */
export async function countUnreadMessages(database: Database): Promise<number> {
    const rows = await database
        .selectFrom("channels")
        .select("isMuted")
        .select(selectUnreadCounts)
        .execute();
    return rows.reduce(
        (sum, row) => sum + ((row.isMuted ? row.mentionCount : row.unreadCount) ?? 0),
        0,
    );
}

function selectOverviews(database: Database) {
    const newestIndex = sql<number>`(select max(timeline_index) from messages where timeline_id = channels.id)`;
    return database
        .selectFrom("channels")
        .select([
            "channels.id",
            "kind",
            "name",
            "e2e",
            "creatorId",
            "peerId",
            "memberCount",
            "isMember",
            "isMuted",
        ])
        .select(selectUnreadCounts)
        .leftJoin("messageDrafts", "messageDrafts.timelineId", "channels.id")
        .leftJoin("messages as newest", (join) =>
            join
                .onRef("newest.timelineId", "=", "channels.id")
                .on("newest.timelineIndex", "=", newestIndex),
        )
        .select([
            "messageDrafts.body as draft",
            "newest.json",
            sql<string>`coalesce(newest.json ->> 'createdAt', channels.created_at)`.as(
                "lastActivityAt",
            ),
        ]);
}

function selectUnreadCounts(builder: ExpressionBuilder<LocalTables, "channels">) {
    const newestUnreadMessages = builder
        .selectFrom("unreadMessages")
        .select("isMention")
        .whereRef("unreadMessages.channelId", "=", "channels.id")
        .orderBy("sequenceNumber", "desc")
        .limit(MAX_UNREAD_COUNT);
    const unread = builder.selectFrom(newestUnreadMessages.as("unread"));
    return [
        unread.select(({ fn }) => fn.countAll<number>().as("count")).as("unreadCount"),
        unread
            .select(({ fn }) => fn.sum<number>("unread.isMention").as("count"))
            .as("mentionCount"),
    ];
}
