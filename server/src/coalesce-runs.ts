/**
 * Returns a function that runs `task`, never concurrently. All calls that arrive during a run
 * share one further run. Each call's promise settles with the run that it caused.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
    let currentRun = Promise.resolve();
    let nextRun: Promise<void> | undefined;

    function startRun(): Promise<void> {
        nextRun = undefined;
        currentRun = task();
        return currentRun;
    }

    return () => (nextRun ??= currentRun.then(startRun, startRun));
}
