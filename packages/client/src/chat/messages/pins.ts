import type { Session } from "../../session";
import type { ChatMessage } from "./chat-message";

import { listPinnedMessagesQueryLimitMax } from "../../schemas";
import { isEncryptedChannel } from "../storage/channels";
import { listPinnedMessages } from "../storage/messages";
import { presentMessage } from "./chat-message";
import { listChannelOperations } from "./outbox-queue";

/** Stores the channel's pins, which fit in one page. Events keep them current from then on. */
export async function fetchPins(
    { api, database, services }: Session,
    channelId: string,
): Promise<void> {
    if (await isEncryptedChannel(database, channelId)) return;
    const query = { limit: listPinnedMessagesQueryLimitMax };
    await services.chat.sync.loadMessages(
        channelId,
        async () => (await api.listPinnedMessages(channelId, query)).data.items,
    );
}

export async function readPins(
    { database, userId }: Session,
    channelId: string,
): Promise<ChatMessage[]> {
    const operations = await listChannelOperations(database, channelId);
    return (await listPinnedMessages(database, channelId))
        .map((message) => presentMessage(message, operations, userId))
        .filter((message) => message.isPinned);
}
