import type { ParsedMessage } from "./parse-message.ts";
import type * as parserTasks from "./parser-tasks.ts";

import pLimit from "p-limit";
import { Piscina } from "piscina";

import { MINUTE_MS } from "../../../clock.ts";
import { MAX_SMTP_CONNECTION_COUNT, MESSAGE_PARSE_TIMEOUT_MS } from "../limits.ts";

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

/** Resolves null for a message that cannot be parsed. A rejection is a temporary failure. */
export type MessageParser = (source: Uint8Array) => Promise<ParsedMessage | null>;

export type RunParserTask = (
    source: Uint8Array,
    options: { name: keyof typeof parserTasks; signal: AbortSignal },
) => Promise<ParsedMessage | null>;

/** Parses in a worker thread, because a large message takes seconds of CPU time. */
export function createThreadedParser(): MessageParser {
    const pool = new Piscina<Uint8Array, ParsedMessage | null>({
        // A thread loads only compiled code.
        filename: new URL("parser-tasks.js", import.meta.url).href,
        idleTimeout: IDLE_TIMEOUT_MS,
        maxThreads: 1,
        minThreads: 0,
    });
    return createQueuedParser(
        (source, options) => pool.run(source, options),
        MESSAGE_PARSE_TIMEOUT_MS,
    );
}

/**
 * Parses one message at a time, and `timeoutMs` excludes its time in the queue. A message that
 * exhausts the time or the heap would do so on each retry, so only its headers are parsed instead.
 */
export function createQueuedParser(runTask: RunParserTask, timeoutMs: number): MessageParser {
    const queue = pLimit(1);

    async function runWithinLimits(name: keyof typeof parserTasks, source: Uint8Array) {
        const signal = AbortSignal.timeout(timeoutMs);
        try {
            return await runTask(source, { name, signal });
        } catch (error) {
            if (signal.aborted || isOutOfMemoryError(error)) {
                return "limit_exceeded";
            }
            throw error;
        }
    }

    async function parseSource(source: Uint8Array): Promise<ParsedMessage | null> {
        const message = await runWithinLimits("tryParseMessage", source);
        if (message !== "limit_exceeded") {
            return message;
        }
        const reducedMessage = await runWithinLimits("tryParseHeaders", source);
        return reducedMessage === "limit_exceeded" ? null : reducedMessage;
    }

    return async (source) => {
        // A message stays queued after its sender disconnects, so the connection limit is no bound.
        if (queue.pendingCount >= MAX_SMTP_CONNECTION_COUNT) {
            throw new Error(`The parser's queue is full at pendingCount ${queue.pendingCount}`);
        }
        return queue(parseSource, source);
    };
}

function isOutOfMemoryError(error: unknown): boolean {
    return error instanceof Error && "code" in error && error.code === "ERR_WORKER_OUT_OF_MEMORY";
}
