-- The fields of MessageInsert in src/modules/chat/sending/repository.ts.
CREATE TYPE message_insert AS (
    id uuid,
    "sessionId" uuid,
    "channelId" uuid,
    "parentId" uuid,
    "encryptedBody" text,
    "encryptedAttachments" text,
    "mentionedUserIds" uuid[],
    "fileIds" uuid[],
    "createdAt" timestamptz,
    ciphertext text,
    "mlsGroupId" text,
    epoch integer
);

-- Authorizes and stores a JSON array of sends. outcome is 'inserted', 'duplicate' or an error code.
-- A loop of small statements starts faster than one large statement, which shortens a single send.
CREATE FUNCTION insert_messages(sends json)
RETURNS TABLE (batch_index bigint, outcome text, "sequenceNumber" integer, "timelineIndex" integer)
LANGUAGE plpgsql AS $$
DECLARE
    send record;
    sender session_states;
    inserted_ids uuid[];
    org_ids uuid[];
    file_ids uuid[];
BEGIN
    -- Locking the channels in id order prevents deadlocks between processes.
    FOR send IN
        SELECT * FROM json_populate_recordset(NULL::message_insert, sends) WITH ORDINALITY
        ORDER BY "channelId", ordinality
    LOOP
        batch_index := send.ordinality;
        SELECT * INTO sender FROM session_states WHERE session_id = send."sessionId";
        SELECT existing.sequence_number, CASE
            WHEN sender.user_id IS NULL THEN 'session_expired'
            WHEN sender.refusal_code IS NOT NULL THEN sender.refusal_code::text
            WHEN existing.sender_id = sender.user_id AND existing.channel_id = send."channelId"
                THEN 'duplicate'
            WHEN NOT EXISTS (
                SELECT FROM channel_members
                WHERE channel_id = send."channelId" AND user_id = sender.user_id
            ) THEN 'not_found'
            WHEN existing.id IS NOT NULL THEN 'id_conflict'
            WHEN send."parentId" IS NOT NULL AND (
                SELECT channel_id = send."channelId" AND parent_id IS NULL
                FROM messages WHERE id = send."parentId"
            ) IS NOT TRUE THEN 'not_found'
            ELSE 'inserted'
        END INTO "sequenceNumber", outcome
        FROM (SELECT) AS single_row LEFT JOIN messages AS existing ON existing.id = send.id;

        IF outcome = 'inserted' THEN
            -- The epoch is checked under the row lock, so no commit can precede the insert.
            UPDATE channels
            SET last_sequence_number = last_sequence_number + 1,
                message_count = message_count + (send."parentId" IS NULL)::integer
            WHERE id = send."channelId"
                AND get_content_refusal(channels, send."mlsGroupId", send.epoch) IS NULL
            RETURNING last_sequence_number, message_count INTO "sequenceNumber", "timelineIndex";
            IF NOT FOUND THEN
                SELECT coalesce(get_content_refusal(channels, send."mlsGroupId", send.epoch), 'stale_epoch')
                INTO outcome FROM channels WHERE id = send."channelId";
            END IF;
        END IF;

        IF outcome <> 'inserted' THEN
            RETURN NEXT;
            CONTINUE;
        END IF;

        IF send."parentId" IS NOT NULL THEN
            UPDATE messages
            SET version = "sequenceNumber",
                reply_count = reply_count + 1,
                last_reply_at = send."createdAt",
                replier_ids = ARRAY(SELECT unnest(replier_ids) UNION SELECT sender.user_id ORDER BY 1)
            WHERE id = send."parentId"
            RETURNING reply_count INTO "timelineIndex";
        END IF;
        INSERT INTO messages (
            id, org_id, channel_id, sender_id, parent_id,
            sequence_number, version, timeline_index, mentioned_user_ids, created_at,
            encrypted_body, encrypted_attachments, ciphertext
        ) VALUES (
            send.id, sender.org_id, send."channelId", sender.user_id, send."parentId",
            "sequenceNumber", "sequenceNumber", "timelineIndex", send."mentionedUserIds", send."createdAt",
            decode(send."encryptedBody", 'base64'), decode(send."encryptedAttachments", 'base64'),
            decode(send.ciphertext, 'base64')
        );
        INSERT INTO channel_events (org_id, channel_id, sequence_number, type, actor_id, message_id)
        VALUES (sender.org_id, send."channelId", "sequenceNumber", 'message.created', sender.user_id, send.id);
        IF send."fileIds" IS NOT NULL THEN
            INSERT INTO file_references (org_id, referrer_id, referrer_type, file_id)
            SELECT sender.org_id, send.id, 'message', unnest(send."fileIds");
            file_ids := file_ids || send."fileIds";
        END IF;
        inserted_ids := inserted_ids || send.id;
        org_ids := org_ids || sender.org_id;
        RETURN NEXT;
    END LOOP;

    -- Locking the files after all channels keeps the lock order the same in every batch.
    IF file_ids IS NOT NULL THEN
        UPDATE files SET expires_at = NULL WHERE id = ANY (file_ids);
    END IF;
    INSERT INTO message_backlog (org_id, message_ids, is_new)
    SELECT org_id, array_agg(id), true FROM unnest(org_ids, inserted_ids) AS inserted (org_id, id)
    GROUP BY org_id;
END $$;
