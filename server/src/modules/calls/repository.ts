import type { Selectable } from "kysely";

import type { Database, Transaction } from "../../database/database.ts";
import type { DB } from "../../database/schema.generated.ts";

import { countRows } from "../../database/count-rows.ts";

export type CallRow = Selectable<DB["calls"]>;
export type ParticipantRow = Selectable<DB["callParticipants"]>;

export function countParticipants(
    database: Database,
    callId: string,
    status: ParticipantRow["status"],
): Promise<number> {
    return countRows(
        database
            .selectFrom("callParticipants")
            .where("callId", "=", callId)
            .where("status", "=", status),
    );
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
