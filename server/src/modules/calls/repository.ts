import type { Selectable } from "kysely";

import type { Database, Transaction } from "../../database/database.ts";
import type { DB } from "../../database/schema.generated.ts";

export type CallRow = Selectable<DB["calls"]>;
export type ParticipantRow = Selectable<DB["callParticipants"]>;

export async function countParticipants(
    database: Database,
    callId: string,
    status: ParticipantRow["status"],
): Promise<number> {
    const { count } = await database
        .selectFrom("callParticipants")
        .select(database.fn.countAll<number>().as("count"))
        .where("callId", "=", callId)
        .where("status", "=", status)
        .executeTakeFirstOrThrow();
    return count;
}

export async function replaceInvitees(
    transaction: Transaction,
    { expiresAt, id: callId, orgId }: CallRow,
    userIds: string[],
): Promise<void> {
    await transaction.deleteFrom("callInvitees").where("callId", "=", callId).execute();
    await transaction
        .insertInto("callInvitees")
        .values([...new Set(userIds)].map((userId) => ({ callId, expiresAt, orgId, userId })))
        .execute();
}
