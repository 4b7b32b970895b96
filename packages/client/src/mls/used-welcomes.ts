import type { Database } from "../database";
import type { GroupVersion } from "./protocol/group-state";

/**
 * A last-resort key package opens its Welcome again. Joining an epoch twice would restart this
 * device's ratchet, and so reuse its message keys.
 */
export async function isWelcomeUsed(
    database: Database,
    { epoch, mlsGroupId }: GroupVersion,
): Promise<boolean> {
    const row = await database
        .selectFrom("mlsUsedWelcomes")
        .select("epoch")
        .where((where) => where.and({ epoch, mlsGroupId }))
        .executeTakeFirst();
    return row !== undefined;
}

export async function markWelcomeUsed(database: Database, version: GroupVersion): Promise<void> {
    await database.insertInto("mlsUsedWelcomes").orIgnore().values(version).execute();
}
