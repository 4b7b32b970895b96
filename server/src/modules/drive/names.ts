import type { DriveChange } from "./change-drive.ts";
import type { Location } from "./policy.ts";
import type { ItemRow } from "./repository.ts";

import path from "node:path";

import { sql } from "kysely";

import { ApiError } from "../../api/api-error.ts";
import { MAX_FILE_NAME_LENGTH } from "../files/index.ts";
import { decryptName } from "./presenter.ts";

/** Closer ranks are renumbered, well before a double runs out of precision. */
const MIN_RANK_GAP = 1e-7;
const SAMPLE_INTERVAL_COUNT = 16;
const MAX_EXTENSION_LENGTH = 17;

// Stored ranks depend on this order: "Scan 2" precedes "Scan 10", and "Ä" sorts with "A".
const collator = new Intl.Collator("en", { numeric: true, sensitivity: "accent" });

interface NamedItem extends Location {
    id: string;
    name: string;
}

type NameColumns = Pick<ItemRow, "encryptedName" | "nameRank">;

/** Returns the name columns of `item`. Refuses a name that another item has, in any case. */
export async function claimName(change: DriveChange, item: NamedItem): Promise<NameColumns> {
    const columns = await findNameColumns(change, item);
    if (columns === null) {
        throw new ApiError(
            "name_taken",
            `Another item of parentId ${String(item.parentId)} has that name`,
        );
    }
    return columns;
}

/** Like `claimName`, but numbers a name that is taken: `Report (2).pdf`. */
export async function claimNumberedName(
    change: DriveChange,
    item: NamedItem,
): Promise<NameColumns> {
    let columns = await findNameColumns(change, item);
    for (let copyNumber = 2; columns === null; copyNumber += 1) {
        const name = replaceExtension(item.name, ` (${copyNumber})${getExtension(item.name)}`);
        columns = await findNameColumns(change, { ...item, name });
    }
    return columns;
}

/** Returns the extension with its dot, or "". */
export function getExtension(name: string): string {
    const extension = path.posix.extname(name);
    return extension.length > MAX_EXTENSION_LENGTH || extension.includes(" ") ? "" : extension;
}

/** Shortens the rest of `name` if the result would exceed the limit. */
export function replaceExtension(name: string, suffix: string): string {
    const stem = name.slice(0, name.length - getExtension(name).length);
    return (
        Array.from(stem)
            .slice(0, MAX_FILE_NAME_LENGTH - suffix.length)
            .join("") + suffix
    );
}

/** The database cannot compare encrypted names, so each query samples a narrower range of ranks. */
async function findNameColumns(change: DriveChange, item: NamedItem): Promise<NameColumns | null> {
    let [lowerRank, upperRank] = [-Infinity, Infinity];
    let siblings = await sampleSiblings(change, item, lowerRank, upperRank);
    while (siblings.length > 0) {
        for (const sibling of siblings) {
            const order = compareNames(item.name, decryptName(change.cipher, sibling));
            if (order === 0) {
                return null;
            }
            if (order < 0) {
                upperRank = sibling.nameRank;
                break;
            }
            lowerRank = sibling.nameRank;
        }
        siblings = await sampleSiblings(change, item, lowerRank, upperRank);
    }
    if (upperRank - lowerRank < MIN_RANK_GAP) {
        await renumberSiblings(change, item);
        return findNameColumns(change, item);
    }
    return {
        encryptedName: change.cipher.encryptText(item.id, item.name),
        nameRank: getRankBetween(lowerRank, upperRank),
    };
}

/** Returns siblings at evenly spaced ranks between `lowerRank` and `upperRank`, in rank order. */
async function sampleSiblings(
    { transaction }: DriveChange,
    item: NamedItem,
    lowerRank: number,
    upperRank: number,
) {
    const isCandidate = sql`${matchSiblings(item)} AND name_rank > ${lowerRank} AND name_rank < ${upperRank}`;
    const { rows } = await sql<Pick<ItemRow, "encryptedName" | "id" | "nameRank">>`
        SELECT DISTINCT sibling.*
        FROM (SELECT min(name_rank), max(name_rank) FROM drive_items WHERE ${isCandidate}) AS bounds,
            generate_series(0, ${SAMPLE_INTERVAL_COUNT}::int) AS step,
            LATERAL (
                SELECT id, encrypted_name, name_rank FROM drive_items
                WHERE ${isCandidate} AND name_rank >= bounds.min
                    + (bounds.max - bounds.min) * step / ${SAMPLE_INTERVAL_COUNT}::int
                ORDER BY name_rank LIMIT 1
            ) AS sibling
        ORDER BY name_rank
    `.execute(transaction);
    return rows;
}

async function renumberSiblings({ transaction }: DriveChange, item: NamedItem): Promise<void> {
    await sql`
        UPDATE drive_items SET name_rank = ranked.name_rank
        FROM (
            SELECT id, row_number() OVER (ORDER BY name_rank) AS name_rank
            FROM drive_items WHERE ${matchSiblings(item)}
        ) AS ranked
        WHERE drive_items.id = ranked.id
    `.execute(transaction);
}

function matchSiblings({ driveId, id, parentId }: NamedItem) {
    return sql`container_id = ${parentId ?? driveId} AND trashed_at IS NULL AND id <> ${id}`;
}

function getRankBetween(lowerRank: number, upperRank: number): number {
    if (lowerRank === -Infinity) {
        return upperRank === Infinity ? 0 : upperRank - 1;
    }
    return upperRank === Infinity ? lowerRank + 1 : (lowerRank + upperRank) / 2;
}

/** The collator alone would also equate "01" and "1". */
function compareNames(left: string, right: string): number {
    return (
        collator.compare(left, right) ||
        Buffer.compare(Buffer.from(left.toLowerCase()), Buffer.from(right.toLowerCase()))
    );
}
