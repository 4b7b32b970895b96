import type { Transaction } from "../../../database/database.ts";

import { sql } from "kysely";

import { removeFileReferences } from "../../files/index.ts";
import { enqueueReindexing } from "../backlog/repository.ts";
import { eraseReactions } from "../reactions/repository.ts";

/** Keeps the rows and their numbers. The caller appends a `message.deleted` event for each. */
export async function eraseContent(
    transaction: Transaction,
    orgId: string,
    messageIds: string[],
): Promise<void> {
    await transaction
        .updateTable("messages")
        .set({
            deleted: true,
            encryptedAttachments: null,
            encryptedBody: null,
            isPinned: false,
            mentionedUserIds: [],
        })
        .where("id", "=", sql<string>`any(${messageIds})`)
        .execute();
    await eraseReactions(transaction, messageIds);
    await removeFileReferences(transaction, "message", messageIds);
    await enqueueReindexing(transaction, orgId, messageIds);
}
