import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { DriveChange } from "./change-drive.ts";
import type { Location } from "./policy.ts";
import type { ItemRow } from "./repository.ts";

import { sql } from "kysely";

import { ApiError } from "../../api/api-error.ts";
import { countRows } from "../../database/count-rows.ts";
import { changeDrive } from "./change-drive.ts";
import { claimName, claimNumberedName } from "./names.ts";
import { authorizeDestination, authorizeItem } from "./policy.ts";
import { decryptName } from "./presenter.ts";
import { selectSubtree, updateItem } from "./repository.ts";
import { indexItems, indexSubtree } from "./search.ts";

const MAX_FOLDER_DEPTH = 20;

export function assertFolderDepth(depth: number): void {
    if (depth > MAX_FOLDER_DEPTH) {
        throw new ApiError("folder_too_deep", `depth ${depth} exceeds ${MAX_FOLDER_DEPTH}`);
    }
}

export function renameItem(
    context: ServerContext,
    caller: Caller,
    itemId: string,
    name: string,
): Promise<void> {
    return changeDrive(context, caller, { itemId }, async (change) => {
        const item = await authorizeItem(change.transaction, caller, itemId, "canEdit");
        await updateItem(change.transaction, itemId, await claimName(change, { ...item, name }));
        await indexItems(change, [itemId]);
    });
}

export function moveItem(
    context: ServerContext,
    caller: Caller,
    itemId: string,
    parentId: string | null,
): Promise<void> {
    const target = { itemId, lockedItemIds: [itemId, parentId] };
    return changeDrive(context, caller, target, async (change) => {
        const item = await authorizeItem(change.transaction, caller, itemId, "canMove");
        const location = await authorizeDestination(change.transaction, caller, parentId);
        if (location.ancestorIds.includes(itemId)) {
            throw new ApiError(
                "move_into_itself",
                `parentId ${String(parentId)} lies within id ${itemId}`,
            );
        }
        if (location.driveId !== item.driveId) {
            await authorizeItem(change.transaction, caller, itemId, "canManage");
        }
        await relocateItem(change, item, location);
    });
}

/** Moves `item` and everything below it. A name that is taken at `location` gets a number. */
export async function relocateItem(
    change: DriveChange,
    item: ItemRow,
    location: Location,
): Promise<void> {
    const { cipher, transaction } = change;
    const nameColumns = await claimNumberedName(change, {
        ...location,
        id: item.id,
        name: decryptName(cipher, item),
    });
    if (location.parentId !== item.parentId || location.driveId !== item.driveId) {
        await relocateDescendants(transaction, item, location);
    }
    await updateItem(transaction, item.id, { ...location, ...nameColumns });
    await indexItems(change, [item.id]);
    if (await changesInheritedAccess(transaction, item, location)) {
        await indexSubtree(change, item.id);
    }
}

async function relocateDescendants(
    transaction: Transaction,
    item: ItemRow,
    { ancestorIds, driveId }: Location,
): Promise<void> {
    const { maxDepth } = await selectSubtree(transaction, item.id)
        .select(sql<number | null>`max(cardinality(ancestor_ids)) + 1`.as("maxDepth"))
        .where("kind", "=", "folder")
        .executeTakeFirstOrThrow();
    if (maxDepth === null) {
        return;
    }
    assertFolderDepth(maxDepth + ancestorIds.length - item.ancestorIds.length);
    await transaction
        .updateTable("driveItems")
        .set({
            ancestorIds: sql`${ancestorIds}::uuid[] || ancestor_ids[${item.ancestorIds.length + 1}::integer:]`,
            driveId,
        })
        .where(sql<boolean>`ancestor_ids @> ${[item.id]}`)
        .execute();
}

/** Whether the move changes the drive, or enters or leaves a shared folder. */
async function changesInheritedAccess(
    transaction: Transaction,
    source: Location,
    destination: Location,
): Promise<boolean> {
    const folderIds = [
        ...source.ancestorIds.filter((id) => !destination.ancestorIds.includes(id)),
        ...destination.ancestorIds.filter((id) => !source.ancestorIds.includes(id)),
    ];
    const shares = transaction
        .selectFrom("driveShares")
        .where("itemId", "=", sql<string>`any(${folderIds})`);
    return source.driveId !== destination.driveId || (await countRows(shares)) > 0;
}
