import type { Database } from "../database";
import type { Platform } from "../platform";
import type { OutboxRow } from "./repository";

import { Mutex } from "async-mutex";

import { ApiError, getErrorCode, getRetryDelayMs, isTransientError } from "../api";
import { selectQueueHeads } from "./queue-order";
import { deleteEntry, listOutboxRows, setErrorCode } from "./repository";

interface DispatcherOptions {
    database: Database;
    platform: Pick<Platform, "logger" | "network">;
    send: (entry: OutboxRow, signal: AbortSignal) => Promise<unknown>;
}

interface Attempt {
    id: string;
    completion: Promise<void>;
    controller: AbortController;
}

interface Dispatcher {
    start: () => void;
    stop: () => void;
    /** Sends the next due entry of every idle queue. */
    dispatchEntries: () => void;
    /** Like `dispatchEntries`, but also sends the entries that are waiting for a retry. */
    resetBackoff: () => void;
    /** Aborts a send of entry `id`, runs `action` once it has ended, and starts none meanwhile. */
    runWhileIdle<Result>(id: string, action: () => Promise<Result>): Promise<Result>;
}

export function createDispatcher({ database, platform, send }: DispatcherOptions): Dispatcher {
    const mutex = new Mutex();
    const attemptsByQueueKey = new Map<string, Attempt>();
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
        const heads = selectQueueHeads(await listOutboxRows(database));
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
        const controller = new AbortController();
        const completion = sendEntry(entry, controller.signal)
            .catch((error: unknown) => {
                logUnexpectedError(entry, error);
                increaseBackoff(entry.id);
            })
            .finally(() => {
                attemptsByQueueKey.delete(entry.queueKey);
                dispatchEntries();
            });
        attemptsByQueueKey.set(entry.queueKey, { id: entry.id, completion, controller });
    }

    /** Records acceptance or refusal. Rejects if the entry must be sent again. */
    async function sendEntry(entry: OutboxRow, signal: AbortSignal): Promise<void> {
        try {
            await send(entry, signal);
        } catch (error) {
            if (signal.aborted || isTransientError(error)) throw error;
            logUnexpectedError(entry, error);
            await setErrorCode(database, entry.id, getErrorCode(error));
            return;
        }
        await deleteEntry(database, entry.id);
        backoffsById.delete(entry.id);
    }

    async function abortAttempt(id: string): Promise<void> {
        const attempt = [...attemptsByQueueKey.values()].find((candidate) => candidate.id === id);
        attempt?.controller.abort();
        await attempt?.completion;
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
            for (const { controller } of attemptsByQueueKey.values()) controller.abort();
        },
        resetBackoff() {
            backoffsById.clear();
            dispatchEntries();
        },
        async runWhileIdle(id, action) {
            // The first wait is outside the mutex, so that a slow send does not hold other queues.
            await abortAttempt(id);
            return mutex.runExclusive(async () => {
                await abortAttempt(id);
                return action();
            });
        },
    };
}
