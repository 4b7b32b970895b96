import type { Database } from "../../../database/database.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { MessageRow, MessageText } from "./repository.ts";
import type { Message } from "./schemas.ts";

import { decryptAttachments } from "../attachments/service.ts";
import { decryptEmoji } from "../reactions/emoji-cipher.ts";
import { listReactionRows } from "../reactions/repository.ts";
import { listMessageRows } from "./repository.ts";

export async function presentMessages(
    database: Database,
    cipher: RecordCipher,
    rows: MessageRow[],
): Promise<Message[]> {
    const reactionsByMessageId = new Map<string, Message["reactions"]>();
    for (const reaction of await listReactionRows(database, {
        messageIds: rows.map(({ id }) => id),
    })) {
        const emoji = decryptEmoji(cipher, reaction);
        if (emoji !== null) {
            const reactions = reactionsByMessageId.get(reaction.messageId) ?? {};
            (reactions[emoji] ??= []).push(reaction.userId);
            reactionsByMessageId.set(reaction.messageId, reactions);
        }
    }

    return rows.map((row) => presentMessage(cipher, row, reactionsByMessageId.get(row.id) ?? {}));
}

function presentMessage(
    cipher: RecordCipher,
    row: MessageRow,
    reactions: Message["reactions"],
): Message {
    const body = decryptBody(cipher, row);
    return {
        id: row.id,
        channelId: row.channelId,
        senderId: row.senderId,
        parentId: row.parentId,
        sequenceNumber: row.sequenceNumber,
        version: row.version,
        timelineIndex: row.timelineIndex,
        body,
        unreadableReason: row.encryptedBody && body === null ? "undecryptable" : undefined,
        attachments: decryptAttachments(cipher, row),
        ciphertext: row.ciphertext?.toString("base64"),
        mentionedUserIds: row.mentionedUserIds,
        reactions,
        replyCount: row.replyCount,
        replierIds: row.replierIds,
        lastReplyAt: row.lastReplyAt?.toISOString() ?? null,
        isPinned: row.isPinned,
        deleted: row.deleted,
        editedAt: row.editedAt?.toISOString() ?? null,
        createdAt: row.createdAt.toISOString(),
    };
}

export async function loadMessagesById(
    database: Database,
    cipher: RecordCipher,
    messageIds: string[],
): Promise<Map<string | null, Message>> {
    const rows = await listMessageRows(database, messageIds);
    const messages = await presentMessages(database, cipher, rows);
    return new Map(messages.map((message) => [message.id, message]));
}

export function decryptBody(
    cipher: RecordCipher,
    { encryptedBody, id }: MessageText,
): string | null {
    return encryptedBody && cipher.tryDecryptText(id, encryptedBody);
}
