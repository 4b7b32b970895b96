import type { Caller } from "../../api/caller.ts";
import type { Transaction } from "../../database/database.ts";

/**
 * Records `operationId` in `transaction`. Returns false for a replay, which the caller must answer
 * with the current state and no change.
 */
export async function claimOperation(
    transaction: Transaction,
    { orgId, userId }: Caller,
    operationId: string,
): Promise<boolean> {
    const insertedRow = await transaction
        .insertInto("appliedOperations")
        .values({ operationId, orgId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("operationId")
        .executeTakeFirst();
    return insertedRow !== undefined;
}
