import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { ServerModule } from "../../server-module.ts";

export function createOperationsModule({ database }: ServerContext): ServerModule {
    return {
        personalData: {
            tables: {
                appliedOperations: { omissionReason: "A row holds only a random request id." },
            },
            eraseData: ({ userId }) =>
                database.deleteFrom("appliedOperations").where("userId", "=", userId).execute(),
        },
    };
}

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

/** Lets a handler skip, on a replay, the checks that precede its transaction. */
export async function isOperationApplied(
    database: Database,
    { userId }: Caller,
    operationId: string,
): Promise<boolean> {
    const row = await database
        .selectFrom("appliedOperations")
        .select("operationId")
        .where("userId", "=", userId)
        .where("operationId", "=", operationId)
        .executeTakeFirst();
    return row !== undefined;
}
