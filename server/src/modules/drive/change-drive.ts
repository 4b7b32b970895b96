import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";

import { sql } from "kysely";

import { acquireAdvisoryLock } from "../../database/advisory-lock.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { selectSubtree } from "./repository.ts";

export const DRIVE_RESOURCE = "drive";

export interface DriveChange {
    cipher: RecordCipher;
    orgId: string;
    transaction: Transaction;
}

/** Changes one item, then refreshes the lists of each member who had or has access to it. */
export async function changeDrive(
    { database, keyRing, realtime }: ServerContext,
    { orgId }: Caller,
    itemId: string,
    applyChange: (change: DriveChange) => Promise<void>,
): Promise<void> {
    const cipher = await keyRing.getRecordCipher(orgId);
    const userIds = await database.transaction().execute(async (transaction) => {
        await lockDrives(transaction, orgId);
        const formerUserIds = await listAffectedUserIds(transaction, orgId, itemId);
        await applyChange({ cipher, orgId, transaction });
        return new Set([
            ...formerUserIds,
            ...(await listAffectedUserIds(transaction, orgId, itemId)),
        ]);
    });
    realtime.invalidateResource([...userIds].map(getUserRoom), DRIVE_RESOURCE);
}

/** An org's changes run one at a time, so that two of them cannot form a cycle or take one name. */
export async function lockDrives(transaction: Transaction, orgId: string): Promise<void> {
    await acquireAdvisoryLock(transaction, `drive:${orgId}`);
}

async function listAffectedUserIds(
    transaction: Transaction,
    orgId: string,
    itemId: string,
): Promise<string[]> {
    const item = await transaction
        .selectFrom("driveItems")
        .select(["ancestorIds", "driveId", "kind"])
        .where("orgId", "=", orgId)
        .where("id", "=", itemId)
        .executeTakeFirst();
    if (item === undefined) {
        return [];
    }
    const shares = await transaction
        .selectFrom("driveShares")
        .select("userId")
        .where("itemId", "=", sql<string>`any(${[...item.ancestorIds, itemId]})`)
        .$if(item.kind === "folder", (query) =>
            query.union(
                selectSubtree(transaction, itemId)
                    .innerJoin("driveShares", "itemId", "id")
                    .select("userId"),
            ),
        )
        .execute();
    return [item.driveId, ...shares.map((share) => share.userId)];
}
