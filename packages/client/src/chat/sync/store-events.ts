import type { ChannelEvent } from "../../api";
import type { Database } from "../../database";

import { updateChannel } from "../storage/channels";
import { deleteMembers, insertMembers } from "../storage/members";
import { findMessages, upsertMessages } from "../storage/messages";
import { deleteUnreadMessages, replaceUnreadMessages } from "../storage/read-state";
import { changeMessages, listPatchedMessageIds } from "./change-messages";

interface Reader {
    channelId: string;
    userId: string;
    lastReadSequenceNumber: number;
}

/**
 * Stores the effect of consecutive plain events. Messages are changed in memory and written
 * together, because each statement costs a round trip to the native database.
 */
export async function storeEvents(
    transaction: Database,
    reader: Reader,
    events: ChannelEvent[],
): Promise<void> {
    const storedMessages = await findMessages(transaction, listPatchedMessageIds(events));
    await upsertMessages(transaction, changeMessages(storedMessages, events));
    await storeUnreadMessages(transaction, reader, events);
    for (const event of events) {
        if (event.type === "members.added") {
            await insertMembers(transaction, event.channelId, event.userIds);
        } else if (event.type === "members.removed") {
            await deleteMembers(transaction, event.channelId, event.userIds);
        } else if (event.type === "channel.renamed") {
            await updateChannel(transaction, event.channelId, { name: event.name });
        }
    }
}

async function storeUnreadMessages(
    transaction: Database,
    { channelId, lastReadSequenceNumber, userId }: Reader,
    events: ChannelEvent[],
): Promise<void> {
    const messages = events
        .flatMap((event) => ("message" in event ? event.message : []))
        .filter(({ parentId, senderId }) => parentId === null && senderId !== userId)
        .filter(({ sequenceNumber }) => sequenceNumber > lastReadSequenceNumber);
    const unreadMessages = messages
        .filter(({ deleted }) => !deleted)
        .map(({ mentionedUserIds, sequenceNumber }) => ({
            isMention: mentionedUserIds.includes(userId),
            sequenceNumber,
        }));
    const deletedSequenceNumbers = messages
        .filter(({ deleted }) => deleted)
        .map(({ sequenceNumber }) => sequenceNumber);
    await replaceUnreadMessages(transaction, channelId, unreadMessages);
    await deleteUnreadMessages(transaction, channelId, deletedSequenceNumbers);
}
