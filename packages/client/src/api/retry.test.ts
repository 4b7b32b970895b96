import { expect, onTestFinished, test, vi } from "vitest";

import { getRetryDelayMs } from "./retry";

test.each([
    { failureCount: 1, rangeMs: [250, 500] },
    { failureCount: 4, rangeMs: [2000, 4000] },
    { failureCount: 5000, rangeMs: [15_000, 30_000] },
])(
    "spreads the retries after failure $failureCount over $rangeMs ms",
    ({ failureCount, rangeMs }) => {
        const random = vi.spyOn(Math, "random").mockReturnValueOnce(0).mockReturnValueOnce(1);
        onTestFinished(() => random.mockRestore());

        expect([getRetryDelayMs(failureCount), getRetryDelayMs(failureCount)]).toEqual(rangeMs);
    },
);
