import type { Unsubscribe } from "@kontor/client/platform";

export const TICKS_PER_SECOND = 50;

export interface MediaClock {
    getTick: () => number;
    subscribe: (listener: (tick: number) => void) => Unsubscribe;
    stop: () => void;
}

/** Ticks once per audio packet. It catches up after a delay, so that the send rate stays exact. */
export function startMediaClock(): MediaClock {
    const listeners = new Set<(tick: number) => void>();
    const startTime = performance.now();
    let tick = 0;
    const timer = setInterval(() => {
        while (tick < ((performance.now() - startTime) * TICKS_PER_SECOND) / 1000) {
            tick += 1;
            for (const listener of listeners) listener(tick);
        }
    }, 1000 / TICKS_PER_SECOND);

    return {
        getTick: () => tick,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        stop: () => clearInterval(timer),
    };
}
