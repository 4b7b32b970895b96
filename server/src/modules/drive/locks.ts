import type { SelectQueryBuilder } from "kysely";

import type { Caller } from "../../api/caller.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { DB } from "../../database/schema.generated.ts";

import { ApiError } from "../../api/api-error.ts";
import { acquireAdvisoryLock } from "../../database/advisory-lock.ts";

/**
 * Runs `callback` in a transaction that has locked the listed drives. The changes of one drive thus
 * run one at a time, so that two of them cannot form a cycle or take one name.
 */
export async function runWithLockedDrives<Result>(
    database: Database,
    listAffectedDriveIds: (transaction: Transaction) => Promise<string[]>,
    callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const outcome = await database.transaction().execute(async (transaction) => {
        const lockedIds = new Set(await listAffectedDriveIds(transaction));
        // A fixed order prevents deadlocks.
        for (const driveId of [...lockedIds].sort()) {
            await acquireAdvisoryLock(transaction, `drive:${driveId}`);
        }
        // An item can have moved to another drive during the wait.
        const isLocked = (await listAffectedDriveIds(transaction)).every((id) => lockedIds.has(id));
        return isLocked ? { result: await callback(transaction) } : null;
    });
    return outcome ? outcome.result : runWithLockedDrives(database, listAffectedDriveIds, callback);
}

/** Returns the drive of `itemId`, or the caller's own for null. It does not authorize the caller. */
export async function getDriveId(
    database: Database,
    { orgId, userId }: Caller,
    itemId: string | null,
): Promise<string> {
    if (itemId === null) {
        return userId;
    }
    const { driveId } = await database
        .selectFrom("driveItems")
        .select("driveId")
        .where((where) => where.and({ id: itemId, orgId }))
        .executeTakeFirstOrThrow(() => new ApiError("not_found", `No Drive item has id ${itemId}`));
    return driveId;
}

/** Lists the distinct drives of the items that `query` selects. */
export async function listDriveIds(
    query: SelectQueryBuilder<DB, "driveItems", object>,
): Promise<string[]> {
    const rows = await query.select("driveId").distinct().execute();
    return rows.map(({ driveId }) => driveId);
}
