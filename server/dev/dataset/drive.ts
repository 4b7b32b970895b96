import type { Dataset } from "./dataset.ts";

import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import { insertEncryptedRows, ROW_TIME, selectOwnerId, START_TIME } from "./dataset.ts";

/**
 * The files have no stored content. A tenth of them are shared, and a fifth are in a folder that
 * the last member shares with the first. Returns the folder's id.
 */
export async function insertDriveItems(dataset: Dataset, rowCount: number): Promise<string> {
    const { cipher, memberIds, orgId } = dataset;
    const folderId = await insertSharedFolder(dataset);
    await insertEncryptedRows(dataset, rowCount, {
        encryptColumns: (id, text) => [cipher.encryptText(id, text)],
        buildInsert: (rows) => sql`
            WITH items AS (
                SELECT *, ${orgId}::uuid AS org_id, ${ROW_TIME} AS time,
                    CASE row_index % 5 WHEN 2 THEN ${folderId}::uuid END AS parent_id,
                    CASE row_index % 5 WHEN 2 THEN ${memberIds.at(-1)} ELSE ${selectOwnerId(dataset)} END AS owner_id
                FROM ${rows}
            ), new_files AS (
                INSERT INTO files (id, org_id, size_bytes, org_key_version, wrapped_key, missing_part_count)
                SELECT id, org_id, row_index, 1, '', 0 FROM items
            ), new_shares AS (
                INSERT INTO drive_shares (org_id, item_id, item_kind, user_id, access, created_at)
                SELECT org_id, id, 'file', lead(owner_id, 1, owner_id) OVER (ORDER BY row_index), 'view', time
                FROM items WHERE row_index % 10 = 1
            ), new_recents AS (
                INSERT INTO drive_recents (org_id, item_id, user_id, used_at)
                SELECT org_id, id, owner_id, time FROM items
            )
            INSERT INTO drive_items (
                id, org_id, kind, drive_id, parent_id, ancestor_ids, owner_id, encrypted_name, name_rank,
                file_id, mime_type, size_bytes, modified_at, trashed_at, trashed_by_id
            )
            SELECT id, org_id, 'file', owner_id, parent_id, array_remove(ARRAY[parent_id], NULL),
                owner_id, ciphertexts[1], row_index, id, 'text/plain', row_index, time,
                CASE WHEN row_index % 13 = 0 THEN time END, CASE WHEN row_index % 13 = 0 THEN owner_id END
            FROM items`,
    });
    return folderId;
}

async function insertSharedFolder(dataset: Dataset): Promise<string> {
    const { cipher, database, memberIds, orgId, texts } = dataset;
    const id = randomUUID();
    await sql`
        WITH new_share AS (
            INSERT INTO drive_shares (org_id, item_id, item_kind, user_id, access, created_at)
            VALUES (${orgId}, ${id}, 'folder', ${memberIds[0]}, 'edit', ${START_TIME})
        )
        INSERT INTO drive_items (
            id, org_id, kind, drive_id, ancestor_ids, owner_id, encrypted_name, name_rank, modified_at
        ) VALUES (
            ${id}, ${orgId}, 'folder', ${memberIds.at(-1)}, '{}', ${memberIds.at(-1)},
            ${cipher.encryptText(id, texts[0] ?? "")}, -1, ${START_TIME}
        )
    `.execute(database);
    return id;
}
