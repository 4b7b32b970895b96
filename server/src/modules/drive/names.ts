import type { DriveChange } from "./change-drive.ts";
import type { Location } from "./policy.ts";
import type { RankRange } from "./ranks.ts";
import type { ItemRow } from "./repository.ts";

import path from "node:path";

import { ApiError } from "../../api/api-error.ts";
import { MAX_FILE_NAME_LENGTH } from "../files/index.ts";
import { decryptName } from "./presenter.ts";
import { allocateRank, findRankRange } from "./ranks.ts";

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
    const range = await findNameRange(change, item);
    if (range === null) {
        throw new ApiError(
            "name_taken",
            `Another item of parentId ${String(item.parentId)} has that name`,
        );
    }
    return createNameColumns(change, item, range);
}

/** Like `claimName`, but numbers a name that is taken: `Report (2).pdf`. */
export async function claimNumberedName(
    change: DriveChange,
    item: NamedItem,
): Promise<NameColumns> {
    const range = await findNameRange(change, item);
    if (range !== null) {
        return createNameColumns(change, item, range);
    }

    const isTaken = async (copyNumber: number) =>
        (await findNameRange(change, addCopyNumber(item, copyNumber))) === null;
    // An exponential search, because a folder can hold thousands of copies of one name.
    let [takenNumber, freeNumber] = [1, 2];
    while (await isTaken(freeNumber)) {
        [takenNumber, freeNumber] = [freeNumber, freeNumber * 2];
    }
    while (freeNumber - takenNumber > 1) {
        const middleNumber = Math.floor((takenNumber + freeNumber) / 2);
        if (await isTaken(middleNumber)) {
            takenNumber = middleNumber;
        } else {
            freeNumber = middleNumber;
        }
    }
    return claimName(change, addCopyNumber(item, freeNumber));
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

function addCopyNumber(item: NamedItem, copyNumber: number): NamedItem {
    const suffix = ` (${copyNumber})${getExtension(item.name)}`;
    return { ...item, name: replaceExtension(item.name, suffix) };
}

/** Decrypts one sibling for each step of a binary search. Returns null if the name is taken. */
function findNameRange(
    { cipher, transaction }: DriveChange,
    item: NamedItem,
): Promise<RankRange | null> {
    return findRankRange(transaction, item, (sibling) =>
        compareNames(item.name, decryptName(cipher, sibling)),
    );
}

async function createNameColumns(
    { cipher, transaction }: DriveChange,
    item: NamedItem,
    range: RankRange,
): Promise<NameColumns> {
    return {
        encryptedName: cipher.encryptText(item.id, item.name),
        nameRank: await allocateRank(transaction, item, range),
    };
}

/** The collator alone would also equate "01" and "1". */
function compareNames(left: string, right: string): number {
    return (
        collator.compare(left, right) ||
        Buffer.compare(Buffer.from(left.toLowerCase()), Buffer.from(right.toLowerCase()))
    );
}
