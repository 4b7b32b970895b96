import type { Database, Transaction } from "../../../database/database.ts";

interface NewMembers {
    channelId: string;
    lastReadSequenceNumber: number;
    orgId: string;
    userIds: string[];
}

export async function listMemberIds(database: Database, channelId: string): Promise<string[]> {
    const rows = await database
        .selectFrom("channelMembers")
        .select("userId")
        .where("channelId", "=", channelId)
        .execute();
    return rows.map((row) => row.userId);
}

export async function listChannelIds(database: Database, userId: string): Promise<string[]> {
    const rows = await database
        .selectFrom("channelMembers")
        .select("channelId")
        .where("userId", "=", userId)
        .execute();
    return rows.map((row) => row.channelId);
}

export async function insertMembers(
    transaction: Transaction,
    { userIds, ...values }: NewMembers,
): Promise<void> {
    await transaction
        .insertInto("channelMembers")
        .values(userIds.map((userId) => ({ ...values, userId })))
        .execute();
}

/** Returns false if `userId` was not a member. */
export async function deleteMember(
    transaction: Transaction,
    channelId: string,
    userId: string,
): Promise<boolean> {
    const { numDeletedRows } = await transaction
        .deleteFrom("channelMembers")
        .where("channelId", "=", channelId)
        .where("userId", "=", userId)
        .executeTakeFirstOrThrow();
    return numDeletedRows === 1n;
}
