import type { Caller } from "../../api/caller.ts";
import type { Database } from "../../database/database.ts";
import type { ItemRow } from "./repository.ts";

import { ApiError } from "../../api/api-error.ts";
import { listReadableItems, selectItems } from "./repository.ts";

type Permission = "canEdit" | "canManage" | "canMove";

/** The columns that place an item in the tree. */
export type Location = Pick<ItemRow, "ancestorIds" | "driveId" | "parentId">;

/** A folder that an editor created can hold others' files, so only a file is theirs to manage. */
export function getPermissions(caller: Caller, item: ItemRow): Record<Permission, boolean> {
    const canMove = item.isDriveOwner || item.inheritedAccess === "edit";
    const isOwnFile = item.kind === "file" && item.ownerId === caller.userId;
    return {
        canEdit: item.isDriveOwner || item.access === "edit",
        canManage: item.isDriveOwner || (canMove && isOwnFile),
        canMove,
    };
}

export async function authorizeItem(
    database: Database,
    caller: Caller,
    itemId: string,
    permission?: Permission,
): Promise<ItemRow> {
    const [item] = await listReadableItems(database, caller, [itemId]);
    return assertPermission(caller, itemId, item, permission);
}

/** Accepts an item whether or not it is in the trash, where only members who can move it see it. */
export async function authorizeTrashAccess(
    database: Database,
    caller: Caller,
    itemId: string,
    permission: Permission,
): Promise<ItemRow> {
    const item = await selectItems(database, caller).where("id", "=", itemId).executeTakeFirst();
    if (!item?.isInTrash) {
        return authorizeItem(database, caller, itemId, permission);
    }
    return assertPermission(
        caller,
        itemId,
        getPermissions(caller, item).canMove ? item : undefined,
        permission,
    );
}

/** Checks that `caller` may add items to the folder, and returns the location of those items. */
export async function authorizeDestination(
    database: Database,
    caller: Caller,
    folderId: string | null,
): Promise<Location> {
    if (folderId === null) {
        return getTopLevel(caller.userId);
    }
    const { ancestorIds, driveId } = await authorizeItem(
        database,
        caller,
        folderId,
        "canEdit",
    ).then(assertFolder);
    return { ancestorIds: [...ancestorIds, folderId], driveId, parentId: folderId };
}

export function getTopLevel(driveId: string): Location {
    return { ancestorIds: [], driveId, parentId: null };
}

function assertFolder(item: ItemRow): ItemRow {
    if (item.kind !== "folder") {
        throw new ApiError("invalid_request", `parentId ${item.id} is a file`);
    }
    return item;
}

function assertPermission(
    caller: Caller,
    itemId: string,
    item: ItemRow | undefined,
    permission?: Permission,
): ItemRow {
    if (item === undefined) {
        throw new ApiError("not_found", `No Drive item has id ${itemId}`);
    }
    if (permission && !getPermissions(caller, item)[permission]) {
        throw new ApiError(
            "forbidden",
            `The caller lacks ${permission} for Drive item id ${itemId}`,
        );
    }
    return item;
}
