import type { DevServer } from "../../dev/dev-server.ts";
import type { Transaction } from "../../src/database/database.ts";

import { sql } from "kysely";

/** Runs `change` as the table's owner can: with the append-only trigger disabled. */
export async function alterAuditLog(
    server: DevServer,
    change: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
    await server.context.database.transaction().execute(async (transaction) => {
        await sql`ALTER TABLE audit_entries DISABLE TRIGGER refuse_audit_change`.execute(
            transaction,
        );
        await change(transaction);
        await sql`ALTER TABLE audit_entries ENABLE TRIGGER refuse_audit_change`.execute(
            transaction,
        );
    });
}
