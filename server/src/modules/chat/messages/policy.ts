import type { Caller } from "../../../api/caller.ts";
import type { Database } from "../../../database/database.ts";
import type { MessageRow } from "./repository.ts";

import { ApiError } from "../../../api/api-error.ts";
import { findMemberMessage } from "./repository.ts";

/** Returns the message if `caller` is a member of its channel. */
export async function authorizeMessageAccess(
    database: Database,
    caller: Caller,
    messageId: string,
): Promise<MessageRow> {
    const message = await findMemberMessage(database, caller.userId, messageId);
    if (message === undefined) {
        throw new ApiError("not_found", `messageId ${messageId} is in no channel of the caller`);
    }
    return message;
}

/** Covers editing and deleting. */
export function authorizeContentChange(caller: Caller, message: MessageRow): void {
    if (message.senderId !== caller.userId) {
        throw new ApiError("forbidden", `messageId ${message.id} has another sender`);
    }
}

export function assertNotDeleted(message: MessageRow): void {
    if (message.deleted) {
        throw new ApiError("message_deleted", `messageId ${message.id} is deleted`);
    }
}
