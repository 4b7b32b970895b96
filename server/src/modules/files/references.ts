import type { Transaction } from "../../database/database.ts";
import type { ReferrerType } from "../../hooks/file-access.ts";

import { sql } from "kysely";

const EXPIRED = new Date(0);

interface Referrer {
    id: string;
    orgId: string;
    type: ReferrerType;
}

/** Replaces the set of files that one record references. */
export async function setFileReferences(
    transaction: Transaction,
    { id, orgId, type }: Referrer,
    fileIds: string[],
): Promise<void> {
    await removeFileReferences(transaction, type, [id]);
    if (fileIds.length === 0) {
        return;
    }
    await transaction
        .with("keptFiles", (query) =>
            query.updateTable("files").set({ expiresAt: null }).where("id", "in", fileIds),
        )
        .insertInto("fileReferences")
        .values(
            [...new Set(fileIds)].map((fileId) => ({
                fileId,
                orgId,
                referrerId: id,
                referrerType: type,
            })),
        )
        .execute();
}

/** The next clean-up deletes each of the records' files that has no other reference. */
export async function removeFileReferences(
    transaction: Transaction,
    type: ReferrerType,
    referrerIds: string[],
): Promise<void> {
    await sql`
        WITH removed AS (
            DELETE FROM file_references
            WHERE referrer_type = ${type} AND referrer_id = ANY (${referrerIds})
            RETURNING file_id
        )
        UPDATE files SET expires_at = ${EXPIRED} WHERE id IN (SELECT file_id FROM removed)
    `.execute(transaction);
}
