import type { FileInfo } from "../api";
import type { FileEntry } from "../platform";
import type { SessionContext } from "../session";
import type { PartRange } from "./parallel-parts";
import type { TransferControl } from "./transfers";

import { findOnlyCopy } from "./encrypted-copies";
import { fetchSegment, PLAINTEXT_SEGMENT_BYTES } from "./encrypted-segments";
import { getFilePath } from "./file-name";
import { transferInParallel } from "./parallel-parts";
import { fetchRange } from "./part-requests";

const DOWNLOAD_RANGE_BYTES = 4 * 1024 * 1024;

/** Appends the ranges in order to the cached copy, so an interrupted download resumes at its end. */
export async function downloadFile(
    context: SessionContext,
    file: FileInfo,
    control: TransferControl,
): Promise<FileEntry> {
    const { fileSystem } = context.platform;
    const { sizeBytes } = file;
    const encryptedCopy = await findOnlyCopy(context.database, file.id);
    const rangeBytes = encryptedCopy ? PLAINTEXT_SEGMENT_BYTES : DOWNLOAD_RANGE_BYTES;
    const path = getFilePath("cache", file);

    async function appendRange(
        range: PartRange,
        rangeControl: TransferControl,
        previousAppend: Promise<void>,
    ): Promise<void> {
        const bytes = encryptedCopy
            ? await fetchSegment(context, encryptedCopy, range, rangeControl)
            : await fetchRange(context.api, { ...range, fileId: file.id }, rangeControl);
        await previousAppend;
        // The operating system can delete the cached copy at any time.
        const cachedBytes = (await fileSystem.findFile(path))?.sizeBytes ?? 0;
        if (cachedBytes !== range.offset) {
            throw new Error(`The cached copy has ${cachedBytes} bytes at offset ${range.offset}`);
        }
        await fileSystem.appendBytes(path, bytes);
    }

    let entry = await fileSystem.findFile(path);
    while (!entry || entry.sizeBytes < sizeBytes) {
        const ranges = listRanges(entry?.sizeBytes ?? 0, sizeBytes, rangeBytes);
        let lastAppend = Promise.resolve();
        await transferInParallel({ ranges, sizeBytes }, control, (range, rangeControl) => {
            lastAppend = appendRange(range, rangeControl, lastAppend);
            return lastAppend;
        });
        entry = await fileSystem.findFile(path);
    }
    return entry;
}

/** An empty file has one empty range. */
function listRanges(startOffset: number, endOffset: number, rangeBytes: number): PartRange[] {
    const rangeCount = Math.max(Math.ceil((endOffset - startOffset) / rangeBytes), 1);
    return Array.from({ length: rangeCount }, (_, index) => {
        const offset = startOffset + index * rangeBytes;
        return { offset, length: Math.min(rangeBytes, endOffset - offset) };
    });
}
