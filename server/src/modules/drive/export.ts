import type { ServerContext } from "../../context.ts";
import type { ArchiveEntry, DataSubject } from "../../hooks/personal-data.ts";

import { createJsonEntry } from "../../hooks/personal-data.ts";
import { openFile } from "../files/index.ts";
import { decryptName } from "./presenter.ts";
import { selectItems } from "./repository.ts";

export const ITEMS_PATH = "drive/items.json";
export const RECENTS_PATH = "drive/recents.json";
export const SHARES_PATH = "drive/shares.json";

/** Covers the member's own drive, and what they added to the folders that others share with them. */
export async function listDriveEntries(
    context: ServerContext,
    subject: DataSubject,
): Promise<ArchiveEntry[]> {
    const { database } = context;
    const { orgId, userId } = subject;
    const items = await loadOwnItems(context, subject);
    return [
        createJsonEntry(ITEMS_PATH, () => Promise.resolve(items)),
        createJsonEntry(RECENTS_PATH, () =>
            database
                .selectFrom("driveRecents")
                .select(["itemId", "usedAt"])
                .where("userId", "=", userId)
                .execute(),
        ),
        createJsonEntry(SHARES_PATH, () =>
            database
                .selectFrom("driveShares")
                .innerJoin("driveItems", "driveItems.id", "itemId")
                .select(["itemId", "userId", "access", "createdAt"])
                .where((where) => where.or({ driveId: userId, userId }))
                .execute(),
        ),
        ...items.flatMap(({ fileId, pathSegments }) =>
            fileId === null
                ? []
                : { pathSegments, openContent: () => openFile(context, orgId, fileId) },
        ),
    ];
}

async function loadOwnItems({ database, keyRing }: ServerContext, subject: DataSubject) {
    const cipher = await keyRing.getRecordCipher(subject.orgId);
    const ownRows = await selectItems(database, subject)
        .where((where) => where.or({ driveId: subject.userId, ownerId: subject.userId }))
        .execute();
    const rows = ownRows.filter((row) => row.isDriveOwner || row.access !== null);
    const namesById = new Map(rows.map((row) => [row.id, decryptName(cipher, row)]));
    return rows.map(({ ancestorIds, fileId, id, isDriveOwner, isInTrash, kind, modifiedAt }) => {
        const directoryName = isDriveOwner ? "my-files" : "added-to-shared-folders";
        const names = [...ancestorIds, id].flatMap((itemId) => namesById.get(itemId) ?? []);
        const pathSegments = ["drive", isInTrash ? "trash" : directoryName, ...names];
        return { fileId, id, kind, modifiedAt, pathSegments };
    });
}
