import type { Clock } from "../src/clock.ts";

/** The system clock plus an offset. */
export interface AdjustableClock extends Clock {
    advance: (milliseconds: number) => void;
    reset: () => void;
}

export function createAdjustableClock(): AdjustableClock {
    let offsetMs = 0;
    return {
        now: () => new Date(Date.now() + offsetMs),
        advance(milliseconds) {
            offsetMs += milliseconds;
        },
        reset() {
            offsetMs = 0;
        },
    };
}
