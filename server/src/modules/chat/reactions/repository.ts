import type { Database, Transaction } from "../../../database/database.ts";
import type { Reactions } from "../../../database/schema.generated.ts";

import { sql } from "kysely";

/** Lists reactions in the order in which they were added. */
export function listReactionRows(
    database: Database,
    { messageIds, userId }: { messageIds: string[]; userId?: string },
): Promise<Reactions[]> {
    const query = database
        .selectFrom("reactions")
        .selectAll()
        .where("messageId", "=", sql<string>`any(${messageIds})`)
        .orderBy("sequenceNumber");
    return (userId === undefined ? query : query.where("userId", "=", userId)).execute();
}

export async function insertReaction(transaction: Transaction, reaction: Reactions): Promise<void> {
    await transaction.insertInto("reactions").values(reaction).execute();
}

export async function deleteReaction(transaction: Transaction, reaction: Reactions): Promise<void> {
    await transaction
        .deleteFrom("reactions")
        .where("messageId", "=", reaction.messageId)
        .where("sequenceNumber", "=", reaction.sequenceNumber)
        .execute();
}

/** Deletes the reactions to messages, or only those by `userId`, and blanks their emoji in the log. */
export async function eraseReactions(
    transaction: Transaction,
    messageIds: string[],
    userId?: string,
): Promise<void> {
    const isListed = sql<boolean>`message_id = ANY (${messageIds})`;
    await transaction
        .deleteFrom("reactions")
        .where(isListed)
        .where((where) => where.and({ userId }))
        .execute();
    await transaction
        .updateTable("channelEvents")
        .set({ encryptedEmoji: null })
        .where(isListed)
        .where((where) => where.and({ actorId: userId }))
        .where("encryptedEmoji", "is not", null)
        .execute();
}
