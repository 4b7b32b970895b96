import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";

import { ApiError } from "../../api/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { changeDrive, DRIVE_RESOURCE } from "./change-drive.ts";
import { deleteSubtrees } from "./deletion.ts";
import { listDriveIds, runWithLockedDrives } from "./locks.ts";
import { relocateItem } from "./organize.ts";
import { authorizeTrashAccess, getPermissions, getTopLevel } from "./policy.ts";
import { listReadableItems, matchTrashedElsewhere, selectItems, updateItem } from "./repository.ts";

export function trashItem(context: ServerContext, caller: Caller, itemId: string): Promise<void> {
    return changeDrive(context, caller, { itemId }, async ({ transaction }) => {
        const item = await authorizeTrashAccess(transaction, caller, itemId, "canMove");
        if (!item.isInTrash) {
            await updateItem(transaction, itemId, {
                trashedAt: context.clock.now(),
                trashedById: caller.userId,
            });
        }
    });
}

/** An item whose folder is still in the trash returns to the top level of its drive. */
export function restoreItem(context: ServerContext, caller: Caller, itemId: string): Promise<void> {
    return changeDrive(context, caller, { itemId }, async (change) => {
        const item = await authorizeTrashAccess(change.transaction, caller, itemId, "canMove");
        if (item.trashedAt === null) {
            return;
        }
        const { ancestorIds, driveId, parentId } = item;
        const [parent] = await listReadableItems(change.transaction, caller, ancestorIds.slice(-1));
        await relocateItem(
            change,
            item,
            parent ? { ancestorIds, driveId, parentId } : getTopLevel(driveId),
        );
        await updateItem(change.transaction, itemId, { trashedAt: null, trashedById: null });
    });
}

export function deleteItem(context: ServerContext, caller: Caller, itemId: string): Promise<void> {
    return changeDrive(context, caller, { itemId }, async ({ orgId, transaction }) => {
        const item = await authorizeTrashAccess(transaction, caller, itemId, "canManage");
        if (!item.isInTrash) {
            throw new ApiError("not_found", `Drive item id ${itemId} is not in the trash`);
        }
        await deleteSubtrees(transaction, orgId, [item]);
    });
}

/** Others' items that the caller trashed leave the caller's trash and stay in their owner's. */
export async function emptyTrash(
    { database, realtime }: ServerContext,
    caller: Caller,
): Promise<void> {
    const listAffectedDriveIds = async (transaction: Transaction) => [
        caller.userId,
        ...(await listDriveIds(
            transaction.selectFrom("driveItems").where(matchTrashedElsewhere(caller.userId)),
        )),
    ];
    await runWithLockedDrives(database, listAffectedDriveIds, async (transaction) => {
        const items = await selectItems(transaction, caller)
            .where("trashedAt", "is not", null)
            .where((where) =>
                where.or([
                    where("driveId", "=", caller.userId),
                    matchTrashedElsewhere(caller.userId),
                ]),
            )
            .execute();
        const ownItems = items.filter((item) => getPermissions(caller, item).canManage);
        await deleteSubtrees(transaction, caller.orgId, ownItems);
        await transaction
            .updateTable("driveItems")
            .set({ trashedById: null })
            .where(matchTrashedElsewhere(caller.userId))
            .execute();
    });
    realtime.invalidateResource(getUserRoom(caller.userId), DRIVE_RESOURCE);
}
