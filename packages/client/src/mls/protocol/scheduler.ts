import { Mutex } from "async-mutex";

const TIME_SLICE_MS = 12;

export type Scheduler = <Result>(operation: () => Promise<Result> | Result) => Promise<Result>;

/**
 * Runs operations one at a time, and yields to the event loop after each time slice. Resolved
 * promises alone would not let the interface render.
 */
export function createScheduler(): Scheduler {
    const mutex = new Mutex();
    let sliceStartTime = 0;
    return (operation) =>
        mutex.runExclusive(async () => {
            if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
                await new Promise((resolve) => setTimeout(resolve, 0));
                sliceStartTime = performance.now();
            }
            return operation();
        });
}
