import type { Channel } from "../../api";
import type { Database } from "../../database";

/** Counting stops here, so that a channel that is never read costs no more than any other. */
export const MAX_UNREAD_COUNT = 100;

export async function replaceUnreadMessages(
    database: Database,
    channelId: string,
    unreadMessages: Channel["unreadMessages"],
): Promise<void> {
    if (unreadMessages.length === 0) return;
    const rows = unreadMessages.map(({ isMention, sequenceNumber }) => ({
        channelId,
        sequenceNumber,
        isMention: Number(isMention),
    }));
    await database.replaceInto("unreadMessages").values(rows).execute();
}

export async function deleteUnreadMessages(
    database: Database,
    channelId: string,
    sequenceNumbers: number[],
): Promise<void> {
    if (sequenceNumbers.length === 0) return;
    await createUnreadDeletion(database, channelId)
        .where("sequenceNumber", "in", sequenceNumbers)
        .execute();
}

/** Lists at most `limit` sequence numbers, newest first. */
export async function listUnreadSequenceNumbers(
    database: Database,
    channelId: string,
    limit: number,
): Promise<number[]> {
    const rows = await database
        .selectFrom("unreadMessages")
        .select("sequenceNumber")
        .where("channelId", "=", channelId)
        .orderBy("sequenceNumber", "desc")
        .limit(limit)
        .execute();
    return rows.map((row) => row.sequenceNumber);
}

/** Ignores a position below the stored one. It opens its own transaction. */
export function advanceReadState(
    database: Database,
    channelId: string,
    lastReadSequenceNumber: number,
): Promise<void> {
    return database.transaction().execute(async (transaction) => {
        await transaction
            .updateTable("channels")
            .set({ lastReadSequenceNumber })
            .where("id", "=", channelId)
            .where("lastReadSequenceNumber", "<", lastReadSequenceNumber)
            .execute();
        await createUnreadDeletion(transaction, channelId)
            .where("sequenceNumber", "<=", lastReadSequenceNumber)
            .execute();
    });
}

function createUnreadDeletion(database: Database, channelId: string) {
    return database.deleteFrom("unreadMessages").where("channelId", "=", channelId);
}
