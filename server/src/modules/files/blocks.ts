import type { ByteRange } from "../../storage/object-storage.ts";

import { releaseBuffer } from "../../storage/release-buffers.ts";

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/**
 * Regroups `source` into blocks of `blockBytes`, of which only the last can be shorter. All blocks
 * share one buffer, so a block is valid only until the next one is requested.
 */
export async function* splitIntoBlocks(
    source: ByteSource,
    blockBytes: number,
): AsyncGenerator<Buffer> {
    const block = Buffer.allocUnsafeSlow(blockBytes);
    let filledBytes = 0;
    for await (const chunk of source) {
        for (let offset = 0; offset < chunk.length;) {
            const slice = chunk.subarray(offset, offset + blockBytes - filledBytes);
            block.set(slice, filledBytes);
            filledBytes += slice.length;
            offset += slice.length;
            if (filledBytes === blockBytes) {
                yield block;
                filledBytes = 0;
            }
        }
    }
    if (filledBytes > 0) {
        yield block.subarray(0, filledBytes);
    }
    releaseBuffer(block);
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
