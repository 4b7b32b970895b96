import type { FileInfo } from "../api";
import type { FileArea, FilePath } from "../platform";

/** The limit of ext4, F2FS and APFS, in UTF-8. */
const MAX_PATH_SEGMENT_BYTES = 255;
const EXTENSION_PATTERN = /.\.([a-z\d]{1,16})$/i;

/** Returns the extension in lower case and without its dot, or "" if `name` has none. */
export function getFileExtension(name: string): string {
    return EXTENSION_PATTERN.exec(name)?.[1]?.toLowerCase() ?? "";
}

/** Each file has its own directory, so that other apps receive it under its own name. */
export function getFilePath(area: FileArea, { id, name }: Pick<FileInfo, "id" | "name">): FilePath {
    return { area, id: toPathSegment(id), name: toPathSegment(name) };
}

/** Changes only what a file system cannot store. A name that is too long keeps its extension. */
function toPathSegment(name: string): string {
    const segment = name.replace(/[/\\\p{Cc}]|^\.{0,2}$/gu, "_");
    const extension = EXTENSION_PATTERN.exec(segment)?.[1];
    const suffix = extension === undefined ? "" : `.${extension}`;
    const encoder = new TextEncoder();
    let remainingBytes = MAX_PATH_SEGMENT_BYTES - suffix.length;
    let stem = "";
    for (const character of segment.slice(0, segment.length - suffix.length)) {
        remainingBytes -= encoder.encode(character).length;
        if (remainingBytes < 0) break;
        stem += character;
    }
    return stem + suffix;
}
