import { expect, test, vi } from "vitest";

import { PARALLEL_PART_COUNT, transferInParallel } from "./parallel-parts";

const ranges = Array.from({ length: 10 }, (_, index) => ({ length: 100, offset: index * 100 }));
const { signal } = new AbortController();

test("holds at most PARALLEL_PART_COUNT ranges at a time", () => {
    const transferRange = vi.fn(() => new Promise<void>(() => undefined));

    void transferInParallel(
        { ranges, sizeBytes: 1000 },
        { reportProgress: vi.fn(), signal },
        transferRange,
    );

    expect(transferRange).toHaveBeenCalledTimes(PARALLEL_PART_COUNT);
});

test("starts no range after a failure", async () => {
    const transferRange = vi.fn(() => Promise.reject(new Error("Offline")));

    const transfer = transferInParallel(
        { ranges, sizeBytes: 1000 },
        { reportProgress: vi.fn(), signal },
        transferRange,
    );

    await expect(transfer).rejects.toThrow("Offline");
    expect(transferRange).toHaveBeenCalledTimes(PARALLEL_PART_COUNT);
});

test("adds the progress of all ranges to the bytes that are not missing", async () => {
    const reportProgress = vi.fn();

    await transferInParallel(
        { ranges: ranges.slice(8), sizeBytes: 1000 },
        { reportProgress, signal },
        (_range, control) => {
            control.reportProgress(30);
            return Promise.resolve();
        },
    );

    expect(reportProgress.mock.calls.flat()).toEqual([800, 830, 860, 930, 1000]);
});
