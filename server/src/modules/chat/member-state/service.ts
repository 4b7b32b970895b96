import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";

import { getUserRoom } from "../../../realtime/rooms.ts";
import { authorizeChannelAccess } from "../channels/policy.ts";
import { advanceReadState, updateMuteState } from "./repository.ts";
import { channelMuteEvent, channelReadEvent } from "./schemas.ts";

/** The read state only advances, so a device's late request cannot undo another device's. */
export async function markChannelRead(
    { database, realtime }: ServerContext,
    caller: Caller,
    channelId: string,
    sequenceNumber: number,
): Promise<void> {
    const { userId } = caller;
    const channel = await authorizeChannelAccess(database, caller, channelId);
    const lastReadSequenceNumber = Math.min(sequenceNumber, channel.lastSequenceNumber);
    await advanceReadState(database, { channelId, userId }, lastReadSequenceNumber);
    realtime.emit(getUserRoom(userId), channelReadEvent, { channelId, lastReadSequenceNumber });
}

export async function muteChannel(
    { database, realtime }: ServerContext,
    caller: Caller,
    channelId: string,
    isMuted: boolean,
): Promise<void> {
    await authorizeChannelAccess(database, caller, channelId);
    await updateMuteState(database, { channelId, userId: caller.userId }, isMuted);
    realtime.emit(getUserRoom(caller.userId), channelMuteEvent, { channelId, isMuted });
}
