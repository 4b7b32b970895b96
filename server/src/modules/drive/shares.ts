import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { NewShares, ShareList } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { assertActiveMembers } from "../members/index.ts";
import { changeDrive } from "./change-drive.ts";
import { authorizeItem } from "./policy.ts";
import { MAX_SHARES_PER_ITEM } from "./schemas.ts";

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
    return changeDrive(context, caller, itemId, async ({ orgId, transaction }) => {
        const { driveId } = await authorizeItem(transaction, caller, itemId, "canManage");
        if (userIds.includes(caller.userId) || userIds.includes(driveId)) {
            throw new ApiError(
                "invalid_request",
                "userIds contains the caller or the drive's owner",
            );
        }
        await assertActiveMembers(transaction, orgId, userIds);
        const createdAt = context.clock.now();
        const changedShares = await transaction
            .insertInto("driveShares")
            .values(
                [...new Set(userIds)].map((userId) => ({
                    access,
                    createdAt,
                    itemId,
                    orgId,
                    userId,
                })),
            )
            .onConflict((conflict) =>
                conflict
                    .columns(["itemId", "userId"])
                    .doUpdateSet({ access })
                    .where("driveShares.access", "<>", access),
            )
            .returning("userId")
            .execute();
        const shares = await transaction
            .selectFrom("driveShares")
            .select("userId")
            .where("itemId", "=", itemId)
            .execute();
        if (shares.length > MAX_SHARES_PER_ITEM) {
            throw new ApiError(
                "too_many_shares",
                `${shares.length} shares exceed ${MAX_SHARES_PER_ITEM}`,
            );
        }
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
    return changeDrive(context, caller, itemId, async ({ transaction }) => {
        await authorizeItem(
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
            await appendAuditEntry(context, transaction, caller, {
                action: "file.unshare",
                subjectId: userId,
                targetId: itemId,
            });
        }
    });
}
