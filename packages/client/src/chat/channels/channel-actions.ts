import type { Channel, CreateChannelBody } from "../../api";
import type { SessionContext } from "../../session";
import type { E2eService } from "../e2e/e2e-service";
import type { ChannelSync } from "../sync/channel-sync";

import { ApiError } from "../../api";
import { runInBackground } from "../../platform";
import { findDirectMessageId, updateChannel } from "../storage/channels";
import { advanceReadState, listUnreadSequenceNumbers } from "../storage/read-state";
import { storeNewChannels } from "../sync/snapshots";

/** Each action resolves when the local database shows its result. Only `markRead` works offline. */
export interface ChannelActions {
    /** Resolves the channel's id. */
    createChannel: (channel: CreateChannelBody) => Promise<string>;
    /** Resolves the channel's id. */
    openDirectMessage: (userId: string, e2e?: boolean) => Promise<string>;
    renameChannel: (channelId: string, name: string) => Promise<void>;
    addMembers: (channelId: string, userIds: string[]) => Promise<void>;
    removeMember: (channelId: string, userId: string) => Promise<void>;
    muteChannel: (channelId: string, isMuted: boolean) => Promise<void>;
    markRead: (channelId: string) => Promise<void>;
}

export function createChannelActions(
    context: SessionContext,
    sync: ChannelSync,
    { scheduleGroupUpdate }: E2eService,
): ChannelActions {
    const { api, database, platform } = context;

    async function storeChannel(
        { data: channel }: { data: Channel },
        e2e?: boolean,
    ): Promise<string> {
        if (e2e && !channel.e2e) {
            throw new ApiError("encryption_mismatch", `channelId ${channel.id} is not encrypted`);
        }
        await storeNewChannels(context, [channel]);
        scheduleGroupUpdate(channel.id);
        return channel.id;
    }

    return {
        createChannel: async (channel) =>
            storeChannel(await api.createChannel(channel), channel.e2e),
        async openDirectMessage(userId, e2e) {
            const storedId = await findDirectMessageId(database, userId, e2e);
            return storedId ?? storeChannel(await api.openDirectMessage({ userId, e2e }), e2e);
        },
        async renameChannel(channelId, name) {
            await api.renameChannel(channelId, { name });
            await sync.syncChannel(channelId);
        },
        async addMembers(channelId, userIds) {
            await api.addChannelMembers(channelId, { userIds });
            await sync.syncChannel(channelId);
            scheduleGroupUpdate(channelId);
        },
        async removeMember(channelId, userId) {
            await api.removeChannelMember(channelId, userId);
            await sync.syncChannel(channelId);
            if (userId !== context.userId) scheduleGroupUpdate(channelId);
        },
        async muteChannel(channelId, isMuted) {
            await api.muteChannel(channelId, { isMuted });
            await updateChannel(database, channelId, { isMuted: Number(isMuted) });
        },
        async markRead(channelId) {
            const [lastReadSequenceNumber] = await listUnreadSequenceNumbers(
                database,
                channelId,
                1,
            );
            if (lastReadSequenceNumber === undefined) return;
            await advanceReadState(database, channelId, lastReadSequenceNumber);
            const request = api.markChannelRead(channelId, { lastReadSequenceNumber });
            runInBackground(platform, "Sending the read state", request);
        },
    };
}
