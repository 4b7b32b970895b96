import type { AliasableExpression } from "kysely";

import type { Caller } from "../../api/caller.ts";
import type { Page, PageQuery } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { ItemRow } from "./repository.ts";
import type { DriveItem, DriveView } from "./schemas.ts";

import { sql } from "kysely";
import { z } from "zod";

import { createPage, parseCursor } from "../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../api/schemas.ts";
import { createOpaqueLimit } from "../../database/ordered-scan.ts";
import { getPermissions } from "./policy.ts";
import { presentItem } from "./presenter.ts";
import { matchTrashedElsewhere, selectItems, selectReadableItems } from "./repository.ts";

type ViewRow = ItemRow & { sortTime: Date };

/** Bounds the scan when the used files have since been trashed or unshared. */
const MAX_RECENT_COUNT = 1000;

const NEWEST_FIRST = sql`sort_time DESC, id DESC`;

const cursorSchema = z.tuple([timestampSchema, idSchema]);

/** Lists the most recently shared, used or trashed items first. */
export async function listView(
    { database, keyRing }: ServerContext,
    caller: Caller,
    view: DriveView,
    { cursor, limit }: PageQuery,
): Promise<Page<DriveItem>> {
    const before = parseCursor(cursorSchema, cursor);
    const isAfterCursor = before
        ? sql<boolean>`(sort_time, id) < (${sql.join(before)})`
        : sql<boolean>`true`;
    const queries = selectViewParts(database, caller, view).map((part) =>
        database
            .selectFrom(part.as("items"))
            .selectAll()
            .where(isAfterCursor)
            .orderBy(NEWEST_FIRST)
            .limit(limit + 1),
    );
    const { rows: allRows } = await sql<ViewRow>`
        SELECT * FROM (${sql.join(queries, sql` UNION ALL `)}) AS parts
        ORDER BY ${NEWEST_FIRST} LIMIT ${limit + 1}
    `.execute(database);
    const page = createPage(allRows, limit, (row) => [row.sortTime, row.id]);
    // The caller can have lost access to a folder since they trashed an item of it.
    const rows = page.items.filter(
        (row) => view !== "trash" || getPermissions(caller, row).canMove,
    );
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    return { ...page, items: rows.map((row) => presentItem(cipher, caller, row)) };
}

/** The parts are disjoint, and each has an index in the order of the view. */
function selectViewParts(database: Database, caller: Caller, view: DriveView) {
    const { userId } = caller;
    const readableItems = selectReadableItems(database, caller);
    const trashedItems = selectItems(database, caller)
        .where("trashedAt", "is not", null)
        .select(sql<Date>`trashed_at`.as("sortTime"));
    const recents = database
        .selectFrom("driveRecents")
        .select(["itemId", "usedAt"])
        .where("userId", "=", userId)
        .orderBy("usedAt", "desc")
        .orderBy("itemId", "desc")
        .limit(createOpaqueLimit(MAX_RECENT_COUNT));
    const partsByView: Record<DriveView, AliasableExpression<ViewRow>[]> = {
        recent: [
            readableItems
                .innerJoin(recents.as("recents"), "itemId", "id")
                .select("usedAt as sortTime"),
        ],
        shared: [
            readableItems
                .innerJoin("driveShares", "itemId", "id")
                .where("userId", "=", userId)
                .select("createdAt as sortTime"),
        ],
        trash: [
            trashedItems.where("driveId", "=", userId),
            trashedItems.where(matchTrashedElsewhere(userId)),
        ],
    };
    return partsByView[view];
}
