import type { FileInfo } from "../../api";
import type { FilePath, FileSystem } from "../../platform";
import type { ByteEdit, ByteSource } from "./byte-edit";

import { v4 as createUuid } from "uuid";

import { ApiError } from "../../api";
import { getFilePath } from "../file-name";
import { listMp4Edits } from "./mp4";
import { listPngEdits } from "./png";
import { listTiffEdits } from "./tiff";
import { listWebpEdits } from "./webp";

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;
const SIGNATURE_BYTES = 12;

/** The `meta` box of a HEIF or AVIF image, and the `uuid` boxes of a CR3 image, hold the picture. */
const FORMATS = [
    { listEdits: listPngEdits, signature: /^\x89PNG/ },
    { listEdits: listWebpEdits, signature: /^RIFF.{4}WEBP/s },
    { listEdits: listTiffEdits, signature: /^(II\*\0|MM\0\*)/ },
    { listEdits: listMp4Edits, signature: /^.{4}(ftyp(?!avi|crx|he|m[is]f)|mdat|moov|wide)/s },
];

/**
 * Imports a copy of `file`, stored at `path`, with the same pictures and sound and no location. It
 * serves the formats that the phone cannot encode without losing pages, frames or quality. Resolves
 * `file` itself if there is nothing to erase.
 */
export async function eraseMetadata(
    fileSystem: FileSystem,
    file: FileInfo,
    path: FilePath,
): Promise<FileInfo> {
    const source: ByteSource = {
        readBytes: (offset, length) => fileSystem.readBytes(path, offset, length),
        sizeBytes: file.sizeBytes,
    };
    const edits = await listEdits(source).catch(() => {
        throw new ApiError("photo_undecodable", `File id ${file.id} has a damaged structure`);
    });
    if (edits.length === 0) return file;

    const copy = { ...file, id: createUuid(), sizeBytes: 0 };
    await applyEdits(source, edits, (bytes) => {
        copy.sizeBytes += bytes.length;
        return fileSystem.appendBytes(getFilePath("outbox", copy), bytes);
    });
    return copy;
}

async function listEdits(source: ByteSource): Promise<ByteEdit[]> {
    const fileStart = String.fromCharCode(...(await source.readBytes(0, SIGNATURE_BYTES)));
    return FORMATS.find(({ signature }) => signature.test(fileStart))?.listEdits(source) ?? [];
}

async function applyEdits(
    { readBytes, sizeBytes }: ByteSource,
    edits: ByteEdit[],
    appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
    let position = 0;

    async function copyUntil(endOffset: number): Promise<void> {
        while (position < endOffset) {
            const length = Math.min(endOffset - position, COPY_CHUNK_BYTES);
            await appendBytes(await readBytes(position, length));
            position += length;
        }
    }

    for (const { length, offset, replacement } of edits.sort(
        (left, right) => left.offset - right.offset,
    )) {
        await copyUntil(offset);
        // The pages of a TIFF file can share their values, and then edits overlap.
        const remainingBytes = offset + length - position;
        if (remainingBytes <= 0) continue;
        await appendBytes(
            replacement?.subarray(position - offset) ?? new Uint8Array(remainingBytes),
        );
        position += remainingBytes;
    }
    await copyUntil(sizeBytes);
}
