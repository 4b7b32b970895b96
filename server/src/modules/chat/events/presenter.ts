import type { Database } from "../../../database/database.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { Message } from "../messages/schemas.ts";
import type { EventRow } from "./repository.ts";
import type { ChannelEvent } from "./schemas.ts";

import assert from "node:assert";

import { decryptChannelName } from "../channels/presenter.ts";
import { loadMessagesById } from "../messages/presenter.ts";
import { decryptEmoji } from "../reactions/emoji-cipher.ts";

/** The log stores no text of messages or channels: an event is presented with the current text. */
export async function presentEvents(
    database: Database,
    cipher: RecordCipher,
    rows: EventRow[],
): Promise<ChannelEvent[]> {
    const messageIds = rows
        .filter((row) => row.type.startsWith("message."))
        .flatMap((row) => row.messageId ?? []);
    const messagesById = await loadMessagesById(database, cipher, messageIds);
    return rows.map((row) => presentEvent(cipher, row, messagesById.get(row.messageId)));
}

function presentEvent(cipher: RecordCipher, row: EventRow, message?: Message): ChannelEvent {
    const { actorId, channelId, encryptedEmoji, messageId, sequenceNumber, type } = row;
    // The send path publishes its events without reading their rows.
    const createdAt = type === "message.created" ? undefined : row.createdAt.toISOString();
    const header = { actorId, channelId, createdAt, sequenceNumber };
    switch (type) {
        case "channel.renamed":
            return { ...header, type, name: decryptChannelName(cipher, { ...row, id: channelId }) };
        case "mls.committed": {
            const commit = row.mlsMessage?.toString("base64") ?? "";
            return { ...header, type, commit, messageCount: row.messageCount ?? 0 };
        }
        case "devices.revoked":
        case "members.added":
        case "members.removed":
            return { ...header, type, userIds: row.userIds ?? [] };
        case "reaction.added":
        case "reaction.removed": {
            assert(messageId, `Event ${sequenceNumber} of channelId ${channelId} has no messageId`);
            const emoji =
                encryptedEmoji &&
                decryptEmoji(cipher, { encryptedEmoji, messageId, userId: actorId });
            return { ...header, type, messageId, emoji };
        }
        default:
            assert(message, `Event ${sequenceNumber} of channelId ${channelId} has no message`);
            return { ...header, type, message };
    }
}
