import type { Pool } from "pg";

import type { ErrorCode } from "../../../api/api-error.ts";
import type { GroupVersion } from "../../mls/index.ts";

/** The group version is that of `ciphertext`. */
export interface MessageInsert extends Partial<GroupVersion> {
    channelId: string;
    /** Base64. */
    ciphertext?: string;
    createdAt: string;
    /** Base64. */
    encryptedAttachments?: string;
    /** Base64. */
    encryptedBody: string | null;
    /** The distinct files that the message references. `authorizeFiles` must have accepted them. */
    fileIds?: string[];
    id: string;
    mentionedUserIds: string[];
    parentId: string | null;
    sessionId: string;
}

export type InsertResult =
    | { outcome: "duplicate"; sequenceNumber: number }
    | { outcome: "inserted"; sequenceNumber: number; timelineIndex: number }
    | { outcome: ErrorCode };

// Each LIMIT 1 keeps its subquery a lookup per send, which the planner cannot turn into a hash join.
const INSERT_MESSAGES = `
WITH sends AS (
    SELECT *
    FROM ROWS FROM (json_to_recordset($1) AS (
        id uuid, "sessionId" uuid, "channelId" uuid, "parentId" uuid,
        "encryptedBody" text, "mentionedUserIds" uuid[], "createdAt" timestamptz,
        "encryptedAttachments" text, "fileIds" uuid[],
        ciphertext text, "mlsGroupId" text, epoch integer
    )) WITH ORDINALITY AS sends (
        id, session_id, channel_id, parent_id,
        encrypted_body, mentioned_user_ids, created_at,
        encrypted_attachments, file_ids,
        ciphertext, mls_group_id, epoch, batch_index
    )
),
checked AS MATERIALIZED (
    SELECT
        sends.*,
        session.org_id,
        session.user_id AS sender_id,
        existing.sequence_number AS existing_sequence_number,
        CASE
            WHEN session.user_id IS NULL THEN 'session_expired'
            WHEN session.refusal_code IS NOT NULL THEN session.refusal_code::text
            WHEN existing.sender_id = session.user_id AND existing.channel_id = sends.channel_id
                THEN 'duplicate'
            WHEN member.user_id IS NULL THEN 'not_found'
            WHEN existing.sender_id IS NOT NULL THEN 'id_conflict'
            WHEN sends.parent_id IS NOT NULL AND (
                SELECT parent.channel_id = sends.channel_id AND parent.parent_id IS NULL
                FROM messages AS parent WHERE parent.id = sends.parent_id
            ) IS NOT TRUE THEN 'not_found'
            ELSE 'inserted'
        END AS outcome
    FROM sends
    LEFT JOIN LATERAL (
        SELECT org_id, user_id, refusal_code FROM session_states
        WHERE session_id = sends.session_id LIMIT 1
    ) AS session ON true
    LEFT JOIN LATERAL (
        SELECT user_id FROM channel_members
        WHERE channel_id = sends.channel_id AND user_id = session.user_id LIMIT 1
    ) AS member ON true
    LEFT JOIN LATERAL (
        SELECT sender_id, channel_id, sequence_number FROM messages WHERE id = sends.id LIMIT 1
    ) AS existing ON true
),
accepted AS (
    SELECT * FROM checked WHERE outcome = 'inserted'
),
-- A locking read returns the newest counters. The order prevents deadlocks between processes.
locked_channels AS MATERIALIZED (
    SELECT id, last_sequence_number, message_count, channels AS channel FROM channels
    WHERE id = ANY (ARRAY(SELECT channel_id FROM accepted))
    ORDER BY id FOR NO KEY UPDATE
),
-- The epoch is read under the lock, so that no commit can come between the check and the insert.
admitted AS (
    SELECT
        accepted.*, last_sequence_number, message_count,
        get_content_refusal(channel, mls_group_id, epoch) AS refusal
    FROM accepted JOIN locked_channels ON locked_channels.id = channel_id
),
-- Reading admitted makes each parent's lock follow its channel's lock, as in every other writer.
locked_parents AS MATERIALIZED (
    SELECT id, reply_count FROM messages
    WHERE id = ANY (ARRAY(SELECT parent_id FROM admitted WHERE refusal IS NULL))
    FOR NO KEY UPDATE
),
numbered AS (
    SELECT
        admitted.*,
        admitted.last_sequence_number
            + row_number() OVER (PARTITION BY channel_id ORDER BY batch_index) AS sequence_number,
        coalesce(locked_parents.reply_count, admitted.message_count)
            + row_number() OVER (PARTITION BY channel_id, parent_id ORDER BY batch_index)
            AS timeline_index
    FROM admitted
    LEFT JOIN locked_parents ON locked_parents.id = parent_id
    WHERE refusal IS NULL
),
inserted_messages AS (
    INSERT INTO messages (
        id, org_id, channel_id, sender_id, parent_id, sequence_number, version, timeline_index,
        encrypted_body, mentioned_user_ids, created_at, encrypted_attachments, ciphertext
    )
    SELECT
        id, org_id, channel_id, sender_id, parent_id, sequence_number, sequence_number,
        timeline_index, decode(encrypted_body, 'base64'), mentioned_user_ids, created_at,
        decode(encrypted_attachments, 'base64'), decode(ciphertext, 'base64')
    FROM numbered
),
inserted_references AS (
    INSERT INTO file_references (org_id, referrer_id, referrer_type, file_id)
    SELECT org_id, id, 'message', unnest(file_ids) FROM numbered
    RETURNING file_id
),
updated_files AS (
    UPDATE files SET expires_at = NULL WHERE id = ANY (ARRAY(SELECT file_id FROM inserted_references))
),
inserted_events AS (
    INSERT INTO channel_events (org_id, channel_id, sequence_number, type, actor_id, message_id)
    SELECT org_id, channel_id, sequence_number, 'message.created', sender_id, id FROM numbered
),
inserted_backlog AS (
    INSERT INTO message_backlog (org_id, message_ids, is_new)
    SELECT org_id, array_agg(id), true FROM numbered GROUP BY org_id
),
updated_channels AS (
    UPDATE channels
    SET (last_sequence_number, message_count) = (
        SELECT max(sequence_number), channels.message_count + count(*) FILTER (WHERE parent_id IS NULL)
        FROM numbered WHERE channel_id = channels.id
    )
    WHERE id = ANY (ARRAY(SELECT channel_id FROM numbered))
),
updated_parents AS (
    UPDATE messages AS parent
    SET (version, reply_count, last_reply_at, replier_ids) = (
        SELECT sequence_number, timeline_index, created_at, ARRAY(
            SELECT unnest(parent.replier_ids)
            UNION SELECT sender_id FROM numbered WHERE parent_id = parent.id
            ORDER BY 1
        )
        FROM numbered WHERE parent_id = parent.id ORDER BY sequence_number DESC LIMIT 1
    )
    WHERE id = ANY (ARRAY(SELECT id FROM locked_parents))
)
SELECT
    coalesce(admitted.refusal, checked.outcome) AS outcome,
    coalesce(numbered.sequence_number, checked.existing_sequence_number) AS "sequenceNumber",
    numbered.timeline_index AS "timelineIndex"
FROM checked LEFT JOIN admitted USING (batch_index) LEFT JOIN numbered USING (batch_index)
ORDER BY batch_index`;

/**
 * Authorizes and stores `inserts` in one prepared statement, and returns one result each, in order.
 * The statement does not see its own rows, so no `id` may recur in `inserts` as `id` or `parentId`.
 */
export async function insertMessages(
    pool: Pool,
    inserts: MessageInsert[],
): Promise<InsertResult[]> {
    const { rows } = await pool.query<InsertResult>({
        name: "insert-messages",
        text: INSERT_MESSAGES,
        values: [JSON.stringify(inserts)],
    });
    return rows;
}
