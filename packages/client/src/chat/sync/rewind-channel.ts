import type { Channel, ChannelEvent, Message } from "../../api";
import type { Database } from "../../database";
import type { SessionContext } from "../../session";
import type { ChannelRow } from "../storage/tables";

import { getErrorCode } from "../../api";
import { convertDraftToFailedMessage } from "../drafts/failed-drafts";
import { listAppliedCommits } from "../e2e/applied-commits";
import { rewindNotices } from "../e2e/notices";
import { updateChannel } from "../storage/channels";
import { listDraftTimelines } from "../storage/drafts";
import { parseMessage, upsertMessages } from "../storage/messages";
import { getTimelineId } from "../timeline";
import { getEventKey } from "./apply-channel-event";
import { storeSnapshot } from "./snapshots";

/** Whether `events` starts with the last event that this device applied. */
export function continuesFromCursor(row: ChannelRow, [event]: ChannelEvent[]): boolean {
    return (
        event?.sequenceNumber === row.lastSequenceNumber &&
        (row.lastEventKey === null || row.lastEventKey === getEventKey(event))
    );
}

/**
 * Moves the cursor back after a restore of the server lost events that this device had applied.
 * Drafts and the outbox stay. The caller holds the channel's lock.
 */
export async function rewindChannel(context: SessionContext, row: ChannelRow): Promise<void> {
    const { data: channel } = await context.api.getChannel(row.id);
    await (row.e2e
        ? rewindEncryptedChannel(context, channel)
        : reloadPlainChannel(context, channel));
}

async function reloadPlainChannel(context: SessionContext, channel: Channel): Promise<void> {
    const { api, database, userId } = context;
    for (const timeline of await listDraftTimelines(database, channel.id)) {
        if (!timeline.parentId || (await fetchMessage(context, timeline.parentId))) continue;
        await database
            .transaction()
            .execute((transaction) => convertDraftToFailedMessage(transaction, timeline));
    }
    const { data: page } = await api.listMessages(channel.id);
    await database.transaction().execute(async (transaction) => {
        for (const tableName of ["channelMembers", "messages", "unreadMessages"] as const) {
            await transaction.deleteFrom(tableName).where("channelId", "=", channel.id).execute();
        }
        await storeSnapshot(transaction, userId, channel);
        await upsertMessages(
            transaction,
            page.items.filter(({ channelId }) => channelId === channel.id),
        );
    });
}

/**
 * Keeps every decrypted message and the MLS group, and replays from the last common message or
 * commit. The group would refuse a commit that it has already applied.
 */
async function rewindEncryptedChannel(context: SessionContext, channel: Channel): Promise<void> {
    const { database, userId } = context;
    const { id: channelId, joinedSequenceNumber, lastSequenceNumber } = channel;
    const rows = await database
        .selectFrom("messages")
        .select("json")
        .where("channelId", "=", channelId)
        .execute();
    const messages = rows
        .map(parseMessage)
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    const messageSequenceNumber = await findCommonMessageNumber(context, messages);
    const commonSequenceNumber =
        (await findCommonCommitNumber(context, channelId, messageSequenceNumber)) ??
        messageSequenceNumber;
    const cursor = Math.max(
        commonSequenceNumber,
        joinedSequenceNumber ? joinedSequenceNumber - 1 : lastSequenceNumber,
    );

    await database.transaction().execute(async (transaction) => {
        await renumberMessages(transaction, messages, commonSequenceNumber);
        await rewindNotices(transaction, channelId, commonSequenceNumber);
        for (const tableName of ["mlsAppliedCommits", "unreadMessages"] as const) {
            await transaction
                .deleteFrom(tableName)
                .where("channelId", "=", channelId)
                .where("sequenceNumber", ">", commonSequenceNumber)
                .execute();
        }
        await transaction.deleteFrom("channelMembers").where("channelId", "=", channelId).execute();
        await storeSnapshot(transaction, userId, channel);
        await updateChannel(transaction, channelId, { lastSequenceNumber: cursor });
        // The next send compares the group with the server's first.
        await transaction
            .updateTable("mlsGroups")
            .set({ changeSequenceNumber: cursor, pendingRequest: null, pendingState: null })
            .where("channelId", "=", channelId)
            .execute();
    });
}

/** Resolves the sequence number of the newest of `messages` that the server still has, or 0. */
async function findCommonMessageNumber(
    context: SessionContext,
    messages: Message[],
): Promise<number> {
    for (const { id, sequenceNumber } of [...messages].reverse()) {
        const message = await fetchMessage(context, id);
        if (message?.sequenceNumber === sequenceNumber) return sequenceNumber;
    }
    return 0;
}

/** Resolves null if the server lacks the message. */
async function fetchMessage({ api }: SessionContext, messageId: string): Promise<Message | null> {
    try {
        return (await api.getMessage(messageId)).data;
    } catch (error) {
        if (getErrorCode(error) !== "not_found") throw error;
        return null;
    }
}

/** Resolves the sequence number of the newest applied commit above `after` that the server has. */
async function findCommonCommitNumber(
    { api, database }: SessionContext,
    channelId: string,
    after: number,
): Promise<number | undefined> {
    const commits = await listAppliedCommits(database, channelId, after);
    for (const { eventKey, sequenceNumber } of commits) {
        const query = { after: sequenceNumber - 1, limit: 1 };
        const [event] = (await api.listChannelEvents(channelId, query)).data.items;
        if (event?.sequenceNumber === sequenceNumber && getEventKey(event) === eventKey) {
            return sequenceNumber;
        }
    }
    return undefined;
}

/**
 * Frees the numbers that the server will give out again. A lost message shares the index of the
 * last common one in its timeline, and follows it by rowid. `messages` is oldest first.
 */
async function renumberMessages(
    transaction: Database,
    messages: Message[],
    commonSequenceNumber: number,
): Promise<void> {
    const lastIndexByTimelineId = new Map<string, number>();
    for (const message of messages) {
        const timelineId = getTimelineId(message);
        if (message.sequenceNumber <= commonSequenceNumber) {
            lastIndexByTimelineId.set(timelineId, message.timelineIndex);
        }
        if (message.version <= commonSequenceNumber) continue;
        const columns = {
            timelineIndex: lastIndexByTimelineId.get(timelineId) ?? 1,
            version: commonSequenceNumber,
        };
        const sequenceNumber = Math.min(message.sequenceNumber, commonSequenceNumber);
        await transaction
            .updateTable("messages")
            .set({ ...columns, json: JSON.stringify({ ...message, ...columns, sequenceNumber }) })
            .where("id", "=", message.id)
            .execute();
    }
}
