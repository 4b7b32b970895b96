import type { FileInfo } from "../api";
import type { FileEntry } from "../platform";
import type { SessionContext } from "../session";
import type { TransferControl } from "./transfers";

import { getFilePath } from "./file-name";
import { fetchRange, offsetProgress } from "./part-requests";

const DOWNLOAD_RANGE_BYTES = 4 * 1024 * 1024;

/** Appends one range at a time to the cached copy, so an interrupted download resumes at its end. */
export async function downloadFile(
    { api, platform: { fileSystem } }: SessionContext,
    file: FileInfo,
    control: TransferControl,
): Promise<FileEntry> {
    const path = getFilePath("cache", file);
    let entry = await fileSystem.findFile(path);
    while (!entry || entry.sizeBytes < file.sizeBytes) {
        const offset = entry?.sizeBytes ?? 0;
        const length = Math.min(DOWNLOAD_RANGE_BYTES, file.sizeBytes - offset);
        const bytes = await fetchRange(
            api,
            { fileId: file.id, length, offset },
            offsetProgress(control, offset),
        );
        await fileSystem.appendBytes(path, bytes);
        entry = await fileSystem.findFile(path);
    }
    return entry;
}
