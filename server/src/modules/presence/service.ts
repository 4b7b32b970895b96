import type { ServerContext } from "../../context.ts";
import type { MemberSocket } from "../../realtime/socket-server.ts";

import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { deleteLease, listPresentUserIds, upsertLease } from "./repository.ts";
import { presenceUpdateEvent } from "./schemas.ts";

/** Clients renew their lease every minute. */
const PRESENCE_LEASE_MS = 2.5 * MINUTE_MS;
const WATCHER_ROOM_PREFIX = "presence:";

export async function reportPresence(
    { clock, database, realtime }: ServerContext,
    socket: MemberSocket,
    isDevicePresent: boolean,
): Promise<void> {
    const { caller } = socket.data;
    const { orgId, userId } = caller;
    const now = clock.now();
    let isPresent = true;
    if (isDevicePresent && socket.connected) {
        const expiresAt = addMilliseconds(now, PRESENCE_LEASE_MS);
        await upsertLease(database, caller, { expiresAt, socketId: socket.id });
    } else {
        await deleteLease(database, userId, socket.id);
        const presentIds = await listPresentUserIds(database, { now, orgId, userIds: [userId] });
        isPresent = presentIds.length > 0;
    }
    realtime.emit(getWatcherRoom(orgId, userId), presenceUpdateEvent, { isPresent, userId });
}

/**
 * Replaces the members that `socket` watches, and returns those who are present. Updates go only to
 * watchers, so their number is linear in the number of sockets.
 */
export async function watchPresence(
    { clock, database }: ServerContext,
    socket: MemberSocket,
    userIds: string[],
): Promise<string[]> {
    const { orgId } = socket.data.caller;
    const previousRooms = [...socket.rooms].filter((room) => room.startsWith(WATCHER_ROOM_PREFIX));
    for (const room of previousRooms) {
        await socket.leave(room);
    }
    await socket.join(userIds.map((userId) => getWatcherRoom(orgId, userId)));
    return listPresentUserIds(database, { now: clock.now(), orgId, userIds });
}

/** Contains `orgId`, so that watching a member of another org yields nothing. */
function getWatcherRoom(orgId: string, userId: string): string {
    return `${WATCHER_ROOM_PREFIX}${orgId}:${userId}`;
}
