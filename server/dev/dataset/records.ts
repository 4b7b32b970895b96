import type { Dataset } from "./dataset.ts";

import { sql } from "kysely";

import {
    bodySchema,
    createContent,
    headerSchema,
} from "../../src/modules/mail/content/mail-content.ts";
import { insertEncryptedRows, ROW_TIME, selectOwnerId } from "./dataset.ts";

const MAIL_PARAGRAPH_COUNT = 8;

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
            SELECT id, ${orgId}, ${selectOwnerId(dataset)},
                CASE row_index % 5 WHEN 0 THEN 'archive' ELSE 'inbox' END::mail_folder,
                row_index % 7 > 0, ${ROW_TIME},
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
