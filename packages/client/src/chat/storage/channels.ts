import type { Channel } from "../../api";
import type { Database } from "../../database";
import type { ChannelRow } from "./tables";

const CHANNEL_CONTENT_TABLES = [
    "channelMembers",
    "messages",
    "unreadMessages",
    "messageDrafts",
    "mlsAppliedCommits",
    "mlsGroups",
    "mlsNotices",
    "mlsOutgoingMessages",
] as const;

export function findMemberChannel(
    database: Database,
    channelId: string,
): Promise<ChannelRow | undefined> {
    return database
        .selectFrom("channels")
        .selectAll()
        .where("id", "=", channelId)
        .where("isMember", "=", 1)
        .executeTakeFirst();
}

/** Also covers a channel that the member has lost access to. */
export async function isEncryptedChannel(database: Database, channelId: string): Promise<boolean> {
    const row = await database
        .selectFrom("encryptedChannels")
        .select("id")
        .where("id", "=", channelId)
        .executeTakeFirst();
    return row !== undefined;
}

export async function hasEncryptedChannel(database: Database): Promise<boolean> {
    const row = await database
        .selectFrom("channels")
        .select("id")
        .where("e2e", "=", 1)
        .limit(1)
        .executeTakeFirst();
    return row !== undefined;
}

/** Without `e2e`, an encrypted DM takes precedence over a plain one. */
export async function findDirectMessageId(
    database: Database,
    peerId: string,
    e2e?: boolean,
): Promise<string | undefined> {
    const row = await database
        .selectFrom("channels")
        .select("id")
        .where("peerId", "=", peerId)
        .$if(e2e !== undefined, (query) => query.where("e2e", "=", Number(e2e)))
        .orderBy("e2e", "desc")
        .executeTakeFirst();
    return row?.id;
}

export function listChannelRows(database: Database): Promise<ChannelRow[]> {
    return database.selectFrom("channels").selectAll().execute();
}

export async function replaceChannel(
    database: Database,
    userId: string,
    channel: Channel,
): Promise<void> {
    const peerId = channel.memberIds.find((id) => id !== userId) ?? userId;
    if (channel.e2e) {
        await database.replaceInto("encryptedChannels").values({ id: channel.id }).execute();
    }
    await database
        .replaceInto("channels")
        .values({
            id: channel.id,
            kind: channel.kind,
            name: channel.name,
            e2e: Number(channel.e2e),
            creatorId: channel.creatorId,
            peerId: channel.kind === "dm" ? peerId : null,
            memberCount: channel.memberIds.length,
            isMember: 1,
            isMuted: Number(channel.isMuted),
            // An E2E channel is replayed from the commit that added this device.
            lastSequenceNumber: channel.joinedSequenceNumber
                ? channel.joinedSequenceNumber - 1
                : channel.lastSequenceNumber,
            lastReadSequenceNumber: channel.lastReadSequenceNumber,
            createdAt: channel.createdAt,
        })
        .execute();
}

export async function updateChannel(
    database: Database,
    channelId: string,
    values: Partial<ChannelRow>,
): Promise<void> {
    await database.updateTable("channels").set(values).where("id", "=", channelId).execute();
}

export async function deleteChannelContent(database: Database, channelId: string): Promise<void> {
    for (const tableName of CHANNEL_CONTENT_TABLES) {
        await database.deleteFrom(tableName).where("channelId", "=", channelId).execute();
    }
}

export async function deleteChannel(database: Database, channelId: string): Promise<void> {
    await database.deleteFrom("channels").where("id", "=", channelId).execute();
}
