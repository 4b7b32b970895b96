import type { ByteEdit, ByteSource } from "./byte-edit";

import { createErasure, createOverwrite, decodeAscii, readView } from "./byte-edit";

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const EXIF_AND_XMP_FLAGS = 0b1100;

/** Turns the metadata chunks into padding, and clears the flags that announce them. */
export async function listWebpEdits(source: ByteSource): Promise<ByteEdit[]> {
    const edits: ByteEdit[] = [];
    let offset = FILE_HEADER_BYTES;
    while (offset + CHUNK_HEADER_BYTES <= source.sizeBytes) {
        const header = await readView(source, offset, CHUNK_HEADER_BYTES);
        const type = decodeAscii(header, 0, 4);
        const dataOffset = offset + CHUNK_HEADER_BYTES;
        const dataBytes = header.getUint32(4, true);
        if (type === "EXIF" || type === "XMP ") {
            edits.push(
                createOverwrite(offset, "JUNK"),
                createErasure(source, dataOffset, dataBytes),
            );
        } else if (type === "VP8X") {
            const flags = (await readView(source, dataOffset, 1)).getUint8(0);
            const replacement = Uint8Array.of(flags & ~EXIF_AND_XMP_FLAGS);
            if (flags & EXIF_AND_XMP_FLAGS)
                edits.push({ length: 1, offset: dataOffset, replacement });
        }
        offset = dataOffset + dataBytes + (dataBytes % 2);
    }
    return edits;
}
