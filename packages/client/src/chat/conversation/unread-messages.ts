import type { Message } from "../../api";
import type { Session } from "../../session";

import { sql } from "kysely";

import { listChannelEventsQueryLimitMax } from "../../schemas";
import { findMemberChannel } from "../storage/channels";
import { parseMessage } from "../storage/messages";
import { listUnreadSequenceNumbers, MAX_UNREAD_COUNT } from "../storage/read-state";
import { PAGE_SIZE } from "./timeline-window";

export interface UnreadMessages {
    /** At most `MAX_UNREAD_COUNT`. */
    count: number;
    /** Set if the unread messages exceed a page, so that they are loaded from their start. */
    firstMessageId?: string;
    firstSequenceNumber?: number;
}

export async function readUnreadMessages(
    session: Session,
    channelId: string,
): Promise<UnreadMessages> {
    const numbers = await listUnreadSequenceNumbers(session.database, channelId, MAX_UNREAD_COUNT);
    const count = numbers.length;
    const first = count > PAGE_SIZE ? await findFirstUnreadMessage(session, channelId) : undefined;
    return {
        count,
        firstMessageId: first?.id,
        firstSequenceNumber: first?.sequenceNumber ?? numbers.at(-1),
    };
}

/**
 * A device that has followed the channel has stored this message. A snapshot lists only the
 * sequence numbers of the newest unread messages, so a new device asks the server.
 */
async function findFirstUnreadMessage(
    session: Session,
    channelId: string,
): Promise<Message | undefined> {
    try {
        return (
            (await findStoredMessage(session, channelId)) ??
            (await fetchMessage(session, channelId))
        );
    } catch (error) {
        // The conversation then opens at the oldest unread message that the device knows of.
        const description = `Finding the first unread message of channelId ${channelId} failed`;
        session.platform.logger.warn(description, error);
        return undefined;
    }
}

async function findStoredMessage(
    { database }: Session,
    channelId: string,
): Promise<Message | undefined> {
    const firstSequenceNumber = database
        .selectFrom("unreadMessages")
        .select(({ fn }) => fn.min("sequenceNumber").as("sequenceNumber"))
        .where("channelId", "=", channelId);
    const row = await database
        .selectFrom("messages")
        .select("json")
        .where("channelId", "=", channelId)
        // A message's version is at least its sequence number. This spares parsing older rows.
        .where("version", ">=", firstSequenceNumber)
        .where(sql`json ->> 'sequenceNumber'`, "=", firstSequenceNumber)
        .executeTakeFirst();
    return row && parseMessage(row);
}

async function fetchMessage(
    { api, database, userId }: Session,
    channelId: string,
): Promise<Message | undefined> {
    const channel = await findMemberChannel(database, channelId);
    // A device cannot read the E2E messages that it has not stored.
    if (!channel || channel.e2e) return undefined;
    const { data: page } = await api.listChannelEvents(channelId, {
        after: channel.lastReadSequenceNumber,
        limit: listChannelEventsQueryLimitMax,
    });
    return page.items
        .flatMap((event) => (event.type === "message.created" ? event.message : []))
        .find(({ deleted, parentId, senderId }) => !deleted && !parentId && senderId !== userId);
}
