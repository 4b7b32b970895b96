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

const INSERT_MESSAGES = `
    SELECT outcome, "sequenceNumber", "timelineIndex" FROM insert_messages($1) ORDER BY batch_index`;

/** Authorizes and stores `inserts` in one transaction, and returns one result each, in order. */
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
