import type { Message } from "../../api";
import type { Session } from "../../session";
import type { Timeline } from "../timeline";

import { ApiError } from "../../api";
import { isEncryptedChannel } from "../storage/channels";
import {
    findMessage,
    getNewestStoredIndex,
    hasMessages,
    listStoredIndexes,
} from "../storage/messages";

/** `count` consecutive indexes, from `startIndex` towards older (-1) or newer (1) messages. */
export interface HistoryPage {
    startIndex: number;
    step: -1 | 1;
    count: number;
}

/** Resolves the stored message, and fetches it first if necessary. */
export async function loadMessage(
    { api, database, services }: Session,
    channelId: string,
    messageId: string,
): Promise<Message> {
    if (!(await findMessage(database, messageId))) {
        await services.chat.sync.loadMessages(channelId, async () => {
            const { data } = await api.getMessage(messageId);
            return data.channelId === channelId ? [data] : [];
        });
    }
    const message = await findMessage(database, messageId);
    if (message?.channelId !== channelId) {
        throw new ApiError("not_found", `messageId ${messageId} is not in channelId ${channelId}`);
    }
    return message;
}

/** A stored channel always has its newest message, and a thread's parent counts its replies. */
export async function getNewestIndex(session: Session, timeline: Timeline): Promise<number> {
    if (!timeline.parentId) return getNewestStoredIndex(session.database, timeline);
    return (await loadMessage(session, timeline.channelId, timeline.parentId)).replyCount;
}

/** Counts the messages of `page` that are stored, up to the first missing one. */
export async function countStoredMessages(
    { database }: Session,
    timeline: Timeline,
    page: HistoryPage,
): Promise<number> {
    if (await isEncryptedChannel(database, timeline.channelId)) {
        // A missing message is one that this device cannot read, so there is nothing to fetch. The
        // page that holds the oldest stored message extends to the start.
        const olderRange = { firstIndex: 1, lastIndex: getRange(page).firstIndex - 1 };
        const isOldestPage =
            page.step === -1 && !(await hasMessages(database, timeline, olderRange));
        return isOldestPage ? page.startIndex : page.count;
    }
    const storedIndexes = await listStoredIndexes(database, timeline, getRange(page));
    let storedCount = 0;
    while (storedIndexes.has(page.startIndex + page.step * storedCount)) storedCount += 1;
    return storedCount;
}

export function fetchPage(
    { api, services }: Session,
    { channelId, parentId }: Timeline,
    page: HistoryPage,
): Promise<void> {
    const query = {
        before: getRange(page).lastIndex + 1,
        limit: page.count,
        parentId: parentId ?? undefined,
    };
    return services.chat.sync.loadMessages(
        channelId,
        async () => (await api.listMessages(channelId, query)).data.items,
    );
}

function getRange({ count, startIndex, step }: HistoryPage) {
    const firstIndex = step === 1 ? startIndex : startIndex - count + 1;
    return { firstIndex, lastIndex: firstIndex + count - 1 };
}
