import type { FileInfo } from "../api";
import type { FileEntry } from "../platform";
import type { SessionContext } from "../session";
import type { TransferControl } from "./transfers";

import { findOnlyCopy } from "./encrypted-copies";
import { fetchSegment, PLAINTEXT_SEGMENT_BYTES } from "./encrypted-segments";
import { getFilePath } from "./file-name";
import { fetchRange, offsetProgress } from "./part-requests";

const DOWNLOAD_RANGE_BYTES = 4 * 1024 * 1024;

/** Appends one range at a time to the cached copy, so an interrupted download resumes at its end. */
export async function downloadFile(
    context: SessionContext,
    file: FileInfo,
    control: TransferControl,
): Promise<FileEntry> {
    const { fileSystem } = context.platform;
    const encryptedCopy = await findOnlyCopy(context.database, file.id);
    const rangeBytes = encryptedCopy ? PLAINTEXT_SEGMENT_BYTES : DOWNLOAD_RANGE_BYTES;
    const path = getFilePath("cache", file);
    let entry = await fileSystem.findFile(path);
    while (!entry || entry.sizeBytes < file.sizeBytes) {
        const offset = entry?.sizeBytes ?? 0;
        const range = { offset, length: Math.min(rangeBytes, file.sizeBytes - offset) };
        const rangeControl = offsetProgress(control, offset);
        const bytes = encryptedCopy
            ? await fetchSegment(context, encryptedCopy, range, rangeControl)
            : await fetchRange(context.api, { ...range, fileId: file.id }, rangeControl);
        await fileSystem.appendBytes(path, bytes);
        entry = await fileSystem.findFile(path);
    }
    return entry;
}
