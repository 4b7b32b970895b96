import type { Database } from "../../src/database/database.ts";
import type { Dataset } from "./dataset.ts";

import { randomUUID } from "node:crypto";

import { hash } from "@node-rs/argon2";
import { sql } from "kysely";

import { generateToken } from "../../src/crypto/tokens.ts";
import { encryptChannelName } from "../../src/modules/chat/channels/presenter.ts";
import { insertEncryptedRows, ROW_TIME, selectOwnerId } from "./dataset.ts";

const UNREAD_COUNT = 10;
const PIN_COUNT = 60;

/** Inserts signed-in members. The first is an admin. A device and a session share their member's id. */
export async function insertMembers(
    database: Database,
    orgId: string,
    memberCount: number,
): Promise<Record<"accessToken" | "email" | "id" | "password", string>[]> {
    const password = generateToken();
    const members = Array.from({ length: memberCount }, (_, index) => ({
        accessToken: generateToken(),
        email: `member${index}@bench.example`,
        id: randomUUID(),
        index,
        password,
    }));
    await sql`
        WITH members AS (
            SELECT ${orgId}::uuid AS org_id, * FROM json_to_recordset(${JSON.stringify(members)})
                AS members ("accessToken" bytea, email text, id uuid, index integer)
        ), org AS (
            UPDATE orgs SET directory_version = directory_version + ${memberCount}
            RETURNING directory_version
        ), new_users AS (
            INSERT INTO users (id, org_id, email, display_name, role, status, password_hash, directory_version)
            SELECT id, org_id, email, 'Member ' || index,
                CASE index WHEN 0 THEN 'admin' ELSE 'member' END::user_role,
                'active', ${await hash(password)}, directory_version - index
            FROM members, org
        ), new_devices AS (
            INSERT INTO devices (id, org_id, user_id, name) SELECT id, org_id, id, 'Phone' FROM members
        ), new_sessions AS (
            INSERT INTO sessions (id, org_id, device_id) SELECT id, org_id, id FROM members
        )
        INSERT INTO token_pairs (
            org_id, session_id, access_token_hash, access_token_expires_at,
            refresh_token_hash, refresh_token_expires_at
        )
        SELECT org_id, id, sha256("accessToken"), now() + '1 hour', uuid_send(id), now() FROM members
    `.execute(database);
    return members;
}

/** `channels` holds each channel's member indexes. Returns the channels' ids. */
export async function insertChannels(
    { cipher, database, memberIds, orgId }: Dataset,
    channels: number[][],
): Promise<string[]> {
    const rows = channels.map((memberIndexes, index) => {
        const id = randomUUID();
        const name = encryptChannelName(cipher, id, `channel-${index}`).toString("hex");
        return { id, members: memberIndexes.map((memberIndex) => memberIds[memberIndex]), name };
    });
    await sql`
        WITH rows AS (
            SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
                AS rows (id uuid, members uuid[], name text)
        ), new_channels AS (
            INSERT INTO channels (id, org_id, kind, encrypted_name, creator_id, created_at)
            SELECT id, ${orgId}, 'channel', decode(name, 'hex'), members[1], now() FROM rows
        )
        INSERT INTO channel_members (org_id, channel_id, user_id, last_read_sequence_number)
        SELECT DISTINCT ${orgId}::uuid, id, unnest(members), 0 FROM rows
    `.execute(database);
    return rows.map((row) => row.id);
}

/** Distributes the messages round-robin over the channels. */
export async function insertMessages(
    dataset: Dataset,
    channelIds: string[],
    messageCount: number,
): Promise<void> {
    const { cipher, database, orgId } = dataset;
    await insertEncryptedRows(dataset, messageCount, {
        encryptColumns: (id, text) => [cipher.encryptText(id, text)],
        buildInsert: (rows) => sql`
            WITH new_messages AS (
                INSERT INTO messages (
                    id, org_id, channel_id, sender_id, sequence_number, version, timeline_index,
                    encrypted_body, mentioned_user_ids, is_pinned, created_at
                )
                SELECT id, ${orgId}, (${channelIds}::uuid[])[1 + row_index % ${channelIds.length}],
                    ${selectOwnerId(dataset)}, ordinal, ordinal, ordinal,
                    ciphertexts[1], '{}', ordinal <= ${PIN_COUNT}, ${ROW_TIME}
                FROM ${rows}, LATERAL (SELECT 1 + row_index / ${channelIds.length} AS ordinal) AS ordinals
                RETURNING *
            )
            INSERT INTO channel_events (org_id, channel_id, sequence_number, type, actor_id, message_id)
            SELECT org_id, channel_id, sequence_number, 'message.created', sender_id, id FROM new_messages`,
    });
    await sql`
        WITH updated_channels AS (
            UPDATE channels SET (last_sequence_number, message_count) = (
                SELECT coalesce(max(sequence_number), 0), coalesce(max(sequence_number), 0)
                FROM channel_events WHERE channel_id = channels.id
            )
            RETURNING id, message_count
        )
        UPDATE channel_members SET last_read_sequence_number = message_count - ${UNREAD_COUNT}
        FROM updated_channels WHERE id = channel_id AND message_count > ${UNREAD_COUNT}
    `.execute(database);
}
