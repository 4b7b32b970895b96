import type { Database } from "../../../database/database.ts";
import type { ChannelState } from "./schemas.ts";

interface MemberKey {
    channelId: string;
    userId: string;
}

export async function listChannelStates(
    database: Database,
    userId: string,
): Promise<ChannelState[]> {
    const rows = await database
        .selectFrom("channelMembers")
        .innerJoin("channels", "channels.id", "channelMembers.channelId")
        .leftJoin("channelEvents as lastEvent", (join) =>
            join
                .onRef("lastEvent.channelId", "=", "channels.id")
                .onRef("lastEvent.sequenceNumber", "=", "lastSequenceNumber"),
        )
        .select(["id", "lastSequenceNumber", "lastReadSequenceNumber", "isMuted"])
        .select(["lastEvent.type", "lastEvent.messageId", "lastEvent.createdAt"])
        .where("userId", "=", userId)
        .execute();
    return rows.map(({ createdAt, messageId, type, ...state }) => ({
        ...state,
        lastEventKey: type === "message.created" ? messageId : (createdAt?.toISOString() ?? null),
    }));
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
