import type { FileCipher } from "../platform";
import type { SessionContext } from "../session";
import type { EncryptedCopy } from "./encrypted-copies";
import type { PartRange } from "./parallel-parts";
import type { TransferControl } from "./transfers";
import type { UploadSource } from "./upload";

import { utf8ToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";

import { fetchRange } from "./part-requests";

/** The server's part size, so that each part is one segment. */
const SEALED_SEGMENT_BYTES = 4 * 1024 * 1024;
const NONCE_AND_TAG_BYTES = 28;
export const PLAINTEXT_SEGMENT_BYTES = SEALED_SEGMENT_BYTES - NONCE_AND_TAG_BYTES;

export function encryptSource(
    fileCipher: FileCipher,
    { id, key }: EncryptedCopy,
    { file, readBytes }: UploadSource,
): UploadSource {
    const segmentCount = Math.max(Math.ceil(file.sizeBytes / PLAINTEXT_SEGMENT_BYTES), 1);
    const sizeBytes = file.sizeBytes + segmentCount * NONCE_AND_TAG_BYTES;
    return {
        file: { id, name: "encrypted", mimeType: "application/octet-stream", sizeBytes },
        async readBytes(sealedOffset) {
            const offset = (sealedOffset / SEALED_SEGMENT_BYTES) * PLAINTEXT_SEGMENT_BYTES;
            const plaintext = await readBytes(offset, PLAINTEXT_SEGMENT_BYTES);
            const additionalData = encodeRange({ offset, length: plaintext.length });
            return new Uint8Array(
                await fileCipher.encryptSegment(base64.decode(key), plaintext, additionalData),
            );
        },
    };
}

/** `range` is that of one segment in the plaintext. */
export async function fetchSegment(
    { api, platform }: SessionContext,
    { id, key }: EncryptedCopy,
    range: PartRange,
    control: TransferControl,
): Promise<Uint8Array> {
    const sealedRange = {
        fileId: id,
        offset: (range.offset / PLAINTEXT_SEGMENT_BYTES) * SEALED_SEGMENT_BYTES,
        length: range.length + NONCE_AND_TAG_BYTES,
    };
    const sealedSegment = await fetchRange(api, sealedRange, control);
    return platform.fileCipher.decryptSegment(
        base64.decode(key),
        sealedSegment,
        encodeRange(range),
    );
}

/** Binds a segment to its position. The message states the file's size, which rules out truncation. */
function encodeRange({ length, offset }: PartRange): Uint8Array {
    return utf8ToBytes(`${offset}+${length}`);
}
