import type { ChannelEvent } from "../../../api";
import type { E2eContext } from "../e2e-context";
import type { Group } from "../group";
import type { EventEffect } from "./event-effect";

import { applyChannelEvents, selectNextEvents } from "../../sync/apply-channel-event";
import { loadGroup, saveGroup } from "../group";
import { readCommit } from "./read-commit";
import { readEdit, readNewMessage } from "./read-message";
import { resolveDeletion, resolvePin, resolveReaction } from "./resolve-changes";

const EVENTS_PER_TRANSACTION = 20;

/**
 * `applyChannelEvents` for an E2E channel, whose lock the caller holds. The group's state, the
 * plaintext and the cursor are stored together, so an interruption repeats whole events.
 */
export async function applyEncryptedEvents(
    context: E2eContext,
    channel: { id: string; lastSequenceNumber: number },
    events: ChannelEvent[],
    reportCursor?: (sequenceNumber: number) => void,
): Promise<void> {
    let cursor = channel.lastSequenceNumber;
    const remainingEvents = selectNextEvents(events, cursor);
    if (remainingEvents.length === 0) return;
    let group = await loadGroup(context, channel.id);

    while (remainingEvents.length > 0) {
        if (events.length > EVENTS_PER_TRANSACTION) reportCursor?.(cursor);
        const wasBroken = group.isBroken;
        const effects = new Map<ChannelEvent, EventEffect>();
        for (const event of remainingEvents.splice(0, EVENTS_PER_TRANSACTION)) {
            const effect = await readEvent(context, group, event);
            effects.set(event, effect);
            group = effect.group;
            cursor = event.sequenceNumber;
        }
        await context.database.transaction().execute(async (transaction) => {
            await saveGroup(transaction, group);
            await applyChannelEvents(
                transaction,
                { channelId: channel.id, userId: context.userId },
                [...effects.keys()],
                async (event) => effects.get(event)?.store(transaction),
            );
        });
        if (group.isBroken && !wasBroken) context.onGroupBroken(channel.id);
    }
}

async function readEvent(
    context: E2eContext,
    group: Group,
    event: ChannelEvent,
): Promise<EventEffect> {
    switch (event.type) {
        case "mls.committed":
            return readCommit(context, group, event);
        case "message.created":
            return readNewMessage(context, group, event);
        case "message.edited":
            return readEdit(context, group, event);
        case "message.deleted":
            return { group, store: (transaction) => resolveDeletion(transaction, event) };
        case "message.pinned":
        case "message.unpinned":
            return { group, store: (transaction) => resolvePin(transaction, event) };
        case "reaction.added":
        case "reaction.removed":
            return { group, store: (transaction) => resolveReaction(context, transaction, event) };
        case "members.added":
        case "members.removed":
        case "devices.revoked":
            return {
                group: { ...group, changeSequenceNumber: event.sequenceNumber },
                store: () => event,
            };
        case "channel.renamed":
            return { group, store: () => event };
    }
}
