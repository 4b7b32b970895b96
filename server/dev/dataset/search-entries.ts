import type { RawBuilder } from "kysely";

import type { Database } from "../../src/database/database.ts";
import type { Dataset } from "./dataset.ts";

import { sql } from "kysely";

import { createTokenizer } from "../../src/modules/search/tokens.ts";
import { STATUS_TAGS } from "../../src/modules/tasks/search.ts";
import { START_TIME } from "./dataset.ts";
import { TEXT_COUNT } from "./texts.ts";

const TEXT_INDEX = sql`date_part('epoch', time - ${START_TIME})::integer / 60 % ${TEXT_COUNT}`;

/** Indexes every generated record in the order of time, under the scopes that its module uses. */
export async function insertSearchEntries({
    cipher,
    database,
    orgId,
    texts,
}: Dataset): Promise<void> {
    const tokenizeText = createTokenizer(cipher.currentIndexKey);
    const tokenLists = texts.map((text, index) => ({ index, tokens: tokenizeText(text) }));
    const withTexts = sql`WITH texts AS MATERIALIZED (
        SELECT *, (SELECT string_agg(int4send(token), '') FROM unnest(tokens) AS token) AS packed_tokens
        FROM json_to_recordset(${JSON.stringify(tokenLists)}) AS texts (index integer, tokens integer[])
    )`;
    const insertMessageEntries = sql`${withTexts}
        INSERT INTO message_search_entries (org_id, record_id, channel_id, sort_time, packed_tokens)
        SELECT ${orgId}, records.*, packed_tokens
        FROM (SELECT id, channel_id, created_at AS time FROM messages) AS records
        JOIN texts ON index = ${TEXT_INDEX} ORDER BY time`;
    const insertRecordEntries = sql`${withTexts}
        INSERT INTO search_entries (org_id, record_type, record_id, scope_id, sort_time, tokens)
        SELECT ${orgId}, record_type, id, scope_id, time, tokens || tags
        FROM (
            SELECT 'drive_item', id, drive_id, modified_at, NULL::integer[] FROM drive_items
            UNION SELECT 'drive_item', id, user_id, modified_at, NULL
                FROM drive_items JOIN drive_shares ON item_id = id
            UNION SELECT 'drive_item', id, item_id, modified_at, NULL
                FROM drive_items JOIN drive_shares ON item_id = parent_id
            UNION SELECT 'mail', id, owner_id, received_at, NULL FROM mail_messages
            UNION SELECT 'task', id, unnest(ARRAY[scope_id, assignee_id]), updated_at,
                ARRAY[(${JSON.stringify(STATUS_TAGS)}::json ->> status::text)::integer] FROM tasks
        ) AS records (record_type, id, scope_id, time, tags)
        JOIN texts ON index = ${TEXT_INDEX} ORDER BY time`;
    await Promise.all([
        insertMessageEntries.execute(database),
        runWithoutInvertedIndex(database, insertRecordEntries),
    ]);
}

/** Building the index afterwards is faster than maintaining it. */
async function runWithoutInvertedIndex(
    database: Database,
    statement: RawBuilder<unknown>,
): Promise<void> {
    const { rows: indexes } = await sql<{ definition: string; name: string }>`
        SELECT indexdef AS definition, indexname AS name FROM pg_indexes
        WHERE tablename = 'search_entries' AND indexdef LIKE '%USING gin%'
    `.execute(database);
    await sql`DROP INDEX ${sql.join(indexes.map(({ name }) => sql.id(name)))}`.execute(database);
    await statement.execute(database);
    await Promise.all(indexes.map(({ definition }) => sql.raw(definition).execute(database)));
}
