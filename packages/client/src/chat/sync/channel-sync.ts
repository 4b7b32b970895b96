import type { ChannelEvent, Message } from "../../api";
import type { SessionContext } from "../../session";

import { Mutex } from "async-mutex";

import { getErrorCode } from "../../api";
import { listChannelEventsQueryLimitMax } from "../../schemas";
import { findMemberChannel } from "../storage/channels";
import { upsertMessages } from "../storage/messages";
import { applyChannelEvents } from "./apply-channel-event";
import { evictChannel, storeNewChannels } from "./snapshots";

/** Synchronising up to this event fetches a channel only if it is not stored. */
export const FIRST_SEQUENCE_NUMBER = 1;

export interface ChannelSync {
    /** Applies a socket event, ignores a repeated one, and fetches the missing ones on a gap. */
    receiveEvent: (event: ChannelEvent) => Promise<void>;
    /** Fetches the channel's changes, unless the event `sequenceNumber` is already applied. */
    syncChannel: (channelId: string, sequenceNumber?: number) => Promise<void>;
    /** Stores the result of `fetchMessages`. Events wait meanwhile, so that it misses none. */
    loadMessages: (channelId: string, fetchMessages: () => Promise<Message[]>) => Promise<void>;
}

export function createChannelSync(context: SessionContext): ChannelSync {
    const { api, database, userId } = context;
    const mutexesByChannelId = new Map<string, Mutex>();

    function runExclusive(channelId: string, task: () => Promise<void>): Promise<void> {
        const mutex = mutexesByChannelId.get(channelId) ?? new Mutex();
        mutexesByChannelId.set(channelId, mutex);
        return mutex.runExclusive(task);
    }

    /** Resolves 0 if the channel is not stored. A stored channel has at least one event. */
    async function getCursor(channelId: string): Promise<number> {
        return (await findMemberChannel(database, channelId))?.lastSequenceNumber ?? 0;
    }

    function applyEvents(channelId: string, events: ChannelEvent[]): Promise<void> {
        return database
            .transaction()
            .execute((transaction) =>
                applyChannelEvents(transaction, { channelId, userId }, events),
            );
    }

    async function fetchEvents(channelId: string): Promise<void> {
        let hasNextPage = true;
        while (hasNextPage) {
            const { data: page } = await api.listChannelEvents(channelId, {
                after: await getCursor(channelId),
                limit: listChannelEventsQueryLimitMax,
            });
            await applyEvents(channelId, page.items);
            hasNextPage = page.nextCursor !== null;
        }
    }

    async function fetchSnapshot(channelId: string): Promise<void> {
        const { data: channel } = await api.getChannel(channelId);
        await storeNewChannels(context, [channel]);
        // The first load of all channels can have stored an older snapshot meanwhile.
        await advanceTo(channelId, channel.lastSequenceNumber);
    }

    async function advanceTo(channelId: string, sequenceNumber: number): Promise<void> {
        const cursor = await getCursor(channelId);
        if (cursor >= sequenceNumber) return;
        try {
            await (cursor === 0 ? fetchSnapshot(channelId) : fetchEvents(channelId));
        } catch (error) {
            if (getErrorCode(error) !== "not_found") throw error;
            await evictChannel(context, channelId);
        }
    }

    return {
        receiveEvent: (event) =>
            runExclusive(event.channelId, async () => {
                await applyEvents(event.channelId, [event]);
                await advanceTo(event.channelId, event.sequenceNumber);
            }),
        syncChannel: (channelId, sequenceNumber = Infinity) =>
            runExclusive(channelId, () => advanceTo(channelId, sequenceNumber)),
        loadMessages: (channelId, fetchMessages) =>
            runExclusive(channelId, async () => {
                await advanceTo(channelId, FIRST_SEQUENCE_NUMBER);
                await upsertMessages(database, await fetchMessages());
            }),
    };
}
