import type { ChannelEvent, ChannelState, Message } from "../../api";
import type { Unsubscribe } from "../../platform";
import type { E2eContext } from "../e2e/e2e-context";
import type { ReportProgress } from "../e2e/progress";
import type { KeyedMutex } from "../keyed-mutex";
import type { ChannelRow } from "../storage/tables";

import { getErrorCode } from "../../api";
import { listChannelEventsQueryLimitMax } from "../../schemas";
import { applyEncryptedEvents } from "../e2e/receiving/apply-encrypted-events";
import { insertPlaceholders } from "../e2e/receiving/placeholders";
import { createKeyedMutex } from "../keyed-mutex";
import { findMemberChannel, isEncryptedChannel } from "../storage/channels";
import { upsertMessages } from "../storage/messages";
import { applyChannelEvents } from "./apply-channel-event";
import { continuesFromCursor, rewindChannel } from "./rewind-channel";
import { evictChannel, storeNewChannels } from "./snapshots";

/** Synchronising up to this event fetches a channel only if it is not stored. */
export const FIRST_SEQUENCE_NUMBER = 1;

export interface ChannelSync {
    /** Applies a socket event, ignores a repeated one, and fetches the missing ones on a gap. */
    receiveEvent: (event: ChannelEvent) => Promise<void>;
    /** Fetches the channel's changes, unless the event `sequenceNumber` is already applied. */
    syncChannel: (channelId: string, sequenceNumber?: number) => Promise<void>;
    /** Fetches the channel's changes, unless `row` already ends with the last event of `state`. */
    reconcileChannel: (state: ChannelState, row: ChannelRow | undefined) => Promise<void>;
    /** Stores the result of `fetchMessages`. Events wait meanwhile, so that it misses none. */
    loadMessages: (channelId: string, fetchMessages: () => Promise<Message[]>) => Promise<void>;
    /** Fires after a rewind has replaced or renumbered the stored messages of a channel. */
    onRewind: (listener: (channelId: string) => void) => Unsubscribe;
    /** Runs a task under the lock of a channel. The task must call none of the functions above. */
    runExclusive: KeyedMutex;
}

export function createChannelSync(context: E2eContext): ChannelSync {
    const { api, database, realtime, userId } = context;
    const runExclusive = createKeyedMutex();
    // The server can be restored between two connections, so each one checks a cursor before use.
    const verifiedIds = new Set<string>();
    realtime.onConnect(() => verifiedIds.clear());
    const rewindListeners = new Set<(channelId: string) => void>();

    /** Resolves 0 if the channel is not stored. A stored channel has at least one event. */
    async function getCursor(channelId: string): Promise<number> {
        return (await findMemberChannel(database, channelId))?.lastSequenceNumber ?? 0;
    }

    async function applyEvents(
        channelId: string,
        events: ChannelEvent[],
        reportCursor?: (sequenceNumber: number) => void,
    ): Promise<void> {
        const channel = await findMemberChannel(database, channelId);
        if (channel?.e2e) return applyEncryptedEvents(context, channel, events, reportCursor);
        return database
            .transaction()
            .execute((transaction) =>
                applyChannelEvents(transaction, { channelId, userId }, events),
            );
    }

    async function fetchEvents(
        channelId: string,
        sequenceNumber: number,
        reportProgress: ReportProgress,
    ): Promise<void> {
        const firstCursor = await getCursor(channelId);
        let hasNextPage = true;
        while (hasNextPage) {
            const channel = await findMemberChannel(database, channelId);
            if (!channel) return;
            const { data: page } = await api.listChannelEvents(channelId, {
                after: channel.lastSequenceNumber - 1,
                limit: listChannelEventsQueryLimitMax,
            });
            if (!continuesFromCursor(channel, page.items)) {
                await rewindChannel(context, channel);
                for (const listener of rewindListeners) listener(channelId);
                continue;
            }
            verifiedIds.add(channelId);
            const lastCursor = Math.max(
                page.items.at(-1)?.sequenceNumber ?? 0,
                Number.isFinite(sequenceNumber) ? sequenceNumber : 0,
            );
            await applyEvents(channelId, page.items.slice(1), (cursor) =>
                reportProgress((cursor - firstCursor) / (lastCursor - firstCursor)),
            );
            hasNextPage = page.nextCursor !== null;
        }
    }

    async function fetchSnapshot(channelId: string): Promise<void> {
        const { data: channel } = await api.getChannel(channelId);
        await storeNewChannels(context, [channel]);
        verifiedIds.add(channelId);
        // The first load of all channels can have stored an older snapshot meanwhile.
        await advanceTo(channelId, channel.lastSequenceNumber);
    }

    async function advanceTo(channelId: string, sequenceNumber: number): Promise<void> {
        const cursor = await getCursor(channelId);
        if (cursor >= sequenceNumber && verifiedIds.has(channelId)) return;
        try {
            await (cursor === 0
                ? fetchSnapshot(channelId)
                : context.progress.trackTask({ channelId, kind: "decrypting" }, (reportProgress) =>
                      fetchEvents(channelId, sequenceNumber, reportProgress),
                  ));
        } catch (error) {
            if (getErrorCode(error) !== "not_found") throw error;
            await evictChannel(context, channelId);
        }
    }

    return {
        runExclusive,
        onRewind(listener) {
            rewindListeners.add(listener);
            return () => rewindListeners.delete(listener);
        },
        receiveEvent: (event) =>
            runExclusive(event.channelId, async () => {
                // The ciphertext of an edit is delivered only on request.
                const isEncryptedEdit = event.type === "message.edited" && event.message.ciphertext;
                if (!isEncryptedEdit && verifiedIds.has(event.channelId)) {
                    await applyEvents(event.channelId, [event]);
                }
                await advanceTo(event.channelId, event.sequenceNumber);
            }),
        syncChannel: (channelId, sequenceNumber = Infinity) =>
            runExclusive(channelId, () => advanceTo(channelId, sequenceNumber)),
        reconcileChannel: (state, row) =>
            runExclusive(state.id, async () => {
                const { id, lastEventKey, lastSequenceNumber } = state;
                const isCurrent =
                    row?.isMember &&
                    row.lastSequenceNumber === lastSequenceNumber &&
                    (row.lastEventKey ?? lastEventKey) === lastEventKey;
                if (!isCurrent) {
                    verifiedIds.delete(id);
                    return advanceTo(id, lastSequenceNumber);
                }
                verifiedIds.add(id);
            }),
        loadMessages: (channelId, fetchMessages) =>
            runExclusive(channelId, async () => {
                await advanceTo(channelId, FIRST_SEQUENCE_NUMBER);
                const messages = (await fetchMessages()).filter(
                    (message) => message.channelId === channelId,
                );
                if (!(await isEncryptedChannel(database, channelId)))
                    return upsertMessages(database, messages);
                // The log holds every message that this device can decrypt.
                await advanceTo(channelId, Math.max(0, ...messages.map(({ version }) => version)));
                return insertPlaceholders(database, messages);
            }),
    };
}
