import type { ReadBytes } from "../upload";

/** Replaces `length` bytes at `offset`. */
export interface ByteEdit {
    length: number;
    offset: number;
    /** Without it, the bytes become zeros, so that no other byte moves. */
    replacement?: Uint8Array;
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

/** Allocates nothing, because the erasures of a malformed file can add up to many times its size. */
export function createErasure(source: ByteSource, offset: number, length: number): ByteEdit {
    assertInFile(source, offset, length);
    return { length, offset };
}

export function createOverwrite(offset: number, asciiText: string): ByteEdit {
    return { length: asciiText.length, offset, replacement: new TextEncoder().encode(asciiText) };
}

function assertInFile({ sizeBytes }: ByteSource, offset: number, length: number): void {
    if (offset + length > sizeBytes) {
        throw new RangeError(`offset ${offset} and length ${length} exceed sizeBytes ${sizeBytes}`);
    }
}
