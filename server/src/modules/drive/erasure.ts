import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { Erasure } from "../../hooks/personal-data.ts";
import type { DriveChange } from "./change-drive.ts";

import { getOrgRoom } from "../../realtime/rooms.ts";
import { DRIVE_RESOURCE } from "./change-drive.ts";
import { deleteSubtrees } from "./deletion.ts";
import { listDriveIds, runWithLockedDrives } from "./locks.ts";
import { relocateItem } from "./organize.ts";
import { getTopLevel } from "./policy.ts";
import { selectItems, selectSubtree } from "./repository.ts";
import { indexSubtree } from "./search.ts";

export async function eraseDrive(
    { database, keyRing, realtime }: ServerContext,
    erasure: Erasure,
): Promise<void> {
    const { orgId, userId } = erasure;
    const cipher = await keyRing.getRecordCipher(orgId);
    const listAffectedDriveIds = (transaction: Transaction) =>
        listErasedDriveIds(transaction, erasure);
    await runWithLockedDrives(database, listAffectedDriveIds, async (transaction) => {
        const change = { cipher, orgId, transaction };
        await revokeReceivedShares(change, userId);
        await transaction.deleteFrom("driveRecents").where("userId", "=", userId).execute();
        await transferSharedItems(change, erasure);

        const privateItems = await transaction
            .selectFrom("driveItems")
            .select(["id", "kind"])
            .where((where) => where.and({ containerId: userId, orgId }))
            .execute();
        await deleteSubtrees(transaction, orgId, privateItems);

        const updateItems = transaction.updateTable("driveItems").where("orgId", "=", orgId);
        await updateItems
            .set((builder) => ({ ownerId: builder.ref("driveId") }))
            .where("ownerId", "=", userId)
            .execute();
        await updateItems.set({ trashedById: null }).where("trashedById", "=", userId).execute();
    });
    realtime.invalidateResource(getOrgRoom(orgId), DRIVE_RESOURCE);
}

/** The drives of the member and the heir, and each drive that names the member. */
async function listErasedDriveIds(
    transaction: Transaction,
    { heirId, orgId, userId }: Erasure,
): Promise<string[]> {
    const sharedIds = transaction
        .selectFrom("driveShares")
        .select("itemId")
        .where("userId", "=", userId);
    const items = transaction
        .selectFrom("driveItems")
        .where("orgId", "=", orgId)
        .where((where) =>
            where.or([
                where("ownerId", "=", userId),
                where("trashedById", "=", userId),
                where("id", "in", sharedIds),
            ]),
        );
    return [userId, heirId, ...(await listDriveIds(items))];
}

async function revokeReceivedShares(change: DriveChange, userId: string): Promise<void> {
    const shares = await change.transaction
        .deleteFrom("driveShares")
        .where("userId", "=", userId)
        .returning("itemId")
        .execute();
    for (const { itemId } of shares) {
        await indexSubtree(change, itemId);
    }
}

/** Moves the items that have a share, or that another member added, to the top of the heir's drive. */
async function transferSharedItems(change: DriveChange, erasure: Erasure): Promise<void> {
    const { transaction } = change;
    const { heirId, userId } = erasure;
    const items = await selectItems(transaction, erasure).where("driveId", "=", userId).execute();
    const sharedItems = items.filter(
        (item) => !item.isInTrash && (item.isShared || item.ownerId !== userId),
    );
    const sharedIds = new Set(sharedItems.map(({ id }) => id));
    const rootItems = sharedItems.filter(
        ({ ancestorIds }) => !ancestorIds.some((id) => sharedIds.has(id)),
    );
    for (const item of rootItems) {
        await transaction
            .deleteFrom("driveShares")
            .where("userId", "=", heirId)
            .where("itemId", "in", selectSubtree(transaction, item.id).select("id"))
            .execute();
        await relocateItem(change, item, getTopLevel(heirId));
    }
}
