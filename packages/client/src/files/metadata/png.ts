import type { ByteEdit, ByteSource } from "./byte-edit";

import { decodeAscii, readView } from "./byte-edit";

const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const CHUNK_OVERHEAD_BYTES = 12;
/** The text chunks also carry XMP and, from some editors, Exif. */
const METADATA_TYPES = ["eXIf", "iTXt", "tEXt", "zTXt"];

/** Drops the metadata chunks. */
export async function listPngEdits(source: ByteSource): Promise<ByteEdit[]> {
    const edits: ByteEdit[] = [];
    let [offset, type] = [SIGNATURE_BYTES, ""];
    while (type !== "IEND" && offset + CHUNK_OVERHEAD_BYTES <= source.sizeBytes) {
        const header = await readView(source, offset, 8);
        const length = header.getUint32(0) + CHUNK_OVERHEAD_BYTES;
        type = decodeAscii(header, 4, 4);
        if (METADATA_TYPES.includes(type)) {
            edits.push({ length, offset, replacement: new Uint8Array() });
        }
        offset += length;
    }
    return edits;
}
