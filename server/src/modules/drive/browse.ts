import type { Caller } from "../../api/caller.ts";
import type { Page } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { ItemRow } from "./repository.ts";
import type { DriveItem, DriveItemDetails, FolderQuery } from "./schemas.ts";

import { sql } from "kysely";
import { z } from "zod";

import { createPage, parseCursor } from "../../api/pagination.ts";
import { timestampSchema } from "../../api/schemas.ts";
import { authorizeItem } from "./policy.ts";
import { presentItem } from "./presenter.ts";
import { listReadableItems, selectItems } from "./repository.ts";

const SORT_COLUMNS = {
    modified: ["modifiedAt", "nameRank"],
    name: ["nameRank"],
    size: ["sizeBytes", "nameRank"],
} as const;

const cursorSchema = z.object({
    kind: z.enum(["folder", "file"]),
    modifiedAt: timestampSchema,
    nameRank: z.number(),
    sizeBytes: z.int32(),
});

export async function getItem(
    { database, keyRing }: ServerContext,
    caller: Caller,
    itemId: string,
): Promise<DriveItemDetails> {
    const item = await authorizeItem(database, caller, itemId);
    const ancestors = await listReadableItems(database, caller, item.ancestorIds);
    ancestors.sort((left, right) => left.ancestorIds.length - right.ancestorIds.length);
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    return {
        item: presentItem(cipher, caller, item),
        ancestors: ancestors.map((row) => presentItem(cipher, caller, row)),
    };
}

/** Lists the folders first, then the files. */
export async function listFolder(
    { database, keyRing }: ServerContext,
    caller: Caller,
    query: FolderQuery,
): Promise<Page<DriveItem>> {
    const { folderId, limit } = query;
    const containerId =
        folderId === undefined
            ? caller.userId
            : (await authorizeItem(database, caller, folderId)).id;
    const cursor = parseCursor(cursorSchema, query.cursor);

    function listRows(kind: ItemRow["kind"], rowLimit: number): Promise<ItemRow[]> {
        // Folders have no size, so they stay in the order of their names.
        const direction = kind === "folder" && query.sort === "size" ? "asc" : query.direction;
        const columns = SORT_COLUMNS[query.sort];
        let rowQuery = selectItems(database, caller)
            .where("containerId", "=", containerId)
            .where("kind", "=", kind)
            .where("trashedAt", "is", null)
            .limit(rowLimit);
        for (const column of columns) {
            rowQuery = rowQuery.orderBy(column, direction);
        }
        if (cursor?.kind === kind) {
            const sortKey = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
            const cursorKey = sql`(${sql.join(columns.map((column) => cursor[column]))})`;
            rowQuery = rowQuery.where(sortKey, direction === "asc" ? ">" : "<", cursorKey);
        }
        return rowQuery.execute();
    }

    const folders = cursor?.kind === "file" ? [] : await listRows("folder", limit + 1);
    const files = await listRows("file", limit + 1 - folders.length);
    const page = createPage(
        [...folders, ...files],
        limit,
        ({ kind, modifiedAt, nameRank, sizeBytes }) => ({ kind, modifiedAt, nameRank, sizeBytes }),
    );
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    return { ...page, items: page.items.map((row) => presentItem(cipher, caller, row)) };
}
