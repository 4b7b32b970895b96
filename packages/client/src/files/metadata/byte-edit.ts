import type { ReadBytes } from "../upload";

/** Replaces `length` bytes at `offset`. */
export interface ByteEdit {
    length: number;
    offset: number;
    replacement: Uint8Array;
}

export interface ByteSource {
    readBytes: ReadBytes;
    sizeBytes: number;
}

/** Rejects if the file ends earlier. */
export async function readView(
    source: ByteSource,
    offset: number,
    length: number,
): Promise<DataView> {
    assertInFile(source, offset, length);
    return new DataView((await source.readBytes(offset, length)).buffer);
}

export function decodeAscii(view: DataView, offset: number, length: number): string {
    return String.fromCharCode(...new Uint8Array(view.buffer, offset, length));
}

/** Writes the ASCII `prefix` and then zeros, so that no other byte moves. */
export function createErasure(
    source: ByteSource,
    offset: number,
    length: number,
    prefix = "",
): ByteEdit {
    assertInFile(source, offset, length);
    const replacement = new Uint8Array(length);
    replacement.set(new TextEncoder().encode(prefix));
    return { length, offset, replacement };
}

function assertInFile({ sizeBytes }: ByteSource, offset: number, length: number): void {
    if (offset + length > sizeBytes) {
        throw new RangeError(`offset ${offset} and length ${length} exceed sizeBytes ${sizeBytes}`);
    }
}
