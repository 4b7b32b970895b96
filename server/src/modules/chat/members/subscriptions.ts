import type { ServerContext } from "../../../context.ts";
import type { MemberSocket } from "../../../realtime/socket-server.ts";

import { getUserRoom } from "../../../realtime/rooms.ts";
import { getChannelRoom } from "../rooms.ts";
import { listChannelIds } from "./repository.ts";
import { channelMembershipEvent } from "./schemas.ts";

export async function joinChannelRooms(
    { database }: ServerContext,
    socket: MemberSocket,
): Promise<void> {
    const { userId } = socket.data.caller;
    const joinedIds = await listChannelIds(database, userId);
    await socket.join(joinedIds.map(getChannelRoom));

    // A removal between the query and the join has not reached this socket.
    const currentIds = new Set(await listChannelIds(database, userId));
    for (const channelId of joinedIds.filter((id) => !currentIds.has(id))) {
        await socket.leave(getChannelRoom(channelId));
    }
}

export function subscribeMembers(
    { realtime }: ServerContext,
    channelId: string,
    userIds: string[],
): void {
    const userRooms = userIds.map(getUserRoom);
    realtime.joinRoom(userRooms, getChannelRoom(channelId));
    realtime.emit(userRooms, channelMembershipEvent, { channelId });
}

export function unsubscribeMember(
    { realtime }: ServerContext,
    channelId: string,
    userId: string,
): void {
    realtime.leaveRoom(getUserRoom(userId), getChannelRoom(channelId));
    realtime.emit(getUserRoom(userId), channelMembershipEvent, { channelId });
}
