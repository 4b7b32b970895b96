import type { ByteEdit, ByteSource } from "./byte-edit";

import { createErasure, createOverwrite, decodeAscii, readView } from "./byte-edit";

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
/** The size field has this value when a 64-bit size follows the type. */
const LARGE_SIZE_MARKER = 1;
const CONTAINER_TYPES = ["moov", "trak"];
/** Android records the location in `udta` and iOS in `meta`. Editors put XMP in `uuid`. */
const METADATA_TYPES = ["meta", "udta", "uuid"];

/** Turns the metadata boxes of an MP4, QuickTime or 3GP file into padding. */
export async function listMp4Edits(
    source: ByteSource,
    startOffset = 0,
    endOffset = source.sizeBytes,
): Promise<ByteEdit[]> {
    const edits: ByteEdit[] = [];
    for (let offset = startOffset; offset + BOX_HEADER_BYTES <= endOffset;) {
        const header = await readView(source, offset, BOX_HEADER_BYTES);
        const type = decodeAscii(header, 4, 4);
        const isLarge = header.getUint32(0) === LARGE_SIZE_MARKER;
        const size = isLarge ? await readLargeSize(source, offset) : header.getUint32(0);
        const dataOffset = offset + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
        // Size 0 extends a box to the end. Some cameras append bytes that are not a box.
        const boxEnd = size < BOX_HEADER_BYTES ? endOffset : Math.min(offset + size, endOffset);
        if (CONTAINER_TYPES.includes(type)) {
            edits.push(...(await listMp4Edits(source, dataOffset, boxEnd)));
        } else if (METADATA_TYPES.includes(type)) {
            edits.push(
                createOverwrite(offset + 4, "free"),
                createErasure(source, dataOffset, boxEnd - dataOffset),
            );
        }
        offset = boxEnd;
    }
    return edits;
}

async function readLargeSize(source: ByteSource, boxOffset: number): Promise<number> {
    const view = await readView(source, boxOffset + BOX_HEADER_BYTES, 8);
    return view.getUint32(0) * 2 ** 32 + view.getUint32(4);
}
