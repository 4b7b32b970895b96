import type { Transaction } from "../../database/database.ts";
import type { ItemRow } from "./repository.ts";

import { sql } from "kysely";

import { removeFileReferences } from "../files/index.ts";
import { removeRecords } from "../search/index.ts";
import { listSubtreeIds } from "./repository.ts";

/** Deletes `items` and everything below them, with their file references and search entries. */
export async function deleteSubtrees(
    transaction: Transaction,
    orgId: string,
    items: Pick<ItemRow, "id" | "kind">[],
): Promise<void> {
    const idLists: string[][] = [];
    for (const { id, kind } of items) {
        idLists.push(kind === "folder" ? await listSubtreeIds(transaction, id) : [id]);
    }
    const itemIds = idLists.flat();
    await transaction
        .deleteFrom("driveItems")
        .where("id", "=", sql<string>`any(${itemIds})`)
        .execute();
    await removeFileReferences(transaction, "drive_item", itemIds);
    await removeRecords(transaction, { orgId, recordType: "drive_item" }, itemIds);
}
