import type { Database } from "../database";
import type { Platform } from "../platform";
import type { OutboxRow } from "./outbox-repository";

import { Mutex } from "async-mutex";

import { ApiError, getErrorCode, getRetryDelayMs, isTransientError } from "../api";
import { deleteEntry, listRows, setErrorCode } from "./outbox-repository";
import { selectQueueHeads } from "./queue-order";

interface DispatcherOptions {
    database: Database;
    platform: Pick<Platform, "logger" | "network">;
    send: (entry: OutboxRow) => Promise<unknown>;
}

interface Dispatcher {
    start: () => void;
    stop: () => void;
    /** Sends the next due entry of every idle queue. */
    dispatchEntries: () => void;
    /** Like `dispatchEntries`, but also sends the entries that are waiting for a retry. */
    resetBackoff: () => void;
    /** Runs `action` once no send of entry `id` is in flight, and starts no send meanwhile. */
    runWhileIdle<Result>(id: string, action: () => Promise<Result>): Promise<Result>;
}

export function createDispatcher({ database, platform, send }: DispatcherOptions): Dispatcher {
    const mutex = new Mutex();
    const attemptsByQueueKey = new Map<string, { id: string; completion: Promise<void> }>();
    const backoffsById = new Map<string, { failureCount: number; retryAt: number }>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isRunning = false;

    function dispatchEntries(): void {
        if (!isRunning) return;
        mutex.runExclusive(startDueAttempts).catch((error: unknown) => {
            if (isRunning) platform.logger.error("Reading the outbox failed", error);
        });
    }

    async function startDueAttempts(): Promise<void> {
        if (!platform.network.isOnline()) return;
        // An attempt that ends during the read leaves a stale row, and dispatches again itself.
        const busyQueueKeys = new Set(attemptsByQueueKey.keys());
        const heads = selectQueueHeads(await listRows(database));
        if (!isRunning) return;

        const delaysMs: number[] = [];
        for (const entry of heads.filter(({ queueKey }) => !busyQueueKeys.has(queueKey))) {
            const delayMs = (backoffsById.get(entry.id)?.retryAt ?? entry.notBefore) - Date.now();
            if (delayMs > 0) delaysMs.push(delayMs);
            else startAttempt(entry);
        }
        clearTimeout(timer);
        if (delaysMs.length > 0) timer = setTimeout(dispatchEntries, Math.min(...delaysMs));
    }

    function startAttempt(entry: OutboxRow): void {
        const completion = sendEntry(entry)
            .catch((error: unknown) => {
                logUnexpectedError(entry, error);
                increaseBackoff(entry.id);
            })
            .finally(() => {
                attemptsByQueueKey.delete(entry.queueKey);
                dispatchEntries();
            });
        attemptsByQueueKey.set(entry.queueKey, { id: entry.id, completion });
    }

    /** Records acceptance or refusal. Rejects if the entry must be sent again. */
    async function sendEntry(entry: OutboxRow): Promise<void> {
        try {
            await send(entry);
        } catch (error) {
            if (!isRunning || isTransientError(error)) throw error;
            logUnexpectedError(entry, error);
            await setErrorCode(database, entry.id, getErrorCode(error));
            return;
        }
        await deleteEntry(database, entry.id);
        backoffsById.delete(entry.id);
    }

    async function waitForAttempt(id: string): Promise<void> {
        await [...attemptsByQueueKey.values()].find((attempt) => attempt.id === id)?.completion;
    }

    function increaseBackoff(id: string): void {
        const failureCount = (backoffsById.get(id)?.failureCount ?? 0) + 1;
        backoffsById.set(id, { failureCount, retryAt: Date.now() + getRetryDelayMs(failureCount) });
    }

    function logUnexpectedError({ id }: OutboxRow, error: unknown): void {
        if (isRunning && !(error instanceof ApiError)) {
            platform.logger.error(`Sending outbox entry ${id} failed`, error);
        }
    }

    return {
        dispatchEntries,
        start() {
            isRunning = true;
            dispatchEntries();
        },
        stop() {
            isRunning = false;
            clearTimeout(timer);
        },
        resetBackoff() {
            backoffsById.clear();
            dispatchEntries();
        },
        async runWhileIdle(id, action) {
            // The first wait is outside the mutex, so that a slow send does not hold other queues.
            await waitForAttempt(id);
            return mutex.runExclusive(async () => {
                await waitForAttempt(id);
                return action();
            });
        },
    };
}
