import type { Caller } from "../../api/caller.ts";
import type { Page } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { SearchQuery } from "../search/index.ts";
import type { DriveChange } from "./change-drive.ts";
import type { DriveItem } from "./schemas.ts";

import { sql } from "kysely";

import { indexRecords, searchRecords } from "../search/index.ts";
import { decryptName, presentItem } from "./presenter.ts";
import { listReadableItems } from "./repository.ts";

/** An entry's scope is its drive, so that sharing changes no entry. Each hit is authorized. */
export async function indexItems(
    { cipher, orgId, transaction }: DriveChange,
    itemIds: string[],
): Promise<void> {
    const rows = await transaction
        .selectFrom("driveItems")
        .select(["driveId", "encryptedName", "id", "modifiedAt"])
        .where("id", "=", sql<string>`any(${itemIds})`)
        .execute();
    const records = rows.map((row) => ({
        id: row.id,
        scopeId: row.driveId,
        sortTime: row.modifiedAt,
        text: decryptName(cipher, row),
    }));
    await indexRecords(transaction, { cipher, orgId, recordType: "drive_item" }, records);
}

export async function searchItems(
    { database, keyRing }: ServerContext,
    caller: Caller,
    query: SearchQuery,
): Promise<Page<DriveItem>> {
    const { orgId, userId } = caller;
    const cipher = await keyRing.getRecordCipher(orgId);
    const sharedDrives = await database
        .selectFrom("driveShares")
        .innerJoin("driveItems", "driveItems.id", "driveShares.itemId")
        .select("driveId")
        .distinct()
        .where("userId", "=", userId)
        .execute();
    return searchRecords(
        database,
        { cipher, orgId, recordType: "drive_item" },
        {
            ...query,
            scopeIds: [userId, ...sharedDrives.map(({ driveId }) => driveId)],
            loadItems: async (itemIds) =>
                (await listReadableItems(database, caller, itemIds)).map((row) =>
                    presentItem(cipher, caller, row),
                ),
            getText: (item) => item.name,
        },
    );
}
