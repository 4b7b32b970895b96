import type { Database, Transaction } from "../../../database/database.ts";

import { acquireAdvisoryLock } from "../../../database/advisory-lock.ts";

interface BacklogRow {
    isNew: boolean;
    messageIds: string[];
}

export async function enqueueReindexing(
    transaction: Transaction,
    orgId: string,
    messageIds: string[],
): Promise<void> {
    await transaction
        .insertInto("messageBacklog")
        .values({ isNew: false, messageIds, orgId })
        .execute();
}

export async function listBacklogOrgIds(database: Database): Promise<string[]> {
    const rows = await database.selectFrom("messageBacklog").select("orgId").distinct().execute();
    return rows.map((row) => row.orgId);
}

/**
 * Deletes and returns the org's oldest rows. The lock admits one process per org until the commit,
 * so that the index entry of an old text cannot overwrite that of a newer one.
 */
export async function takeBacklogRows(
    transaction: Transaction,
    orgId: string,
    limit: number,
): Promise<BacklogRow[]> {
    await acquireAdvisoryLock(transaction, `message-backlog:${orgId}`);
    const oldestIds = transaction
        .selectFrom("messageBacklog")
        .select("id")
        .where("orgId", "=", orgId)
        .orderBy("id")
        .limit(limit);
    return transaction
        .deleteFrom("messageBacklog")
        .where("orgId", "=", orgId)
        .where("id", "in", oldestIds)
        .returning(["isNew", "messageIds"])
        .execute();
}
