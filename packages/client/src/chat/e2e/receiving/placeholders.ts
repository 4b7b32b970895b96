import type { Message } from "../../../api";
import type { Database } from "../../../database";
import type { LocalMessage } from "../../messages/chat-message";

import { findMessage, upsertMessages } from "../../storage/messages";

/** In an E2E channel, content comes only from a ciphertext and never from the server's fields. */
export function removeContent(
    message: Message,
    unreadableReason?: LocalMessage["unreadableReason"],
): Message & LocalMessage {
    return {
        ...message,
        unreadableReason: message.deleted ? undefined : unreadableReason,
        attachments: [],
        body: null,
        ciphertext: undefined,
        editedAt: null,
        isPinned: false,
        mentionedUserIds: [],
        reactions: {},
    };
}

/** Stores those of `messages` that were sent while this device was not in the group. */
export async function insertPlaceholders(database: Database, messages: Message[]): Promise<void> {
    for (const message of messages) {
        if (await findMessage(database, message.id)) continue;
        await upsertMessages(database, [removeContent(message, "not_joined")]);
    }
}
