import type { Database } from "../../database";

export async function listMemberIds(database: Database, channelId: string): Promise<string[]> {
    const rows = await selectMembers(database, channelId).select("userId").execute();
    return rows.map((row) => row.userId);
}

export async function insertMembers(
    database: Database,
    channelId: string,
    userIds: string[],
): Promise<void> {
    await database
        .insertInto("channelMembers")
        // An E2E channel replays events that its snapshot already reflects.
        .orIgnore()
        .values(userIds.map((userId) => ({ channelId, userId })))
        .execute();
    await updateMemberCount(database, channelId);
}

export async function deleteMembers(
    database: Database,
    channelId: string,
    userIds: string[],
): Promise<void> {
    await database
        .deleteFrom("channelMembers")
        .where("channelId", "=", channelId)
        .where("userId", "in", userIds)
        .execute();
    await updateMemberCount(database, channelId);
}

async function updateMemberCount(database: Database, channelId: string): Promise<void> {
    const memberCount = selectMembers(database, channelId).select(({ fn }) =>
        fn.countAll<number>().as("memberCount"),
    );
    await database
        .updateTable("channels")
        .set({ memberCount })
        .where("id", "=", channelId)
        .execute();
}

function selectMembers(database: Database, channelId: string) {
    return database.selectFrom("channelMembers").where("channelId", "=", channelId);
}
