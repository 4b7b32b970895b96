import type { Transaction } from "./database.ts";

import { sql } from "kysely";

/** Waits until no other transaction holds `lockName`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
    transaction: Transaction,
    lockName: string,
): Promise<void> {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
