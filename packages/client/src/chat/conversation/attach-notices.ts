import type { Database } from "../../database";
import type { EncryptionNotice } from "../e2e/notices";
import type { IndexRange } from "../storage/messages";
import type { Timeline } from "../timeline";
import type { ConversationItem } from "./conversation-items";

import { listNotices } from "../e2e/notices";

/** Gives each item the notices since the previous one. Those after the last item are left over. */
export async function attachNotices(
    database: Database,
    { channelId, parentId }: Timeline,
    range: IndexRange,
    items: ConversationItem[],
): Promise<{ items: ConversationItem[]; trailingNotices: EncryptionNotice[] }> {
    if (parentId) return { items, trailingNotices: [] };
    const remainingNotices = await listNotices(database, channelId, {
        after: range.firstIndex > 1 ? getSequenceNumber(items[0]) : 0,
        before: getSequenceNumber(range.lastIndex === null ? undefined : items.at(-1)),
    });
    const itemsWithNotices = items.map((item) => {
        const { length } = remainingNotices.filter(
            (notice) => notice.sequenceNumber < getSequenceNumber(item),
        );
        return length > 0
            ? { ...item, notices: remainingNotices.splice(0, length), startsGroup: true }
            : item;
    });
    return { items: itemsWithNotices, trailingNotices: remainingNotices };
}

/** An unsent message follows every event. */
function getSequenceNumber(item: ConversationItem | undefined): number {
    return item?.message.sequenceNumber ?? Number.MAX_SAFE_INTEGER;
}
