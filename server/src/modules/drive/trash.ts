import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";

import { ApiError } from "../../api/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { removeFileReferences } from "../files/index.ts";
import { removeRecords } from "../search/index.ts";
import { changeDrive, DRIVE_RESOURCE, lockDrives } from "./change-drive.ts";
import { selectTrash } from "./lists.ts";
import { relocateItem } from "./organize.ts";
import { authorizeTrashAccess, getPermissions, getTopLevel } from "./policy.ts";
import { listReadableItems, selectSubtree, updateItem } from "./repository.ts";

export function trashItem(context: ServerContext, caller: Caller, itemId: string): Promise<void> {
    return changeDrive(context, caller, itemId, async ({ transaction }) => {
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
    return changeDrive(context, caller, itemId, async (change) => {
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
    return changeDrive(context, caller, itemId, async ({ orgId, transaction }) => {
        const item = await authorizeTrashAccess(transaction, caller, itemId, "canManage");
        if (!item.isInTrash) {
            throw new ApiError("not_found", `Drive item id ${itemId} is not in the trash`);
        }
        await deleteSubtree(transaction, orgId, itemId);
    });
}

/** Others' items that the caller trashed leave the caller's trash and stay in their owner's. */
export async function emptyTrash(
    { database, realtime }: ServerContext,
    caller: Caller,
): Promise<void> {
    await database.transaction().execute(async (transaction) => {
        await lockDrives(transaction, caller.orgId);
        for (const item of await selectTrash(transaction, caller).execute()) {
            await (getPermissions(caller, item).canManage
                ? deleteSubtree(transaction, caller.orgId, item.id)
                : updateItem(transaction, item.id, { trashedById: null }));
        }
    });
    realtime.invalidateResource(getUserRoom(caller.userId), DRIVE_RESOURCE);
}

export async function deleteSubtree(
    transaction: Transaction,
    orgId: string,
    itemId: string,
): Promise<void> {
    const deletedRows = await transaction
        .deleteFrom("driveItems")
        .where("id", "in", selectSubtree(transaction, itemId).select("id"))
        .returning("id")
        .execute();
    const itemIds = deletedRows.map(({ id }) => id);
    await removeFileReferences(transaction, "drive_item", itemIds);
    await removeRecords(transaction, { orgId, recordType: "drive_item" }, itemIds);
}
