/** A failure that the operator can fix. Its message names the setting and the fix. */
export class OperatorError extends Error {}

/** Runs a process entry point, and reports an `OperatorError` without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
    try {
        await main();
    } catch (error) {
        console.error(error instanceof OperatorError ? error.message : error);
        process.exit(1);
    }
}
