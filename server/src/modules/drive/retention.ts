import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { Expiry, RetentionRule } from "../../hooks/retention.ts";

import { countRows } from "../../database/count-rows.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { DRIVE_RESOURCE, lockDrives } from "./change-drive.ts";
import { deleteSubtrees } from "./deletion.ts";

/** Bounds the time for which the lock delays members' changes. */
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
        await database.transaction().execute(async (transaction) => {
            await lockDrives(transaction, orgId);
            // A member can have restored an item since it was listed.
            const items = await selectExpiredItems(transaction, expiry)
                .select(["id", "kind"])
                .where("id", "in", itemIds)
                .execute();
            await deleteSubtrees(transaction, orgId, items);
        });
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
