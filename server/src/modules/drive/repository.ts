import type { RawBuilder, Selectable, SelectQueryBuilder, Updateable } from "kysely";

import type { Caller } from "../../api/caller.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { DB, DriveAccess, DriveItems } from "../../database/schema.generated.ts";

import { sql } from "kysely";

import { createOpaqueLimit } from "../../database/ordered-scan.ts";
import { MAX_ITEM_COUNT } from "./schemas.ts";

/** An item with one member's access to it. */
export interface ItemRow extends Selectable<DriveItems> {
    /** The strongest share of the item or a folder above it. */
    access: DriveAccess | null;
    /** The strongest share of a folder above the item. */
    inheritedAccess: DriveAccess | null;
    isDriveOwner: boolean;
    /** Whether the item or a folder above it was trashed. */
    isInTrash: boolean;
    isShared: boolean;
    itemCount: number;
}

type ItemQuery = SelectQueryBuilder<DB, "driveItems", ItemRow>;

const ANCESTOR_IDS = sql`drive_items.ancestor_ids`;
const PATH_IDS = sql`drive_items.ancestor_ids || drive_items.id`;

// A subquery for each id stays a primary key lookup. For a join or ANY, the planner can choose to
// read the whole trash, or all of a member's shares, for each row.
const IS_IN_TRASH = sql<boolean>`(drive_items.trashed_at IS NOT NULL OR EXISTS (
    SELECT FROM unnest(${ANCESTOR_IDS}) AS ancestor_id
    WHERE (SELECT trashed_at IS NOT NULL FROM drive_items AS ancestor WHERE id = ancestor_id)
))`;

/** Selects the org's items, whether or not `caller` may read them. */
export function selectItems(
    database: Database,
    { orgId, userId }: Pick<Caller, "orgId" | "userId">,
): ItemQuery {
    return database
        .selectFrom("driveItems")
        .where("driveItems.orgId", "=", orgId)
        .selectAll("driveItems")
        .select([
            selectAccess(userId, PATH_IDS).as("access"),
            selectAccess(userId, ANCESTOR_IDS).as("inheritedAccess"),
            sql<boolean>`drive_items.drive_id = ${userId}`.as("isDriveOwner"),
            IS_IN_TRASH.as("isInTrash"),
            sql<boolean>`(
                SELECT true FROM drive_shares WHERE item_id = drive_items.id LIMIT 1
            ) IS TRUE`.as("isShared"),
            sql<number>`CASE WHEN drive_items.kind = 'file' THEN 0 ELSE (
                SELECT count(*) FROM (
                    SELECT FROM drive_items AS child
                    WHERE child.container_id = drive_items.id AND child.trashed_at IS NULL
                    ORDER BY child.name_rank LIMIT ${createOpaqueLimit(MAX_ITEM_COUNT)}
                ) AS children
            ) END`.as("itemCount"),
        ]);
}

/** Selects the items that `caller` may open: their own and shared ones, outside the trash. */
export function selectReadableItems(database: Database, caller: Caller): ItemQuery {
    return selectItems(database, caller)
        .where(
            sql<boolean>`(drive_items.drive_id = ${caller.userId} OR ${selectAccess(caller.userId, PATH_IDS)} IS NOT NULL)`,
        )
        .where(sql<boolean>`NOT ${IS_IN_TRASH}`);
}

export function listReadableItems(
    database: Database,
    caller: Caller,
    itemIds: string[],
): Promise<ItemRow[]> {
    return selectReadableItems(database, caller)
        .where("id", "=", sql<string>`any(${itemIds})`)
        .execute();
}

/** Matches what a member trashed in other members' drives. It repeats the predicate of its index. */
export function matchTrashedElsewhere(userId: string): RawBuilder<boolean> {
    return sql`(trashed_by_id = ${userId} AND trashed_by_id <> drive_id AND trashed_at IS NOT NULL)`;
}

/** Selects an item and everything below it. */
export function selectSubtree(
    database: Database,
    itemId: string,
): SelectQueryBuilder<DB, "driveItems", object> {
    return database
        .selectFrom("driveItems")
        .where(sql<boolean>`(id = ${itemId} OR ancestor_ids @> ${[itemId]})`);
}

export async function listSubtreeIds(database: Database, itemId: string): Promise<string[]> {
    const rows = await selectSubtree(database, itemId).select("id").execute();
    return rows.map(({ id }) => id);
}

export async function updateItem(
    transaction: Transaction,
    itemId: string,
    values: Updateable<DriveItems>,
): Promise<void> {
    await transaction.updateTable("driveItems").set(values).where("id", "=", itemId).execute();
}

function selectAccess(userId: string, itemIds: typeof PATH_IDS) {
    return sql<DriveAccess | null>`(
        SELECT max((SELECT access FROM drive_shares WHERE item_id = path_id AND user_id = ${userId}))
        FROM unnest(${itemIds}) AS path_id
    )`;
}
