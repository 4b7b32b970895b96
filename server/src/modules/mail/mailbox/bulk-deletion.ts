import type { Expression } from "kysely";

import type { ServerContext } from "../../../context.ts";

import { announceMailboxChange } from "./mailbox.ts";
import { deleteMailRows } from "./repository.ts";

const BATCH_SIZE = 1000;

/** Deletes the org's messages that match `condition`, one batch per transaction. */
export async function deleteMatchingMail(
    context: ServerContext,
    orgId: string,
    condition: Expression<boolean>,
): Promise<void> {
    const ownerIds = new Set<string>();
    let rowCount: number;
    do {
        rowCount = await context.database.transaction().execute(async (transaction) => {
            const rows = await transaction
                .selectFrom("mailMessages")
                .select(["id", "ownerId"])
                .where("orgId", "=", orgId)
                .where(condition)
                .limit(BATCH_SIZE)
                .forUpdate()
                .execute();
            const mailIds = rows.map(({ id }) => id);
            await deleteMailRows(transaction, orgId, mailIds);
            for (const { ownerId } of rows) {
                ownerIds.add(ownerId);
            }
            return rows.length;
        });
    } while (rowCount === BATCH_SIZE);
    for (const ownerId of ownerIds) {
        announceMailboxChange(context, ownerId);
    }
}
