// Keeps `name_rank` in the order of the names, which the database cannot compare.
import type { RawBuilder } from "kysely";

import type { Transaction } from "../../database/database.ts";
import type { Location } from "./policy.ts";
import type { ItemRow } from "./repository.ts";

import { sql } from "kysely";

/** Closer ranks are spread out, well before a double runs out of precision. */
const MIN_RANK_GAP = 1e-7;
const MIN_SPREAD_COUNT = 16;
const SPREAD_GROWTH_FACTOR = 4;
/** One statement reads the siblings for several steps of a binary search. */
const SAMPLE_INTERVAL_COUNT = 16;

type Sibling = Pick<ItemRow, "encryptedName" | "id" | "nameRank">;

interface LocatedItem extends Location {
    id: string;
}

/** Both bounds are exclusive, and can be infinite. */
export type RankRange = [lowerRank: number, upperRank: number];

/**
 * Finds the ranks of the neighbours of `item` by binary search. Returns null if a sibling compares
 * as equal. `compareTo` is positive if `item` follows the sibling.
 */
export async function findRankRange(
    transaction: Transaction,
    item: LocatedItem,
    compareTo: (sibling: Sibling) => number,
): Promise<RankRange | null> {
    let range: RankRange = [-Infinity, Infinity];
    let samples = await listSampleSiblings(transaction, item, range);
    for (;;) {
        const middleIndex = Math.floor(samples.length / 2);
        const sibling = samples[middleIndex];
        if (sibling === undefined) {
            return range;
        }
        const order = compareTo(sibling);
        if (order === 0) {
            return null;
        }
        range = order > 0 ? [sibling.nameRank, range[1]] : [range[0], sibling.nameRank];
        samples = order > 0 ? samples.slice(middleIndex + 1) : samples.slice(0, middleIndex);
        if (samples.length === 0) {
            samples = await listSampleSiblings(transaction, item, range);
        }
    }
}

/** Returns a rank between the two neighbours that `findRankRange` found. */
export async function allocateRank(
    transaction: Transaction,
    item: LocatedItem,
    [lowerRank, upperRank]: RankRange,
): Promise<number> {
    if (lowerRank === -Infinity) {
        return upperRank === Infinity ? 0 : upperRank - 1;
    }
    if (upperRank === Infinity) {
        return lowerRank + 1;
    }
    return upperRank - lowerRank < MIN_RANK_GAP
        ? spreadSuccessors(transaction, item, lowerRank)
        : (lowerRank + upperRank) / 2;
}

/** Lists siblings at evenly spaced ranks within the range, in order. It is empty only if the range is. */
async function listSampleSiblings(
    transaction: Transaction,
    item: LocatedItem,
    [lowerRank, upperRank]: RankRange,
): Promise<Sibling[]> {
    const isCandidate = sql`${matchSuccessors(item, lowerRank)} AND name_rank < ${upperRank}`;
    const { rows } = await sql<Sibling>`
        SELECT DISTINCT ON (name_rank) sibling.*
        FROM (SELECT min(name_rank), max(name_rank) FROM drive_items WHERE ${isCandidate}) AS bounds,
            generate_series(0, ${SAMPLE_INTERVAL_COUNT}) AS step,
            LATERAL (
                SELECT id, encrypted_name, name_rank FROM drive_items
                WHERE ${isCandidate}
                    AND name_rank >= min + (max - min) * step / ${SAMPLE_INTERVAL_COUNT}
                ORDER BY name_rank LIMIT 1
            ) AS sibling
        ORDER BY name_rank
    `.execute(transaction);
    return rows;
}

/**
 * Spaces the `spreadCount` siblings after `lowerRank` evenly, and returns a free rank before them.
 * More siblings must leave a wider gap, so that a rewrite of many rows is needed only rarely.
 */
async function spreadSuccessors(
    transaction: Transaction,
    item: LocatedItem,
    lowerRank: number,
    spreadCount = MIN_SPREAD_COUNT,
): Promise<number> {
    const successors = sql`
        SELECT id, name_rank FROM drive_items WHERE ${matchSuccessors(item, lowerRank)} ORDER BY name_rank`;
    const { rows } = await sql<Sibling>`${successors} OFFSET ${spreadCount} LIMIT 1`.execute(
        transaction,
    );
    const gap = rows[0] ? (rows[0].nameRank - lowerRank) / (spreadCount + 2) : 1;
    if (rows[0] && gap < MIN_RANK_GAP * MIN_SPREAD_COUNT * spreadCount) {
        return spreadSuccessors(transaction, item, lowerRank, spreadCount * SPREAD_GROWTH_FACTOR);
    }
    const freeRank = lowerRank + gap;
    await sql`
        UPDATE drive_items SET name_rank = ${freeRank} + ${gap}::float8 * ordinal
        FROM (
            SELECT id, row_number() OVER (ORDER BY name_rank) AS ordinal
            FROM (${successors} LIMIT ${spreadCount}) AS successors
        ) AS numbered
        WHERE drive_items.id = numbered.id
    `.execute(transaction);
    return freeRank;
}

function matchSuccessors(
    { driveId, id, parentId }: LocatedItem,
    rank: number,
): RawBuilder<boolean> {
    return sql`container_id = ${parentId ?? driveId} AND trashed_at IS NULL AND id <> ${id}
        AND name_rank > ${rank}`;
}
