import type { ByteEdit, ByteSource } from "./byte-edit";

import { createErasure, decodeAscii, readView } from "./byte-edit";

const ENTRY_BYTES = 12;
/** A value up to this size is stored in its entry. */
const INLINE_VALUE_BYTES = 4;
/** By field type, as TIFF 6.0 numbers them. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const GPS_DIRECTORY_TAG = 34_853;
/** XMP, IPTC and Photoshop's resources, which can repeat the location. */
const METADATA_TAGS = [700, 33_723, 34_377];

interface Entry {
    tag: number;
    valueBytes: number;
    valueOffset: number;
}

interface Directory {
    entries: Entry[];
    length: number;
    nextOffset: number;
}

/** Erases the location of each page of a TIFF file, or of a raw format that builds on TIFF. */
export async function listTiffEdits(source: ByteSource): Promise<ByteEdit[]> {
    const header = await readView(source, 0, 8);
    const isLittleEndian = decodeAscii(header, 0, 2) === "II";
    const edits: ByteEdit[] = [];

    function eraseValue({ valueBytes, valueOffset }: Entry): void {
        if (valueBytes > INLINE_VALUE_BYTES)
            edits.push(createErasure(source, valueOffset, valueBytes));
    }

    // Iteration includes the offsets that are added meanwhile, and the set ends a cyclic chain.
    const pageOffsets = new Set([header.getUint32(4, isLittleEndian)]);
    for (const pageOffset of pageOffsets) {
        const { entries, nextOffset } = await readDirectory(source, pageOffset, isLittleEndian);
        entries.filter(({ tag }) => METADATA_TAGS.includes(tag)).forEach(eraseValue);
        const gpsOffset = entries.find(({ tag }) => tag === GPS_DIRECTORY_TAG)?.valueOffset;
        if (gpsOffset) {
            const gpsDirectory = await readDirectory(source, gpsOffset, isLittleEndian);
            gpsDirectory.entries.forEach(eraseValue);
            edits.push(createErasure(source, gpsOffset, gpsDirectory.length));
        }
        if (nextOffset > 0) pageOffsets.add(nextOffset);
    }
    return edits;
}

/** A directory is a 2-byte count, the entries, and the 4-byte offset of the next directory. */
async function readDirectory(
    source: ByteSource,
    offset: number,
    isLittleEndian: boolean,
): Promise<Directory> {
    const entryCount = (await readView(source, offset, 2)).getUint16(0, isLittleEndian);
    const length = 2 + entryCount * ENTRY_BYTES + 4;
    const view = await readView(source, offset, length);
    const entries = Array.from({ length: entryCount }, (_, index) => {
        const entryOffset = 2 + index * ENTRY_BYTES;
        const typeBytes = TYPE_BYTES[view.getUint16(entryOffset + 2, isLittleEndian)] ?? 0;
        return {
            tag: view.getUint16(entryOffset, isLittleEndian),
            valueBytes: typeBytes * view.getUint32(entryOffset + 4, isLittleEndian),
            valueOffset: view.getUint32(entryOffset + 8, isLittleEndian),
        };
    });
    return { entries, length, nextOffset: view.getUint32(length - 4, isLittleEndian) };
}
