import type { ArchiveEntry } from "../../hooks/personal-data.ts";

import path from "node:path";

import { makeZip } from "client-zip";
import filenamify from "filenamify";

/** Leaves room for a copy number within the 255 characters that file systems allow. */
const MAX_PATH_SEGMENT_LENGTH = 200;

/** Streams a ZIP file. It opens one entry at a time, so its size does not affect memory use. */
export function createArchive(
    entries: ArchiveEntry[],
    reportProgress: (progressPercent: number) => Promise<unknown>,
): AsyncIterable<Uint8Array> {
    async function* openEntries() {
        const usedPaths = new Set<string>();
        let reportedPercent = 0;
        for (const [index, { openContent, pathSegments }] of entries.entries()) {
            const progressPercent = Math.floor((100 * index) / entries.length);
            if (progressPercent > reportedPercent) {
                reportedPercent = progressPercent;
                await reportProgress(progressPercent);
            }
            const input = await openContent();
            if (input !== null) {
                yield { input, name: claimPath(usedPaths, pathSegments) };
            }
        }
    }
    return makeZip(openEntries());
}

/** Numbers a path that is in `usedPaths`, ignoring case as most desktop file systems do. */
function claimPath(usedPaths: Set<string>, pathSegments: string[]): string {
    let entryPath = pathSegments
        .map((segment) =>
            filenamify(segment, { maxLength: MAX_PATH_SEGMENT_LENGTH, replacement: "_" }),
        )
        .join("/");
    const { dir, ext, name } = path.posix.parse(entryPath);
    for (let copyNumber = 2; usedPaths.has(entryPath.toLowerCase()); copyNumber += 1) {
        entryPath = path.posix.format({ dir, ext, name: `${name} (${copyNumber})` });
    }
    usedPaths.add(entryPath.toLowerCase());
    return entryPath;
}
