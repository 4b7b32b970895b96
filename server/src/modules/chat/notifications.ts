import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";

import { sql } from "kysely";

import { deliverNotifications, sendPushes } from "../notifications/index.ts";

interface Recipient {
    actorId: string;
    channelId: string;
    isMentioned: boolean;
    parentId: string | null;
    targetId: string;
    userId: string;
}

/**
 * A message notifies the channel members whom it mentions. Unless they have muted the channel, it
 * also notifies the members of a DM and the participants of its thread.
 */
export async function listRecipients(
    database: Database,
    messageIds: string[],
): Promise<Recipient[]> {
    const { rows } = await sql<Recipient>`
        SELECT
            message.id AS target_id,
            message.channel_id,
            message.parent_id,
            message.sender_id AS actor_id,
            member.user_id,
            member.user_id = ANY (message.mentioned_user_ids) AS is_mentioned
        FROM messages AS message
        JOIN channels ON channels.id = message.channel_id
        LEFT JOIN messages AS parent ON parent.id = message.parent_id
        CROSS JOIN LATERAL (
            SELECT DISTINCT unnest(
                message.mentioned_user_ids || string_to_array(channels.dm_key, ':')::uuid[]
                    || parent.replier_ids || parent.sender_id
            ) AS user_id
        ) AS candidate
        JOIN channel_members AS member
            ON member.channel_id = message.channel_id AND member.user_id = candidate.user_id
        WHERE message.id = ANY (${messageIds})
            AND NOT message.deleted
            -- Most messages have no candidate, and skip the subquery.
            AND (
                message.mentioned_user_ids <> '{}' OR message.parent_id IS NOT NULL
                OR channels.dm_key IS NOT NULL
            )
            AND (NOT member.is_muted OR member.user_id = ANY (message.mentioned_user_ids))
        ORDER BY message.sequence_number
    `.execute(database);
    return rows;
}

export function notifyRecipients(context: ServerContext, recipients: Recipient[]): void {
    deliverNotifications(
        context,
        recipients.map(({ isMentioned, userId, ...ids }) => ({
            notification: { ...ids, kind: isMentioned ? "mention" : "message" },
            userIds: [userId],
        })),
    );
}

/**
 * Pushes each channel's newest message among `messageIds` to the members who have not muted the
 * channel and whom it does not mention. It costs nothing without a push gateway.
 */
export async function pushChannelMessages(
    context: ServerContext,
    messageIds: string[],
): Promise<void> {
    if (context.config.PUSH_GATEWAY_URL === undefined) {
        return;
    }
    const { rows } = await sql<{ channelId: string; targetId: string; userIds: string[] }>`
        SELECT newest.id AS target_id, newest.channel_id, array_agg(member.user_id) AS user_ids
        FROM (
            SELECT DISTINCT ON (channel_id) id, channel_id, sender_id, mentioned_user_ids
            FROM messages
            WHERE id = ANY (${messageIds}) AND parent_id IS NULL AND NOT deleted
            ORDER BY channel_id, sequence_number DESC
        ) AS newest
        JOIN channels ON channels.id = newest.channel_id AND channels.dm_key IS NULL
        JOIN channel_members AS member ON member.channel_id = newest.channel_id
        WHERE NOT member.is_muted
            AND member.user_id <> ALL (newest.mentioned_user_ids || newest.sender_id)
        GROUP BY newest.id, newest.channel_id
    `.execute(context.database);
    sendPushes(
        context,
        rows.map(({ userIds, ...ids }) => ({
            notification: { ...ids, actorId: null, kind: "channel_message" },
            userIds,
        })),
    );
}
