import type { DriveAccess, DriveItem, FileInfo } from "../api";
import type { FileService } from "../files";
import type { OutboxEntry } from "../outbox";
import type { SessionContext, SessionService } from "../session";

import { v4 as createUuid } from "uuid";

export const DRIVE_RESOURCE = "drive";
export const UPLOAD_QUEUE_KEY = "drive-uploads";

declare module "../outbox/operations" {
    interface OutboxOperations {
        "drive.upload": { file: FileInfo; parentId: string | null; replacedItemId: string | null };
    }
}

declare module "../session/session-context" {
    interface Services {
        drive: DriveService;
    }
}

export type DriveUpload = OutboxEntry<"drive.upload">;

/** Uploads wait in the outbox. The other actions need the network, and resolve once lists show them. */
interface DriveService extends SessionService {
    uploadFiles: (files: FileInfo[], parentId: string | null) => Promise<void>;
    replaceContent: (item: DriveItem, file: FileInfo) => Promise<void>;
    createFolder: (name: string, parentId: string | null) => Promise<void>;
    renameItem: (itemId: string, name: string) => Promise<void>;
    moveItems: (items: DriveItem[], parentId: string | null) => Promise<void>;
    trashItems: (items: DriveItem[]) => Promise<void>;
    restoreItems: (items: DriveItem[]) => Promise<void>;
    /** `items` are in the order of the trash. */
    deleteItems: (items: DriveItem[]) => Promise<void>;
    emptyTrash: () => Promise<void>;
    shareItem: (itemId: string, userIds: string[], access: DriveAccess) => Promise<void>;
    revokeShare: (itemId: string, userId: string) => Promise<void>;
}

export function createDriveService(
    { api, outbox, queryClient }: SessionContext,
    files: FileService,
): DriveService {
    async function applyChange(request: Promise<unknown>): Promise<void> {
        await request;
        await queryClient.invalidateQueries({ queryKey: [DRIVE_RESOURCE] });
    }

    /** Sends one request an item, stops at the first failure, and refetches the lists once. */
    async function changeItems(
        items: DriveItem[],
        sendRequest: (itemId: string) => Promise<unknown>,
    ): Promise<void> {
        try {
            for (const { id } of items) await sendRequest(id);
        } finally {
            await queryClient.invalidateQueries({ queryKey: [DRIVE_RESOURCE] });
        }
    }

    async function enqueueUpload(payload: DriveUpload["payload"]): Promise<void> {
        await outbox.enqueue({ kind: "drive.upload", payload, queueKey: UPLOAD_QUEUE_KEY });
    }

    outbox.registerHandler("drive.upload", {
        async send({ id, payload: { file, parentId, replacedItemId } }, signal) {
            await files.uploadFiles([file], signal);
            await applyChange(
                replacedItemId === null
                    ? api.createDriveFile({ file, id, parentId })
                    : api.replaceDriveFile(replacedItemId, { file, operationId: id }),
            );
        },
    });

    return {
        async uploadFiles(newFiles, parentId) {
            // An attachment has further fields, which the server refuses.
            for (const { id, mimeType, name, sizeBytes } of newFiles) {
                await enqueueUpload({
                    file: { id, mimeType, name, sizeBytes },
                    parentId,
                    replacedItemId: null,
                });
            }
        },
        replaceContent: ({ id, parentId }, file) =>
            enqueueUpload({ file, parentId, replacedItemId: id }),
        createFolder: (name, parentId) =>
            applyChange(api.createDriveFolder({ id: createUuid(), name, parentId })),
        renameItem: (itemId, name) => applyChange(api.renameDriveItem(itemId, { name })),
        moveItems: (items, parentId) =>
            changeItems(items, (itemId) => api.moveDriveItem(itemId, { parentId })),
        trashItems: (items) => changeItems(items, api.trashDriveItem),
        restoreItems: (items) => changeItems(items, api.restoreDriveItem),
        // The trash lists a folder before the items trashed from it, which its deletion would remove too.
        deleteItems: (items) => changeItems([...items].reverse(), api.deleteDriveItem),
        emptyTrash: () => applyChange(api.emptyDriveTrash()),
        shareItem: (itemId, userIds, access) =>
            applyChange(api.shareDriveItem(itemId, { access, userIds })),
        revokeShare: (itemId, userId) => applyChange(api.revokeDriveShare(itemId, userId)),
    };
}
