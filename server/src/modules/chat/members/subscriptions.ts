import type { ServerContext } from "../../../context.ts";
import type { MemberSocket } from "../../../realtime/socket-server.ts";

import { getUserRoom } from "../../../realtime/rooms.ts";
import { getChannelRoom } from "../rooms.ts";
import { listChannelIds, listMemberIds } from "./repository.ts";
import { channelMembershipEvent } from "./schemas.ts";

const MEMBERS_JOINED_TOPIC = "channel-members-joined";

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
    { processSignals, realtime }: ServerContext,
    channelId: string,
    userIds: string[],
): void {
    const userRooms = userIds.map(getUserRoom);
    realtime.joinRoom(userRooms, getChannelRoom(channelId));
    realtime.emit(userRooms, channelMembershipEvent, { channelId });
    processSignals.publish(MEMBERS_JOINED_TOPIC, channelId);
}

export function unsubscribeMember(
    { realtime }: ServerContext,
    channelId: string,
    userId: string,
): void {
    realtime.leaveRoom(getUserRoom(userId), getChannelRoom(channelId));
    realtime.emit(getUserRoom(userId), channelMembershipEvent, { channelId });
}

/** Processes share no order, so one's addition of a member can arrive after another's removal. */
export function verifyRoomsAfterJoins(context: ServerContext): void {
    if (!context.config.MULTI_PROCESS) {
        return;
    }
    context.processSignals.subscribe(MEMBERS_JOINED_TOPIC, (channelId) => {
        removeFormerMembers(context, channelId).catch((error: unknown) => {
            context.logger.error({ channelId, err: error }, "Verifying a channel's room failed");
        });
    });
}

async function removeFormerMembers(
    { database, realtime }: ServerContext,
    channelId: string,
): Promise<void> {
    const room = getChannelRoom(channelId);
    const sockets = [...realtime.getLocalSockets()].filter((socket) => socket.rooms.has(room));
    if (sockets.length === 0) {
        return;
    }
    const memberIds = new Set(await listMemberIds(database, channelId));
    for (const socket of sockets.filter(({ data }) => !memberIds.has(data.caller.userId))) {
        await socket.leave(room);
    }
}
