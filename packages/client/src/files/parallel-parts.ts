import type { TransferControl } from "./transfers";

/** While the server commits one part, or the device reads or writes one, the others use the network. */
export const PARALLEL_PART_COUNT = 3;

export interface PartRange {
    length: number;
    offset: number;
}

/**
 * Transfers `ranges`, which are the missing ones of a file of `sizeBytes`, starting them in order.
 * After a failure it starts no other, and rejects once the running ones have ended.
 */
export async function transferInParallel(
    { ranges, sizeBytes }: { ranges: PartRange[]; sizeBytes: number },
    { reportProgress, signal }: TransferControl,
    transferRange: (range: PartRange, control: TransferControl) => Promise<void>,
): Promise<void> {
    const pendingRanges = [...ranges];
    const errors: unknown[] = [];
    let totalBytes = ranges.reduce((difference, { length }) => difference - length, sizeBytes);

    async function transferWithProgress(range: PartRange): Promise<void> {
        let reportedBytes = 0;
        function reportRangeProgress(transferredBytes: number): void {
            totalBytes += transferredBytes - reportedBytes;
            reportedBytes = transferredBytes;
            reportProgress(totalBytes);
        }
        await transferRange(range, { reportProgress: reportRangeProgress, signal });
        reportRangeProgress(range.length);
    }

    async function runWorker(): Promise<void> {
        while (errors.length === 0) {
            const range = pendingRanges.shift();
            if (!range) return;
            await transferWithProgress(range).catch((error: unknown) => errors.push(error));
        }
    }

    reportProgress(totalBytes);
    await Promise.all(Array.from({ length: PARALLEL_PART_COUNT }, runWorker));
    if (errors.length > 0) throw errors[0];
}
