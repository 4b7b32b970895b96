import type { Pool } from "pg";

import type { InsertResult, MessageInsert } from "./repository.ts";

import { DatabaseError } from "pg";

import { insertMessages } from "./repository.ts";

const MAX_SEND_BATCH_SIZE = 200;

export type MessageWriter = (insert: MessageInsert) => Promise<InsertResult>;

interface QueuedInsert {
    insert: MessageInsert;
    reject: (error: unknown) => void;
    resolve: (result: InsertResult) => void;
}

/** Writes at once when idle. The sends that arrive during a write share the next statement. */
export function createMessageWriter(pool: Pool): MessageWriter {
    const queue: QueuedInsert[] = [];
    let isWriting = false;

    async function drainQueue(): Promise<void> {
        isWriting = true;
        while (queue.length > 0) {
            await writeBatch(pool, queue.splice(0, getBatchSize(queue)));
        }
        isWriting = false;
    }

    return (insert) =>
        new Promise((resolve, reject) => {
            queue.push({ insert, reject, resolve });
            if (!isWriting) {
                void drainQueue();
            }
        });
}

/** A batch ends before a resend of one of its messages, or a reply to one. */
function getBatchSize(queue: QueuedInsert[]): number {
    const messageIds = new Set<string | null>();
    for (const { insert } of queue) {
        const isDependent = messageIds.has(insert.id) || messageIds.has(insert.parentId);
        if (isDependent || messageIds.size === MAX_SEND_BATCH_SIZE) {
            break;
        }
        messageIds.add(insert.id);
    }
    return messageIds.size;
}

async function writeBatch(pool: Pool, batch: QueuedInsert[]): Promise<void> {
    try {
        const inserts = batch.map(({ insert }) => insert);
        const results = await insertMessages(pool, inserts);
        results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
        // One row can fail the statement, as when another process inserts its id concurrently.
        const canIsolateRow = error instanceof DatabaseError && batch.length > 1;
        for (const entry of batch) {
            if (canIsolateRow) {
                await writeBatch(pool, [entry]);
            } else {
                entry.reject(error);
            }
        }
    }
}
