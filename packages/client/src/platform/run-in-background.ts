import type { Platform } from "./platform";

/** For work that a later synchronisation repeats, so that its failure needs only a log line. */
export function runInBackground(
    { logger }: Platform,
    description: string,
    task: Promise<unknown>,
): void {
    task.catch((error: unknown) => logger.warn(`${description} failed`, error));
}
