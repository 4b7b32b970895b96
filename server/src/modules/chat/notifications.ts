import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";

import { sql } from "kysely";

import { notifyMember } from "../notifications/index.ts";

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
            AND (NOT member.is_muted OR member.user_id = ANY (message.mentioned_user_ids))
        ORDER BY message.sequence_number
    `.execute(database);
    return rows;
}

export function notifyRecipients(context: ServerContext, recipients: Recipient[]): void {
    for (const { isMentioned, userId, ...notification } of recipients) {
        notifyMember(context, userId, {
            ...notification,
            kind: isMentioned ? "mention" : "message",
        });
    }
}
