import type { ByteRange } from "../../storage/object-storage.ts";

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/**
 * Regroups `source` into blocks of `blockBytes`, of which only the last can be shorter. A block is
 * a list of views into the chunks of `source`, because each copy adds to the garbage collection.
 */
export async function* splitIntoBlocks(
    source: ByteSource,
    blockBytes: number,
): AsyncGenerator<Uint8Array[]> {
    let slices: Uint8Array[] = [];
    let filledBytes = 0;
    for await (const chunk of source) {
        for (let offset = 0; offset < chunk.length;) {
            const slice = chunk.subarray(offset, offset + blockBytes - filledBytes);
            slices.push(slice);
            filledBytes += slice.length;
            offset += slice.length;
            if (filledBytes === blockBytes) {
                yield slices;
                slices = [];
                filledBytes = 0;
            }
        }
    }
    if (filledBytes > 0) {
        yield slices;
    }
}

/** Copies only a block that has several slices. */
export function joinSlices(slices: Uint8Array[]): Buffer {
    const [slice] = slices;
    return slice && slices.length === 1
        ? Buffer.from(slice.buffer, slice.byteOffset, slice.length)
        : Buffer.concat(slices);
}

/** Returns the indexes of the first and the last block that `range` touches. */
export function getBlockRange({ end, start }: ByteRange, blockBytes: number): [number, number] {
    return [Math.floor(start / blockBytes), Math.floor(end / blockBytes)];
}

/** Returns the section of `range` that lies in one block, relative to the start of that block. */
export function clampToBlock(
    { end, start }: ByteRange,
    blockBytes: number,
    blockIndex: number,
): ByteRange {
    const blockStart = blockIndex * blockBytes;
    return {
        start: Math.max(start - blockStart, 0),
        end: Math.min(end - blockStart, blockBytes - 1),
    };
}
