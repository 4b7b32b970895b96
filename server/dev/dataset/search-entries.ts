import type { Dataset } from "./dataset.ts";

import { sql } from "kysely";

import { createTokenizer, extractWords } from "../../src/modules/search/tokens.ts";
import { START_TIME } from "./dataset.ts";
import { TEXT_COUNT } from "./texts.ts";

/** Indexes every generated record. The secondary indexes are rebuilt afterwards, which is faster. */
export async function insertSearchEntries({
    cipher,
    database,
    orgId,
    texts,
}: Dataset): Promise<void> {
    const tokenizeWords = createTokenizer(cipher.currentIndexKey);
    const tokenLists = texts.map((text, index) => ({
        index,
        tokens: tokenizeWords(extractWords(text)),
    }));
    const { rows: indexes } = await sql<{ definition: string; name: string }>`
        SELECT indexdef AS definition, indexname AS name FROM pg_indexes
        WHERE tablename = 'search_entries' AND indexname <> 'search_entries_pkey'
    `.execute(database);

    await sql`DROP INDEX ${sql.join(indexes.map(({ name }) => sql.id(name)))}`.execute(database);
    await sql`
        INSERT INTO search_entries (org_id, record_type, record_id, scope_id, sort_time, tokens)
        SELECT ${orgId}, records.*, tokens
        FROM (
            SELECT 'message', id, channel_id, created_at AS time FROM messages
            UNION ALL SELECT 'drive_item', id, drive_id, modified_at FROM drive_items
            UNION ALL SELECT 'mail', id, owner_id, received_at FROM mail_messages
            UNION ALL SELECT 'task', id, scope_id, created_at FROM tasks
        ) AS records
        JOIN json_to_recordset(${JSON.stringify(tokenLists)}) AS texts (index integer, tokens integer[])
            ON index = date_part('epoch', time - ${START_TIME})::integer / 60 % ${TEXT_COUNT}
    `.execute(database);
    await Promise.all(indexes.map(({ definition }) => sql.raw(definition).execute(database)));
}
