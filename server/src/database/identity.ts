import type { Database } from "./database.ts";

import { sql } from "kysely";

import { OperatorError } from "../operator-error.ts";

/** A restored database can hold sessions that ended after its backup. */
export async function assertRestoreConfirmed(database: Database): Promise<void> {
    const { rows } = await sql`
        SELECT FROM database_identity NATURAL JOIN get_database_identity()
    `.execute(database);
    if (rows.length === 0) {
        throw new OperatorError(
            "The database at DATABASE_URL was restored or moved. Read docs/how-to/back-up-and-restore.md, " +
                "then run `npm run cli -- confirm-restore --lost-changes <yes|no>`.",
        );
    }
}

export async function confirmRestore(database: Database): Promise<void> {
    await sql`
        UPDATE database_identity SET (copy_id, timeline_id) = (SELECT * FROM get_database_identity())
    `.execute(database);
}

/** A timeline that changes under a running server is a failover, which needs no confirmation. */
export async function acceptFailover(database: Database): Promise<void> {
    await sql`
        UPDATE database_identity SET timeline_id = (get_database_identity()).timeline_id
    `.execute(database);
}
