import type { RawBuilder } from "kysely";

import type { Database } from "../../src/database/database.ts";
import type { RecordCipher } from "../../src/modules/keys/index.ts";

import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import pLimit from "p-limit";

import { TEXT_COUNT } from "./texts.ts";

const BATCH_SIZE = 2000;
const MAX_CONCURRENT_BATCH_COUNT = 3;

export const START_TIME = sql`timestamptz '2020-01-01Z'`;
/** Rows are a minute apart, so that a row's time also identifies its text. */
export const ROW_TIME = sql`(${START_TIME} + row_index * interval '1 minute')`;

export interface Dataset {
    cipher: RecordCipher;
    database: Database;
    memberIds: string[];
    orgId: string;
    texts: string[];
}

interface EncryptedTable {
    encryptColumns: (id: string, text: string) => Buffer[];
    /** `rows` has the columns `id`, `row_index` and `ciphertexts`. */
    buildInsert: (rows: RawBuilder<unknown>) => RawBuilder<unknown>;
}

/** The first member owns every eleventh row, and the other rows are spread evenly. */
export function selectOwnerId({ memberIds }: Dataset): RawBuilder<string> {
    return sql`(${memberIds}::uuid[])[
        CASE WHEN row_index % 11 = 0 THEN 1 ELSE 1 + row_index % ${memberIds.length} END
    ]`;
}

/** Only the ids and ciphertexts come from this process. PostgreSQL derives the other columns. */
export async function insertEncryptedRows(
    { database, texts }: Dataset,
    rowCount: number,
    { buildInsert, encryptColumns }: EncryptedTable,
): Promise<void> {
    const batchCount = Math.ceil(rowCount / BATCH_SIZE);
    const offsets = Array.from({ length: batchCount }, (_, index) => index * BATCH_SIZE);
    await pLimit(MAX_CONCURRENT_BATCH_COUNT).map(offsets, async (offset) => {
        const rows = Array.from({ length: Math.min(BATCH_SIZE, rowCount - offset) }, (_, index) => {
            const id = randomUUID();
            const columns = encryptColumns(id, texts[(offset + index) % TEXT_COUNT] ?? "");
            const ciphertexts = columns.map((column) => `\\x${column.toString("hex")}`);
            return { ciphertexts, id, row_index: offset + index };
        });
        await buildInsert(
            sql`json_to_recordset(${JSON.stringify(rows)})
                AS rows (id uuid, row_index integer, ciphertexts bytea[])`,
        ).execute(database);
    });
}
