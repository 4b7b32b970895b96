import type { ParsedMessage } from "./parse-message.ts";

import { Piscina } from "piscina";

import { MINUTE_MS } from "../../../clock.ts";
import { MESSAGE_PARSE_TIMEOUT_MS } from "../limits.ts";

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

/** Resolves null for a malformed message. A rejection is a temporary failure. */
export type MessageParser = (source: Uint8Array) => Promise<ParsedMessage | null>;

/** Runs `tryParseMessage` in a worker thread, because a large message takes seconds of CPU time. */
export function createThreadedParser(): MessageParser {
    const pool = new Piscina<Uint8Array, ParsedMessage | null>({
        // A thread loads only compiled code.
        filename: new URL("parse-message.js", import.meta.url).href,
        idleTimeout: IDLE_TIMEOUT_MS,
        maxThreads: 1,
        minThreads: 0,
        name: "tryParseMessage",
    });
    return (source) => pool.run(source, { signal: AbortSignal.timeout(MESSAGE_PARSE_TIMEOUT_MS) });
}
