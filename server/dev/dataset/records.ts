import type { Dataset } from "./dataset.ts";

import { sql } from "kysely";

import {
    bodySchema,
    createContent,
    headerSchema,
} from "../../src/modules/mail/content/mail-content.ts";
import { insertEncryptedRows, ROW_TIME, selectOwnerId } from "./dataset.ts";

const MAIL_PARAGRAPH_COUNT = 8;

/** The files have no stored content. A tenth of them are shared. */
export function insertDriveItems(dataset: Dataset, rowCount: number): Promise<void> {
    const { cipher, orgId } = dataset;
    return insertEncryptedRows(dataset, rowCount, {
        encryptColumns: (id, text) => [cipher.encryptText(id, text)],
        buildInsert: (rows) => sql`
            WITH items AS (
                SELECT *, ${orgId}::uuid AS org_id, ${selectOwnerId(dataset)} AS owner_id, ${ROW_TIME} AS time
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
                id, org_id, kind, drive_id, ancestor_ids, owner_id, encrypted_name, name_rank,
                file_id, mime_type, size_bytes, modified_at, trashed_at, trashed_by_id
            )
            SELECT id, org_id, 'file', owner_id, '{}', owner_id, ciphertexts[1], row_index,
                id, 'text/plain', row_index, time,
                CASE WHEN row_index % 13 = 0 THEN time END, CASE WHEN row_index % 13 = 0 THEN owner_id END
            FROM items`,
    });
}

export function insertMail(dataset: Dataset, rowCount: number): Promise<void> {
    const { cipher, orgId } = dataset;
    const from = { email: "sender@outside.example", name: "Sender" };
    const content = createContent({ bodyText: "", from, origin: "external", subject: "" });
    const header = headerSchema.parse(content);
    const bodyJson = JSON.stringify(bodySchema.parse(content));
    return insertEncryptedRows(dataset, rowCount, {
        encryptColumns: (id, text) => [
            cipher.encryptText(
                `${id}:header`,
                JSON.stringify({ ...header, snippet: text, subject: text }),
            ),
            cipher.encryptText(`${id}:text`, `${text}\n`.repeat(MAIL_PARAGRAPH_COUNT)),
            cipher.encryptText(`${id}:body`, bodyJson),
        ],
        buildInsert: (rows) => sql`
            INSERT INTO mail_messages (
                id, org_id, owner_id, folder, is_read, received_at,
                encrypted_header, encrypted_text, encrypted_body
            )
            SELECT id, ${orgId}, ${selectOwnerId(dataset)}, 'inbox', row_index % 7 > 0, ${ROW_TIME},
                ciphertexts[1], ciphertexts[2], ciphertexts[3]
            FROM ${rows}`,
    });
}

export function insertTasks(dataset: Dataset, rowCount: number): Promise<void> {
    const { cipher, orgId } = dataset;
    return insertEncryptedRows(dataset, rowCount, {
        encryptColumns: (id, text) => [
            cipher.encryptText(`${id}:title`, text),
            cipher.encryptText(`${id}:description`, ""),
        ],
        buildInsert: (rows) => sql`
            INSERT INTO tasks (
                id, org_id, creator_id, assignee_id, encrypted_title, encrypted_description,
                status, sort_value, created_at, updated_at
            )
            SELECT id, ${orgId}, ${selectOwnerId(dataset)}, ${selectOwnerId(dataset)},
                ciphertexts[1], ciphertexts[2], (enum_range(NULL::task_status))[1 + row_index % 3],
                -row_index, ${ROW_TIME}, ${ROW_TIME}
            FROM ${rows}`,
    });
}
