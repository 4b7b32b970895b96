import type { Caller } from "../../api/caller.ts";
import type { Page } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { SearchQuery } from "../search/index.ts";
import type { DriveChange } from "./change-drive.ts";
import type { DriveItem } from "./schemas.ts";

import { sql } from "kysely";

import {
    createRecordLister,
    indexRecords,
    replaceRecordScopes,
    searchRecords,
} from "../search/index.ts";
import { decryptName, presentItem } from "./presenter.ts";
import { listReadableItems, selectSubtree } from "./repository.ts";

/** An item's drive, the members it is shared with, and the shared folders above it. */
const SCOPE_IDS = sql<string[]>`array_remove(drive_id
    || ARRAY(SELECT user_id FROM drive_shares WHERE item_id = drive_items.id)
    || ARRAY(
        SELECT (SELECT item_id FROM drive_shares WHERE item_id = ancestor_id LIMIT 1)
        FROM unnest(ancestor_ids) AS ancestor_id
    ), NULL)`;

/** Call it when the name, the content or the shares of the items change. */
export async function indexItems(
    { cipher, orgId, transaction }: DriveChange,
    itemIds: string[],
): Promise<void> {
    const rows = await transaction
        .selectFrom("driveItems")
        .select(["encryptedName", "id", "modifiedAt as sortTime", SCOPE_IDS.as("scopeIds")])
        .where("id", "=", sql<string>`any(${itemIds})`)
        .execute();
    const records = rows.map((row) => ({ ...row, text: decryptName(cipher, row) }));
    await indexRecords(transaction, { cipher, orgId, recordType: "drive_item" }, records);
}

/** Call it when an item gets its first share, loses its last one, or inherits different ones. */
export async function indexSubtree({ transaction }: DriveChange, itemId: string): Promise<void> {
    const items = selectSubtree(transaction, itemId).select(["id", SCOPE_IDS.as("scopeIds")]);
    await replaceRecordScopes(transaction, "drive_item", items);
}

export async function searchItems(
    { database, keyRing }: ServerContext,
    caller: Caller,
    query: SearchQuery,
): Promise<Page<DriveItem>> {
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    const folderShares = await database
        .selectFrom("driveShares")
        .select("itemId")
        .where("userId", "=", caller.userId)
        .where("itemKind", "=", "folder")
        .execute();
    const scopeIds = [caller.userId, ...folderShares.map(({ itemId }) => itemId)];
    return searchRecords(query, {
        listCandidates: createRecordLister(
            database,
            { cipher, recordType: "drive_item" },
            scopeIds,
        ),
        async loadItems(itemIds) {
            const rows = await listReadableItems(database, caller, itemIds);
            return rows.map((row) => presentItem(cipher, caller, row));
        },
        getText: (item) => item.name,
    });
}
