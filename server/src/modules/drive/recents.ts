import type { Caller } from "../../api/caller.ts";
import type { Clock } from "../../clock.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { FileAccessPolicy } from "../../hooks/file-access.ts";

import { sql } from "kysely";

import { addMilliseconds } from "../../clock.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry, DOWNLOAD_WINDOW_MS } from "../audit/index.ts";
import { DRIVE_RESOURCE } from "./change-drive.ts";
import { authorizeItem } from "./policy.ts";
import { listReadableItems } from "./repository.ts";

export function createDriveFilePolicy(context: ServerContext): FileAccessPolicy {
    return {
        referrerType: "drive_item",
        findReadableReferrer: async (caller, itemIds) =>
            (await listReadableItems(context.database, caller, itemIds))[0]?.id,
        recordRead: (caller, itemId) => recordDownload(context, caller, itemId),
    };
}

/** Puts the item first in the caller's recent files. Returns false for a continued download. */
export async function recordUse(
    clock: Clock,
    transaction: Transaction,
    { orgId, userId }: Caller,
    { downloadKey, itemId }: { downloadKey: string | null; itemId: string },
): Promise<boolean> {
    const use = { downloadKey, usedAt: clock.now() };
    const windowStart = addMilliseconds(use.usedAt, -DOWNLOAD_WINDOW_MS);
    const isNewUse = sql<boolean>`(
        drive_recents.download_key = ${downloadKey} AND drive_recents.used_at > ${windowStart}
    ) IS NOT TRUE`;
    const changedRow = await transaction
        .insertInto("driveRecents")
        .values({ ...use, itemId, orgId, userId })
        .onConflict((conflict) =>
            conflict.columns(["itemId", "userId"]).doUpdateSet(use).where(isNewUse),
        )
        .returning("itemId")
        .executeTakeFirst();
    return changedRow !== undefined;
}

async function recordDownload(
    context: ServerContext,
    caller: Caller,
    itemId: string,
): Promise<void> {
    const isNewDownload = await context.database.transaction().execute(async (transaction) => {
        const { fileId } = await authorizeItem(transaction, caller, itemId);
        const downloadKey = [caller.deviceId, fileId].join(":");
        if (!(await recordUse(context.clock, transaction, caller, { downloadKey, itemId }))) {
            return false;
        }
        await appendAuditEntry(context, transaction, caller, {
            action: "file.download",
            targetId: itemId,
        });
        return true;
    });
    if (isNewDownload) {
        context.realtime.invalidateResource(getUserRoom(caller.userId), DRIVE_RESOURCE);
    }
}
