import type { Database } from "../../database";
import type { Timeline } from "../timeline";

import { insertEntry, setErrorCode } from "../../outbox";
import { createContent } from "../messages/message-actions";
import { getChannelQueueKey } from "../messages/outbox-queue";
import { readDraft, writeDraft } from "../storage/drafts";

/** Turns a draft that has lost its composer into a failed message, which only a retry sends. */
export async function convertDraftToFailedMessage(
    transaction: Database,
    { channelId, parentId = null }: Timeline,
): Promise<void> {
    const timeline = { channelId, parentId };
    const body = await readDraft(transaction, timeline);
    if (body === "") return;
    const id = await insertEntry(transaction, {
        kind: "message.send",
        queueKey: getChannelQueueKey(channelId),
        payload: { ...timeline, ...createContent(body), attachments: [] },
    });
    await setErrorCode(transaction, id, "not_found");
    await writeDraft(transaction, timeline, "");
}
