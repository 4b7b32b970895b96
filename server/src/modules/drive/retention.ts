import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { Expiry, RetentionRule } from "../../hooks/retention.ts";

import { countRows } from "../../database/count-rows.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { DRIVE_RESOURCE } from "./change-drive.ts";
import { deleteSubtrees } from "./deletion.ts";
import { listDriveIds, runWithLockedDrives } from "./locks.ts";

/** Bounds the time for which the locks delay members' changes. */
const BATCH_SIZE = 200;

export function createDriveRetentionRules(context: ServerContext): RetentionRule[] {
    return [
        {
            kind: "trash",
            countExpired: (expiry) => countRows(selectExpiredItems(context.database, expiry)),
            deleteExpired: (expiry) => deleteExpiredItems(context, expiry),
        },
    ];
}

async function deleteExpiredItems(
    { database, realtime }: ServerContext,
    expiry: Expiry,
): Promise<void> {
    const { orgId } = expiry;
    const expiredItems = await selectExpiredItems(database, expiry).select("id").execute();
    for (let offset = 0; offset < expiredItems.length; offset += BATCH_SIZE) {
        const itemIds = expiredItems.slice(offset, offset + BATCH_SIZE).map(({ id }) => id);
        // A member can have restored an item since it was listed.
        const selectBatch = (transaction: Database) =>
            selectExpiredItems(transaction, expiry).where("id", "in", itemIds);
        await runWithLockedDrives(
            database,
            (transaction) => listDriveIds(selectBatch(transaction)),
            async (transaction) => {
                const items = await selectBatch(transaction).select(["id", "kind"]).execute();
                await deleteSubtrees(transaction, orgId, items);
            },
        );
    }
    if (expiredItems.length > 0) {
        realtime.invalidateResource(getOrgRoom(orgId), DRIVE_RESOURCE);
    }
}

function selectExpiredItems(database: Database, { cutoff, orgId }: Expiry) {
    return database
        .selectFrom("driveItems")
        .where("orgId", "=", orgId)
        .where("trashedAt", "<", cutoff);
}
