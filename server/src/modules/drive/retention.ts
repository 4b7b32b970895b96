import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { Expiry, RetentionRule } from "../../hooks/retention.ts";

import { countRows } from "../../database/count-rows.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { DRIVE_RESOURCE, lockDrives } from "./change-drive.ts";
import { deleteSubtree } from "./trash.ts";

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
    const items = await selectExpiredItems(database, expiry).select("id").execute();
    for (const { id } of items) {
        await database.transaction().execute(async (transaction) => {
            await lockDrives(transaction, orgId);
            // A member can have restored the item since it was listed.
            if (
                (await countRows(selectExpiredItems(transaction, expiry).where("id", "=", id))) > 0
            ) {
                await deleteSubtree(transaction, orgId, id);
            }
        });
    }
    if (items.length > 0) {
        realtime.invalidateResource(getOrgRoom(orgId), DRIVE_RESOURCE);
    }
}

function selectExpiredItems(database: Database, { cutoff, orgId }: Expiry) {
    return database
        .selectFrom("driveItems")
        .where("orgId", "=", orgId)
        .where("trashedAt", "<", cutoff);
}
