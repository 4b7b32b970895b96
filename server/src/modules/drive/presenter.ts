import type { Caller } from "../../api/caller.ts";
import type { RecordCipher } from "../keys/index.ts";
import type { ItemRow } from "./repository.ts";
import type { DriveItem } from "./schemas.ts";

import { getPermissions } from "./policy.ts";

export function decryptName(
    cipher: RecordCipher,
    { encryptedName, id }: Pick<ItemRow, "encryptedName" | "id">,
): string {
    return cipher.decryptDisplayText(id, encryptedName);
}

export function presentItem(cipher: RecordCipher, caller: Caller, row: ItemRow): DriveItem {
    const { fileId, mimeType, sizeBytes } = row;
    const name = decryptName(cipher, row);
    return {
        id: row.id,
        parentId: row.parentId,
        name,
        file:
            fileId === null || mimeType === null ? null : { id: fileId, name, mimeType, sizeBytes },
        itemCount: row.itemCount,
        driveId: row.driveId,
        ownerId: row.ownerId,
        modifiedAt: row.modifiedAt.toISOString(),
        trashedAt: row.trashedAt?.toISOString() ?? null,
        isShared: row.isShared,
        ...getPermissions(caller, row),
    };
}
