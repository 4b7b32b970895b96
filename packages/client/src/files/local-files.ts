import type { FileInfo } from "../api";
import type { FileEntry, FileSystem } from "../platform";
import type { SessionContext } from "../session";

import { listOutboxEntries } from "../outbox";
import { listEncryptedFileIds } from "./encrypted-copies";
import { getFilePath } from "./file-name";

/** The first segment of the query key under which a component holds a local copy. */
export const LOCAL_FILE_RESOURCE = "local-file";

const MAX_FILE_CACHE_BYTES = 500 * 1024 * 1024;

/** Returns the complete copy of `file` on this device. A shorter one is an interrupted download. */
export async function findLocalFile(
    fileSystem: FileSystem,
    file: FileInfo,
): Promise<FileEntry | null> {
    const entry =
        (await fileSystem.findFile(getFilePath("outbox", file))) ??
        (await fileSystem.findFile(getFilePath("cache", file)));
    return entry?.sizeBytes === file.sizeBytes ? entry : null;
}

/** Moves the imported files that no outbox entry mentions to the cache. */
export async function releaseImportedFiles({
    database,
    platform: { fileSystem },
}: SessionContext): Promise<void> {
    const outboxJson = JSON.stringify(await listOutboxEntries(database));
    for (const entry of await fileSystem.listFiles("outbox")) {
        if (!outboxJson.includes(entry.id)) {
            await fileSystem.moveFile(entry.uri, { ...entry, area: "cache" });
        }
    }
}

/** Deletes the oldest cached files that exceed `MAX_FILE_CACHE_BYTES`. */
export async function trimCache(fileSystem: FileSystem): Promise<void> {
    const entries = await fileSystem.listFiles("cache");
    let totalBytes = 0;
    for (const entry of entries.sort((left, right) => right.modifiedAt - left.modifiedAt)) {
        totalBytes += entry.sizeBytes;
        if (totalBytes > MAX_FILE_CACHE_BYTES) await fileSystem.deleteFile(entry);
    }
}

export async function deleteCachedFiles(fileSystem: FileSystem, fileIds: string[]): Promise<void> {
    if (fileIds.length === 0) return;
    const fileIdSet = new Set(fileIds);
    for (const entry of await fileSystem.listFiles("cache")) {
        if (fileIdSet.has(entry.id)) await fileSystem.deleteFile(entry);
    }
}

/** Deletes the cached plaintext of E2E attachments that neither the outbox nor `isInUse` needs. */
export async function deleteDecryptedFiles(
    { database, platform: { fileSystem } }: SessionContext,
    isInUse: (fileId: string) => boolean,
): Promise<void> {
    const encryptedFileIds = new Set(await listEncryptedFileIds(database));
    if (encryptedFileIds.size === 0) return;
    const outboxJson = JSON.stringify(await listOutboxEntries(database));
    for (const entry of await fileSystem.listFiles("cache")) {
        const { id } = entry;
        if (encryptedFileIds.has(id) && !outboxJson.includes(id) && !isInUse(id)) {
            await fileSystem.deleteFile(entry);
        }
    }
}
