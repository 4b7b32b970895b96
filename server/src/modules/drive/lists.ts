import type { Caller } from "../../api/caller.ts";
import type { Page, PageQuery } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { DriveItem, DriveItemDetails, DriveView } from "./schemas.ts";

import { sql } from "kysely";
import { z } from "zod";

import { createPage, parseCursor } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { authorizeItem, getPermissions } from "./policy.ts";
import { presentItem } from "./presenter.ts";
import { listReadableItems, selectItems, selectReadableItems } from "./repository.ts";

const cursorSchema = z.tuple([timestampSchema, idSchema]);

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

/** Lists the most recently shared, used or trashed items first. */
export async function listView(
    { database, keyRing }: ServerContext,
    caller: Caller,
    view: DriveView,
    { cursor, limit }: PageQuery,
): Promise<Page<DriveItem>> {
    const before = parseCursor(cursorSchema, cursor);
    let query = selectView(database, caller, view)
        .orderBy("sortTime", "desc")
        .orderBy("id", "desc")
        .limit(limit + 1);
    if (before) {
        query = query.where(sql<boolean>`(sort_time, id) < (${sql.join(before)})`);
    }
    const page = createPage(await query.execute(), limit, (row) => [row.sortTime, row.id]);
    // The caller can have lost access to a folder since they trashed an item of it.
    const rows = page.items.filter(
        (row) => view !== "trash" || getPermissions(caller, row).canMove,
    );
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    return { ...page, items: rows.map((row) => presentItem(cipher, caller, row)) };
}

/** Selects the trashed items of the caller's drive, and those that the caller trashed elsewhere. */
export function selectTrash(database: Database, caller: Caller): ReturnType<typeof selectItems> {
    return selectItems(database, caller)
        .where("trashedAt", "is not", null)
        .where((builder) => builder.or({ driveId: caller.userId, trashedById: caller.userId }));
}

function selectView(database: Database, caller: Caller, view: DriveView) {
    const readableItems = selectReadableItems(database, caller);
    const itemsByView = {
        recent: readableItems
            .innerJoin("driveRecents", "itemId", "id")
            .where("userId", "=", caller.userId)
            .select("usedAt as sortTime")
            .as("items"),
        shared: readableItems
            .innerJoin("driveShares", "itemId", "id")
            .where("userId", "=", caller.userId)
            .select("createdAt as sortTime")
            .as("items"),
        trash: selectTrash(database, caller)
            .select(sql<Date>`trashed_at`.as("sortTime"))
            .as("items"),
    };
    return database.selectFrom(itemsByView[view]).selectAll();
}
