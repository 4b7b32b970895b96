import type { Transaction } from "../database/database.ts";

import { z } from "zod";

import { confirmRestore } from "../database/identity.ts";
import { defineCommand, runWithContext } from "./command.ts";

export const confirmRestoreCommand = defineCommand({
    name: "confirm-restore",
    summary: "Let the server start on a restored database. With yes, members sign in again.",
    options: z.object({ "lost-changes": z.enum(["yes", "no"], "must be yes or no") }),
    run: (config, options) =>
        runWithContext(config, ({ clock, database }) =>
            database.transaction().execute(async (transaction) => {
                await confirmRestore(transaction);
                if (options["lost-changes"] === "no") {
                    return "The server can start.";
                }
                await retireMlsGroups(transaction);
                const sessionCount = await endAllSessions(transaction, clock.now());
                return `Ended sessions: ${sessionCount}. The server can start.`;
            }),
        ),
});

/** A session that ended after the backup would otherwise be valid again. */
async function endAllSessions(transaction: Transaction, now: Date): Promise<bigint> {
    const { numUpdatedRows } = await transaction
        .updateTable("sessions")
        .set({ endedAt: now })
        .where("endedAt", "is", null)
        .executeTakeFirstOrThrow();
    return numUpdatedRows;
}

/**
 * Devices can have left the stored epochs, and used the stored one-time key packages. The next
 * sender in each channel creates a new group, and adds the others by their last-resort packages.
 */
async function retireMlsGroups(transaction: Transaction): Promise<void> {
    await transaction
        .updateTable("channels")
        .set({ mlsGroupId: null })
        .where("e2e", "=", true)
        .execute();
    await transaction.deleteFrom("mlsKeyPackages").where("isLastResort", "=", false).execute();
}
