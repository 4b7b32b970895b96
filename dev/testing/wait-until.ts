import { performance } from "node:perf_hooks";
import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 25_000;

type Falsy = false | null | undefined;

/** Polls `condition` and resolves its first truthy value. */
export async function waitUntil<Value>(
    condition: () => Promise<Value | Falsy> | Value | Falsy,
): Promise<Value> {
    const deadline = performance.now() + TIMEOUT_MS;
    while (performance.now() < deadline) {
        const value = await condition();
        if (value) return value;
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`condition was not met within ${TIMEOUT_MS} ms: ${condition.toString()}`);
}
