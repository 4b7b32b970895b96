import type { Database } from "../../../database/database.ts";
import type { ChannelState } from "./schemas.ts";

interface MemberKey {
    channelId: string;
    userId: string;
}

export function listChannelStates(database: Database, userId: string): Promise<ChannelState[]> {
    return database
        .selectFrom("channelMembers")
        .innerJoin("channels", "channels.id", "channelMembers.channelId")
        .select(["id", "lastSequenceNumber", "lastReadSequenceNumber", "isMuted"])
        .where("userId", "=", userId)
        .execute();
}

export async function advanceReadState(
    database: Database,
    member: MemberKey,
    lastReadSequenceNumber: number,
): Promise<void> {
    await database
        .updateTable("channelMembers")
        .set({ lastReadSequenceNumber })
        .where((builder) => builder.and(member))
        .where("lastReadSequenceNumber", "<", lastReadSequenceNumber)
        .execute();
}

export async function updateMuteState(
    database: Database,
    member: MemberKey,
    isMuted: boolean,
): Promise<void> {
    await database
        .updateTable("channelMembers")
        .set({ isMuted })
        .where((builder) => builder.and(member))
        .execute();
}
