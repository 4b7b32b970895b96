import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { RecordCipher } from "../keys/index.ts";

import { sql } from "kysely";

import { getUserRoom } from "../../realtime/rooms.ts";
import { getDriveId, runWithLockedDrives } from "./locks.ts";
import { selectSubtree } from "./repository.ts";

export const DRIVE_RESOURCE = "drive";

export interface DriveChange {
    cipher: RecordCipher;
    orgId: string;
    transaction: Transaction;
}

interface ChangeTarget {
    itemId: string;
    /** The existing items whose drives change. Null is the caller's top level. */
    lockedItemIds?: (string | null)[];
}

/** Changes one item, then refreshes the lists of each member who had or has access to it. */
export async function changeDrive(
    { database, keyRing, realtime }: ServerContext,
    caller: Caller,
    { itemId, lockedItemIds = [itemId] }: ChangeTarget,
    applyChange: (change: DriveChange) => Promise<void>,
): Promise<void> {
    const { orgId } = caller;
    const cipher = await keyRing.getRecordCipher(orgId);
    const listAffectedDriveIds = (transaction: Transaction) =>
        Promise.all(lockedItemIds.map((id) => getDriveId(transaction, caller, id)));
    const userIds = await runWithLockedDrives(
        database,
        listAffectedDriveIds,
        async (transaction) => {
            const formerUserIds = await listAffectedUserIds(transaction, orgId, itemId);
            await applyChange({ cipher, orgId, transaction });
            return new Set([
                ...formerUserIds,
                ...(await listAffectedUserIds(transaction, orgId, itemId)),
            ]);
        },
    );
    realtime.invalidateResource([...userIds].map(getUserRoom), DRIVE_RESOURCE);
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
