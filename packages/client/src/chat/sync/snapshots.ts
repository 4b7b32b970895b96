import type { Channel } from "../../api";
import type { Database } from "../../database";
import type { SessionContext } from "../../session";

import { convertDraftToFailedMessage } from "../drafts/failed-drafts";
import { hasText, listChannelOperations } from "../messages/outbox-queue";
import {
    deleteChannel,
    deleteChannelContent,
    findMemberChannel,
    isEncryptedChannel,
    replaceChannel,
    updateChannel,
} from "../storage/channels";
import { listDraftTimelines } from "../storage/drafts";
import { insertMembers } from "../storage/members";
import { upsertMessages } from "../storage/messages";
import { replaceUnreadMessages } from "../storage/read-state";

/** Skips channels that are stored: moving their cursor would skip events for stored messages. */
export function storeNewChannels(
    { database, userId }: SessionContext,
    channels: Channel[],
): Promise<void> {
    return database.transaction().execute(async (transaction) => {
        for (const channel of channels) {
            if (await findMemberChannel(transaction, channel.id)) continue;
            await storeSnapshot(transaction, userId, channel);
        }
    });
}

export async function storeSnapshot(
    transaction: Database,
    userId: string,
    channel: Channel,
): Promise<void> {
    // The server must not be able to turn encryption off by evicting a channel first.
    const e2e = channel.e2e || (await isEncryptedChannel(transaction, channel.id));
    await replaceChannel(transaction, userId, { ...channel, e2e });
    await insertMembers(transaction, channel.id, channel.memberIds);
    if (e2e) return;
    await replaceUnreadMessages(transaction, channel.id, channel.unreadMessages);
    if (channel.lastMessage?.channelId === channel.id) {
        await upsertMessages(transaction, [channel.lastMessage]);
    }
}

/** Erases a channel. Its row stays while it has unsent text, so that the member can copy that. */
export function evictChannel({ database }: SessionContext, channelId: string): Promise<void> {
    return database.transaction().execute(async (transaction) => {
        if (await findMemberChannel(transaction, channelId)) {
            for (const timeline of await listDraftTimelines(transaction, channelId)) {
                await convertDraftToFailedMessage(transaction, timeline);
            }
        }
        await deleteChannelContent(transaction, channelId);
        const operations = await listChannelOperations(transaction, channelId);
        if (operations.some(hasText)) await updateChannel(transaction, channelId, { isMember: 0 });
        else await deleteChannel(transaction, channelId);
    });
}

/**
 * Discards the operations without text on the messages of evicted channels, which no screen can
 * show. Call it only when all of the member's channels are stored.
 */
export async function discardOrphanedOperations({
    database,
    outbox,
}: SessionContext): Promise<void> {
    const operations = await listChannelOperations(database);
    const operationIds = new Set(operations.map((operation) => operation.id));
    for (const { dependsOnId, id, payload } of operations.filter((entry) => !hasText(entry))) {
        if (dependsOnId === null || operationIds.has(dependsOnId)) continue;
        if (!(await findMemberChannel(database, payload.channelId))) await outbox.discard(id);
    }
}
