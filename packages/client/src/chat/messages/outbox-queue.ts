import type { ClientEvents } from "../../api";
import type { Database } from "../../database";
import type { OutboxEntry } from "../../outbox";

import { listOutboxEntries } from "../../outbox";

/** The entry's id supplies the `id` of a new message and the `operationId` of a change. */
type Payload<Name extends keyof ClientEvents> = Required<
    Omit<ClientEvents[Name], "ciphertext" | "encryptedFiles" | "id" | "operationId">
> & { channelId: string };

export interface ChatOperations {
    "message.send": Payload<"message:send">;
    "message.edit": Payload<"message:edit">;
    "message.delete": Payload<"message:delete">;
    "message.react": Payload<"reaction:toggle">;
    "message.pin": Payload<"message:pin">;
}

declare module "../../outbox/operations" {
    interface OutboxOperations extends ChatOperations {}
}

export type ChatOperation = OutboxEntry<keyof ChatOperations>;

export const ACTION_BY_KIND = {
    "message.send": "send",
    "message.edit": "edit",
    "message.delete": "delete",
    "message.react": "react",
    "message.pin": "pin",
} as const satisfies Record<keyof ChatOperations, string>;

/** Whether `operation` holds text that the member wrote. */
export function hasText(
    operation: ChatOperation,
): operation is OutboxEntry<"message.edit" | "message.send"> {
    return operation.kind === "message.send" || operation.kind === "message.edit";
}

export function getChannelQueueKey(channelId: string): string {
    return `channel:${channelId}`;
}

/** Lists the queued and failed operations of `channelId`, or of all channels, oldest first. */
export async function listChannelOperations(
    database: Database,
    channelId?: string,
): Promise<ChatOperation[]> {
    const filter =
        channelId === undefined ? undefined : { queueKey: getChannelQueueKey(channelId) };
    const entries = await listOutboxEntries(database, filter);
    return entries.filter((entry): entry is ChatOperation => entry.kind in ACTION_BY_KIND);
}
