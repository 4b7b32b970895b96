import type { ServerContext } from "../../context.ts";
import type { ByteRange } from "../../storage/object-storage.ts";
import type { ByteSource } from "./blocks.ts";

import assert from "node:assert";
import { randomUUID } from "node:crypto";

import {
    decryptBytes,
    deriveKey,
    encryptIntoChunks,
    ENCRYPTION_OVERHEAD_BYTES,
} from "../../crypto/aes-gcm.ts";
import { releaseAfterUse } from "../../storage/release-buffers.ts";
import { clampToBlock, getBlockRange, splitIntoBlocks } from "./blocks.ts";

// Both sizes are part of the storage format.
export const PART_BYTES = 4 * 1024 * 1024;
const SEGMENT_BYTES = 64 * 1024;
const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + ENCRYPTION_OVERHEAD_BYTES;

interface Part {
    id: string;
    orgId: string;
    partIndex: number;
}

export function countParts(sizeBytes: number): number {
    return Math.ceil(sizeBytes / PART_BYTES);
}

export function getObjectKey({ id, orgId }: Pick<Part, "id" | "orgId">): string {
    return `${orgId}/${id.slice(0, 2)}/${id}`;
}

/** Encrypts `plaintext` into a new object, and returns the id of a part that has no file yet. */
export async function writePart(
    { clock, database, storage }: ServerContext,
    dataKey: Buffer,
    position: Omit<Part, "id">,
    plaintext: ByteSource,
): Promise<string> {
    const part = { ...position, id: randomUUID() };
    await database
        .insertInto("fileParts")
        .values({ ...part, createdAt: clock.now() })
        .execute();
    await storage.writeObject(
        getObjectKey(part),
        encryptSegments(derivePartKey(dataKey, part), plaintext),
    );
    return part.id;
}

/** Yields the plaintext of `range`. Throws at the first altered, moved or missing segment. */
export async function* readPart(
    { storage }: ServerContext,
    dataKey: Buffer,
    part: Part,
    range: ByteRange,
): AsyncGenerator<Buffer> {
    const partKey = derivePartKey(dataKey, part);
    const [firstIndex, lastIndex] = getBlockRange(range, SEGMENT_BYTES);
    const ciphertext = storage.readObject(getObjectKey(part), {
        start: firstIndex * ENCRYPTED_SEGMENT_BYTES,
        end: (lastIndex + 1) * ENCRYPTED_SEGMENT_BYTES - 1,
    });
    let segmentIndex = firstIndex;
    for await (const block of splitIntoBlocks(
        releaseAfterUse(ciphertext),
        ENCRYPTED_SEGMENT_BYTES,
    )) {
        const { end, start } = clampToBlock(range, SEGMENT_BYTES, segmentIndex);
        const segment = decryptBytes(partKey, block, String(segmentIndex));
        yield segment.subarray(start, end + 1);
        segmentIndex += 1;
    }
    assert(segmentIndex > lastIndex, `Part ${part.id} has no segmentIndex ${segmentIndex}`);
}

async function* encryptSegments(partKey: Buffer, plaintext: ByteSource): AsyncGenerator<Buffer> {
    let segmentIndex = 0;
    for await (const segment of splitIntoBlocks(plaintext, SEGMENT_BYTES)) {
        yield* encryptIntoChunks(partKey, segment, String(segmentIndex));
        segmentIndex += 1;
    }
}

/** Each attempt at a part has a new random id, so a retry never reuses a key. */
function derivePartKey(dataKey: Buffer, { id, partIndex }: Part): Buffer {
    return deriveKey(dataKey, `file-part:${partIndex}:${id}`);
}
