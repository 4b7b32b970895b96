import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { FileInfo } from "../files/index.ts";
import type { DriveChange } from "./change-drive.ts";
import type { NewFile, NewFolder, Replacement } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { authorizeFiles, setFileReferences } from "../files/index.ts";
import { claimOperation, isOperationApplied } from "../operations/index.ts";
import { changeDrive } from "./change-drive.ts";
import { claimName, claimNumberedName, getExtension, replaceExtension } from "./names.ts";
import { assertFolderDepth } from "./organize.ts";
import { authorizeDestination, authorizeItem } from "./policy.ts";
import { decryptName } from "./presenter.ts";
import { recordUse } from "./recents.ts";
import { updateItem } from "./repository.ts";
import { indexItems } from "./search.ts";

export function createFolder(
    context: ServerContext,
    caller: Caller,
    folder: NewFolder,
): Promise<void> {
    return createItem(context, caller, folder);
}

/** A name that is taken gets a number, because nobody is asked while a queued upload is sent. */
export async function createFile(
    context: ServerContext,
    caller: Caller,
    newFile: NewFile,
): Promise<void> {
    await authorizeContent(context, caller, newFile.id, newFile.file);
    await createItem(context, caller, { ...newFile, name: newFile.file.name });
}

/** Keeps the item's name and shares. The extension follows the new content. */
export async function replaceContent(
    context: ServerContext,
    caller: Caller,
    itemId: string,
    { file, operationId }: Replacement,
): Promise<void> {
    await authorizeContent(context, caller, operationId, file);
    await changeDrive(context, caller, { itemId }, async (change) => {
        const { cipher, transaction } = change;
        const item = await authorizeItem(transaction, caller, itemId, "canEdit");
        if (item.kind !== "file") {
            throw new ApiError("invalid_request", `Drive item id ${itemId} is a folder`);
        }
        if (!(await claimOperation(transaction, caller, operationId))) {
            return;
        }
        const name = replaceExtension(decryptName(cipher, item), getExtension(file.name));
        await updateItem(transaction, itemId, {
            ...(await claimNumberedName(change, { ...item, name })),
            ...getContentColumns(file),
            modifiedAt: context.clock.now(),
        });
        await linkContent(context, change, caller, itemId, file);
        await indexItems(change, [itemId]);
    });
}

function createItem(
    context: ServerContext,
    caller: Caller,
    { file, id, name, parentId }: NewFolder & { file?: FileInfo },
): Promise<void> {
    return changeDrive(
        context,
        caller,
        { itemId: id, lockedItemIds: [parentId] },
        async (change) => {
            const { orgId, transaction } = change;
            const location = await authorizeDestination(transaction, caller, parentId);
            if (!(await claimOperation(transaction, caller, id))) {
                return;
            }
            if (!file) {
                assertFolderDepth(location.ancestorIds.length + 1);
                await assertNotMemberId(transaction, id);
            }
            await transaction
                .insertInto("driveItems")
                .values({
                    ...location,
                    ...(await (file ? claimNumberedName : claimName)(change, {
                        ...location,
                        id,
                        name,
                    })),
                    ...(file && getContentColumns(file)),
                    id,
                    kind: file ? "file" : "folder",
                    modifiedAt: context.clock.now(),
                    orgId,
                    ownerId: caller.userId,
                })
                .onConflict((conflict) => conflict.doNothing())
                .returning("id")
                .executeTakeFirstOrThrow(() => new ApiError("id_conflict", `id ${id} is taken`));
            if (file) {
                await linkContent(context, change, caller, id, file);
            }
            await indexItems(change, [id]);
        },
    );
}

/** A member's id is the `container_id` of their top level, which a folder with that id would share. */
async function assertNotMemberId(transaction: Transaction, folderId: string): Promise<void> {
    if (
        await transaction
            .selectFrom("users")
            .select("id")
            .where("id", "=", folderId)
            .executeTakeFirst()
    ) {
        throw new ApiError("id_conflict", `id ${folderId} is taken`);
    }
}

/** A repeated request changes nothing, and must not be audited as a download of `file`. */
async function authorizeContent(
    context: ServerContext,
    caller: Caller,
    operationId: string,
    file: FileInfo,
): Promise<void> {
    if (!(await isOperationApplied(context.database, caller, operationId))) {
        await authorizeFiles(context, caller, [file]);
    }
}

async function linkContent(
    { clock }: ServerContext,
    { orgId, transaction }: DriveChange,
    caller: Caller,
    itemId: string,
    file: FileInfo,
): Promise<void> {
    await setFileReferences(transaction, { id: itemId, orgId, type: "drive_item" }, [file.id]);
    await recordUse(clock, transaction, caller, { downloadKey: null, itemId });
}

function getContentColumns({ id, mimeType, sizeBytes }: FileInfo) {
    return { fileId: id, mimeType, sizeBytes };
}
