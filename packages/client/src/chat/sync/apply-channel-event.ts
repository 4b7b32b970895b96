import type { ChannelEvent } from "../../api";
import type { Database } from "../../database";

import { findMemberChannel, updateChannel } from "../storage/channels";
import { storeEvents } from "./store-events";

/**
 * Applies those of `events` that continue the channel's cursor, and advances the cursor.
 * `resolveEvent` gives an event in plain form, or nothing if it has no effect. It can read the
 * effects of the previous events.
 */
export async function applyChannelEvents(
    transaction: Database,
    { channelId, userId }: { channelId: string; userId: string },
    events: ChannelEvent[],
    resolveEvent?: (event: ChannelEvent) => Promise<ChannelEvent | null | undefined>,
): Promise<void> {
    const channel = await findMemberChannel(transaction, channelId);
    const nextEvents = channel ? selectNextEvents(events, channel.lastSequenceNumber) : [];
    const lastEvent = nextEvents.at(-1);
    if (!channel || !lastEvent) return;

    const reader = { channelId, userId, lastReadSequenceNumber: channel.lastReadSequenceNumber };
    const channelEvents = nextEvents.filter((event) => belongsToChannel(event, channelId));
    if (resolveEvent) {
        for (const event of channelEvents) {
            const plainEvent = await resolveEvent(event);
            if (plainEvent) await storeEvents(transaction, reader, [plainEvent]);
        }
    } else {
        await storeEvents(transaction, reader, channelEvents);
    }
    await updateChannel(transaction, channelId, {
        lastEventKey: getEventKey(lastEvent),
        lastSequenceNumber: lastEvent.sequenceNumber,
    });
}

/** Returns the events that follow `cursor` without a gap. */
export function selectNextEvents(events: ChannelEvent[], cursor: number): ChannelEvent[] {
    const nextEvents: ChannelEvent[] = [];
    for (const event of events) {
        if (event.sequenceNumber === cursor + nextEvents.length + 1) nextEvents.push(event);
    }
    return nextEvents;
}

/** Tells apart two events with one sequence number, which a restore of the server gives out again. */
export function getEventKey(event: ChannelEvent): string | null {
    return event.type === "message.created" ? event.message.id : (event.createdAt ?? null);
}

/** Keeps the server from writing to an E2E channel through the log of a plain one. */
function belongsToChannel(event: ChannelEvent, channelId: string): boolean {
    return (
        event.channelId === channelId &&
        (!("message" in event) || event.message.channelId === channelId)
    );
}
