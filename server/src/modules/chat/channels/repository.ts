import type { Insertable, Selectable, SelectQueryBuilder } from "kysely";

import type { Caller } from "../../../api/caller.ts";
import type { Database, Transaction } from "../../../database/database.ts";
import type { Channels, DB } from "../../../database/schema.generated.ts";
import type { Channel } from "./schemas.ts";

import { sql } from "kysely";

import { MAX_UNREAD_COUNT } from "../limits.ts";

export type ChannelRow = Selectable<Channels>;

export type ChannelSnapshotRow = ChannelRow &
    Pick<Channel, "isMuted" | "lastReadSequenceNumber" | "memberIds" | "unreadMessages"> & {
        joinedSequenceNumber: number | null;
        lastMessageId: string | null;
    };

export interface ChannelFilter {
    afterId?: string | null;
    id?: string;
    limit: number;
}

const MEMBER_IDS = sql<string[]>`(
    SELECT json_agg(members.user_id ORDER BY members.user_id)
    FROM channel_members AS members
    WHERE members.channel_id = channels.id
)`;

const LAST_MESSAGE_ID = sql<string | null>`(
    SELECT id FROM messages
    WHERE channel_id = channels.id AND parent_id IS NULL AND timeline_index = channels.message_count
)`;

const UNREAD_MESSAGES = sql<Channel["unreadMessages"]>`(
    SELECT coalesce(json_agg(json_build_object(
        'sequenceNumber', sequence_number,
        'isMention', channel_members.user_id = ANY (mentioned_user_ids)
    ) ORDER BY sequence_number), '[]')
    FROM messages
    WHERE channel_id = channels.id AND parent_id IS NULL
        -- Each message has an event, so the number of unread events also bounds the scan.
        AND timeline_index > channels.message_count - least(
            channels.last_sequence_number - channel_members.last_read_sequence_number,
            ${sql.lit(MAX_UNREAD_COUNT)}
        )
        AND timeline_index <= channels.message_count
        AND sequence_number > channel_members.last_read_sequence_number
        AND sender_id <> channel_members.user_id
        AND NOT deleted
)`;

export function findMemberChannel(
    database: Database,
    userId: string,
    channelId: string,
): Promise<ChannelRow | undefined> {
    return selectMemberChannels(database, userId).where("id", "=", channelId).executeTakeFirst();
}

/** One statement, so that each row is consistent with its `lastSequenceNumber`. */
export function listChannelSnapshots(
    database: Database,
    { deviceId, userId }: Caller,
    { afterId, id, limit }: ChannelFilter,
): Promise<ChannelSnapshotRow[]> {
    const joinedSequenceNumber = sql<number | null>`(
        SELECT joined_sequence_number FROM mls_leaves
        WHERE channel_id = channels.id AND device_id = ${deviceId} AND NOT is_stale
    )`;
    let query = selectMemberChannels(database, userId)
        .select([
            "isMuted",
            "lastReadSequenceNumber",
            joinedSequenceNumber.as("joinedSequenceNumber"),
            MEMBER_IDS.as("memberIds"),
            LAST_MESSAGE_ID.as("lastMessageId"),
            UNREAD_MESSAGES.as("unreadMessages"),
        ])
        .orderBy("channelId")
        .limit(limit);
    if (id) {
        query = query.where("channelId", "=", id);
    }
    if (afterId) {
        query = query.where("channelId", ">", afterId);
    }
    return query.execute();
}

/** Returns false if a channel with the same `id` or `dmKey` exists. */
export async function insertChannel(
    transaction: Transaction,
    channel: Insertable<Channels>,
): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await transaction
        .insertInto("channels")
        .values(channel)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
}

/** An encrypted DM also serves a request for a plain one, unless a plain one exists. */
export async function findDirectMessageId(
    database: Database,
    { dmKey, e2e }: { dmKey: string; e2e: boolean },
): Promise<string | undefined> {
    const row = await database
        .selectFrom("channels")
        .select("id")
        .where("dmKey", "=", dmKey)
        .where("e2e", ">=", e2e)
        .orderBy("e2e")
        .executeTakeFirst();
    return row?.id;
}

export async function lockChannel(
    transaction: Transaction,
    orgId: string,
    channelId: string,
): Promise<void> {
    await transaction
        .selectFrom("channels")
        .select("id")
        .where("orgId", "=", orgId)
        .where("id", "=", channelId)
        .forNoKeyUpdate()
        .execute();
}

export async function updateChannelName(
    transaction: Transaction,
    channelId: string,
    encryptedName: Buffer,
): Promise<void> {
    await transaction
        .updateTable("channels")
        .set({ encryptedName })
        .where("id", "=", channelId)
        .execute();
}

export function selectMemberChannels(
    database: Database,
    userId: string,
): SelectQueryBuilder<DB, "channelMembers" | "channels", ChannelRow> {
    return database
        .selectFrom("channelMembers")
        .innerJoin("channels", "channels.id", "channelMembers.channelId")
        .selectAll("channels")
        .where("userId", "=", userId);
}
