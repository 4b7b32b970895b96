import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { DriveChange } from "./change-drive.ts";
import type { ItemRow } from "./repository.ts";
import type { NewShares, ShareList } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { countRows } from "../../database/count-rows.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { assertActiveMembers } from "../members/index.ts";
import { changeDrive } from "./change-drive.ts";
import { authorizeItem } from "./policy.ts";
import { MAX_SHARES_PER_ITEM } from "./schemas.ts";
import { indexItems, indexSubtree } from "./search.ts";

/** Lists the item's own shares and those that it inherits. */
export async function listShares(
    { database }: ServerContext,
    caller: Caller,
    itemId: string,
): Promise<ShareList> {
    const { ancestorIds } = await authorizeItem(database, caller, itemId);
    const items = await database
        .selectFrom("driveShares")
        .select(["itemId", "userId", "access"])
        .where("itemId", "in", [...ancestorIds, itemId])
        .orderBy("createdAt")
        .orderBy("userId")
        .execute();
    return { items };
}

/** Adds shares, or changes the access of existing ones. */
export function shareItem(
    context: ServerContext,
    caller: Caller,
    itemId: string,
    { access, userIds }: NewShares,
): Promise<void> {
    return changeDrive(context, caller, { itemId }, async (change) => {
        const { orgId, transaction } = change;
        const item = await authorizeItem(transaction, caller, itemId, "canManage");
        if (userIds.includes(caller.userId) || userIds.includes(item.driveId)) {
            throw new ApiError(
                "invalid_request",
                "userIds contains the caller or the drive's owner",
            );
        }
        await assertActiveMembers(transaction, orgId, userIds);
        const share = {
            access,
            createdAt: context.clock.now(),
            itemId,
            itemKind: item.kind,
            orgId,
        };
        const changedShares = await transaction
            .insertInto("driveShares")
            .values([...new Set(userIds)].map((userId) => ({ ...share, userId })))
            .onConflict((conflict) =>
                conflict
                    .columns(["itemId", "userId"])
                    .doUpdateSet({ access })
                    .where("driveShares.access", "<>", access),
            )
            .returning("userId")
            .execute();
        const shareCount = await countShares(transaction, itemId);
        if (shareCount > MAX_SHARES_PER_ITEM) {
            throw new ApiError(
                "too_many_shares",
                `shareCount ${shareCount} exceeds ${MAX_SHARES_PER_ITEM}`,
            );
        }
        await indexShareChange(change, item);
        for (const { userId } of changedShares) {
            await appendAuditEntry(context, transaction, caller, {
                action: "file.share",
                subjectId: userId,
                targetId: itemId,
            });
        }
    });
}

/** A member can also give up their own share. */
export function revokeShare(
    context: ServerContext,
    caller: Caller,
    itemId: string,
    userId: string,
): Promise<void> {
    return changeDrive(context, caller, { itemId }, async (change) => {
        const { transaction } = change;
        const item = await authorizeItem(
            transaction,
            caller,
            itemId,
            userId === caller.userId ? undefined : "canManage",
        );
        const revokedShare = await transaction
            .deleteFrom("driveShares")
            .where("itemId", "=", itemId)
            .where("userId", "=", userId)
            .returning("userId")
            .executeTakeFirst();
        if (revokedShare) {
            await indexShareChange(change, item);
            await appendAuditEntry(context, transaction, caller, {
                action: "file.unshare",
                subjectId: userId,
                targetId: itemId,
            });
        }
    });
}

/** `formerItem` was read before the change. */
async function indexShareChange(change: DriveChange, formerItem: ItemRow): Promise<void> {
    const { id } = formerItem;
    const isShared = (await countShares(change.transaction, id)) > 0;
    await (isShared === formerItem.isShared ? indexItems(change, [id]) : indexSubtree(change, id));
}

function countShares(transaction: Transaction, itemId: string): Promise<number> {
    return countRows(transaction.selectFrom("driveShares").where("itemId", "=", itemId));
}
