import type { FileInfo } from "../api";
import type { DeviceFile, FileEntry, Unsubscribe } from "../platform";
import type { SessionContext, SessionService } from "../session";
import type { EncryptedCopy } from "./encrypted-copies";
import type { Transfers } from "./transfers";
import type { ReadBytes } from "./upload";

import { runInBackground } from "../platform";
import { downloadFile } from "./download";
import { findOnlyCopy, reserveEncryptedCopy } from "./encrypted-copies";
import { encryptSource } from "./encrypted-segments";
import { isImageOrVideo, isPhoto } from "./file-kind";
import { getFilePath } from "./file-name";
import { importFile, importMedia } from "./import-file";
import {
    deleteDecryptedFiles,
    findLocalFile,
    LOCAL_FILE_RESOURCE,
    releaseImportedFiles,
    trimCache,
} from "./local-files";
import { eraseMetadata } from "./metadata/erase-metadata";
import { createTransfers } from "./transfers";
import { uploadFile } from "./upload";

declare module "../session/session-context" {
    interface Services {
        files: FileService;
    }
}

export interface FileService extends SessionService {
    /** The file stays in app storage until the app restarts, and while an outbox payload has its id. */
    importFile: (source: DeviceFile) => Promise<FileInfo>;
    /** `importFile` without the photo's or video's location and other metadata. */
    importMedia: (source: DeviceFile) => Promise<FileInfo>;
    /** Resolves a copy without the location if `file` is an image or video that can have one, and else `file`. */
    removeMetadata: (file: FileInfo) => Promise<FileInfo>;
    /** Idempotent and resumable. An outbox handler calls it before the request that attaches `files`. */
    uploadFiles: (files: readonly FileInfo[], signal?: AbortSignal) => Promise<void>;
    /** `uploadFiles` for an E2E message. The server gets a new id, and neither name nor type. */
    uploadEncryptedCopy: (
        messageId: string,
        file: FileInfo,
        signal: AbortSignal,
    ) => Promise<EncryptedCopy & { sizeBytes: number }>;
    /** Resolves the URI of a local copy. It uses the network only if the device has none. */
    downloadFile: (file: FileInfo, signal?: AbortSignal) => Promise<string>;
    /** `downloadFile` for another app: the copy stays in the background until `action` settles. */
    runWithLocalFile: (file: FileInfo, action: (uri: string) => Promise<void>) => Promise<void>;
    readFile: (file: FileInfo, offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
    downloadStore: Transfers["store"];
    uploadStore: Transfers["store"];
}

export function createFileService(context: SessionContext): FileService {
    const { database, platform, queryClient } = context;
    const downloads = createTransfers();
    const uploads = createTransfers();
    // Encoding is lossy, so no photo is encoded twice.
    const cleanedFileIds = new Set<string>();
    const retainedFileIds = new Set<string>();
    let unsubscribe: Unsubscribe | undefined;

    async function importAndRecordMedia(source: DeviceFile): Promise<FileInfo> {
        const file = await importMedia(platform, source);
        cleanedFileIds.add(file.id);
        return file;
    }

    async function loadEntry(file: FileInfo, signal?: AbortSignal): Promise<FileEntry> {
        return (
            (await findLocalFile(platform.fileSystem, file)) ??
            downloads.runTransfer(file.id, signal, (control) =>
                downloadFile(context, file, control),
            )
        );
    }

    /** False for a file that this device imported, or that it received end-to-end encrypted. */
    async function isStoredOnServer(file: FileInfo): Promise<boolean> {
        const importedEntry = await platform.fileSystem.findFile(getFilePath("outbox", file));
        return !importedEntry && !(await findOnlyCopy(database, file.id));
    }

    function createReader(file: FileInfo, signal?: AbortSignal): ReadBytes {
        return async (offset, length) =>
            platform.fileSystem.readBytes(await loadEntry(file, signal), offset, length);
    }

    function isInUse(fileId: string): boolean {
        const queries = queryClient.getQueriesData({ queryKey: [LOCAL_FILE_RESOURCE, fileId] });
        return (
            queries.length > 0 ||
            retainedFileIds.has(fileId) ||
            downloads.isRunning(fileId) ||
            uploads.isRunning(fileId)
        );
    }

    return {
        importFile: (source) => importFile(platform, source),
        importMedia: importAndRecordMedia,
        async removeMetadata(file) {
            if (!isImageOrVideo(file) || cleanedFileIds.has(file.id)) return file;
            const entry = await loadEntry(file);
            return isPhoto(file)
                ? importAndRecordMedia({ ...file, uri: entry.uri })
                : eraseMetadata(platform.fileSystem, file, entry);
        },
        async uploadFiles(files, signal) {
            for (const file of files) {
                if (await isStoredOnServer(file)) continue;
                await uploads.runTransfer(file.id, signal, (control) =>
                    uploadFile(context, { file, readBytes: createReader(file, signal) }, control),
                );
            }
        },
        async uploadEncryptedCopy(messageId, file, signal) {
            const copy = await reserveEncryptedCopy(database, {
                messageId,
                fileId: file.id,
                isOnlyCopy: !(await isStoredOnServer(file)),
            });
            const source = encryptSource(platform.fileCipher, copy, {
                file,
                readBytes: createReader(file, signal),
            });
            await uploads.runTransfer(file.id, signal, (control) =>
                uploadFile(context, source, control),
            );
            return { ...copy, sizeBytes: source.file.sizeBytes };
        },
        downloadFile: async (file, signal) => (await loadEntry(file, signal)).uri,
        async runWithLocalFile(file, action) {
            retainedFileIds.add(file.id);
            try {
                await action((await loadEntry(file)).uri);
            } finally {
                retainedFileIds.delete(file.id);
            }
        },
        readFile: (file, offset, length) => createReader(file)(offset, length),
        downloadStore: downloads.store,
        uploadStore: uploads.store,
        // No screen holds a URI yet, so files can move.
        async start() {
            await releaseImportedFiles(context);
            await deleteDecryptedFiles(context, isInUse);
            await trimCache(platform.fileSystem);
            unsubscribe = platform.lifecycle.subscribe((isForeground) => {
                if (isForeground) return;
                const deletion = deleteDecryptedFiles(context, isInUse);
                runInBackground(platform, "Deleting decrypted files", deletion);
            });
        },
        async stop() {
            unsubscribe?.();
            await Promise.all([downloads.abortTransfers(), uploads.abortTransfers()]);
        },
    };
}
