import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { ByteSource } from "./blocks.ts";
import type { FileInfo, UploadState } from "./schemas.ts";

import { createHash, createHmac } from "node:crypto";

import { ApiError } from "../../api/api-error.ts";
import { deriveKey, generateKey } from "../../crypto/aes-gcm.ts";
import { countParts, PART_BYTES, writePart } from "./parts.ts";
import { authorizeUpload } from "./policy.ts";
import { getFileExpiry, listParts } from "./repository.ts";

interface PartUpload {
    content: ByteSource;
    /** SHA-256 of `content`. */
    digest: Buffer;
    fileId: string;
    partIndex: number;
}

interface WrittenPart {
    checksum: Buffer;
    fileId: string;
    partId: string;
    partIndex: number;
}

/** Repeating the call with the same `id` resumes the upload. */
export async function startUpload(
    { clock, database, keyRing }: ServerContext,
    caller: Caller,
    { id, sizeBytes }: FileInfo,
): Promise<UploadState> {
    const partCount = countParts(sizeBytes);
    const partIndexes = Array.from({ length: partCount }, (_, partIndex) => partIndex);
    const insertedFile = await database
        .insertInto("files")
        .values({
            ...(await keyRing.wrapKey(caller.orgId, generateKey())),
            expiresAt: getFileExpiry(clock),
            id,
            missingPartCount: partCount,
            orgId: caller.orgId,
            sizeBytes,
            uploaderId: caller.userId,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirst();
    if (insertedFile) {
        return { partSizeBytes: PART_BYTES, missingPartIndexes: partIndexes };
    }

    const file = await authorizeUpload(database, caller, id);
    if (file.sizeBytes !== sizeBytes) {
        throw new ApiError(
            "checksum_mismatch",
            `Upload id ${id} began with sizeBytes ${file.sizeBytes}`,
        );
    }
    const storedIndexes = new Set((await listParts(database, id)).map((part) => part.partIndex));
    return {
        partSizeBytes: PART_BYTES,
        missingPartIndexes: partIndexes.filter((partIndex) => !storedIndexes.has(partIndex)),
    };
}

export async function uploadPart(
    context: ServerContext,
    caller: Caller,
    { content, digest, fileId, partIndex }: PartUpload,
): Promise<void> {
    const file = await authorizeUpload(context.database, caller, fileId);
    const partCount = countParts(file.sizeBytes);
    if (partIndex >= partCount) {
        throw new ApiError(
            "invalid_request",
            `partIndex ${partIndex} is not below partCount ${partCount}`,
        );
    }
    const dataKey = await context.keyRing.unwrapKey(file.orgId, file);
    const sizeBytes = Math.min(PART_BYTES, file.sizeBytes - partIndex * PART_BYTES);
    const partId = await writePart(
        context,
        dataKey,
        { orgId: file.orgId, partIndex },
        verifyContent(content, sizeBytes, digest),
    );
    const checksum = createHmac("sha256", deriveKey(dataKey, "part-checksum"))
        .update(digest)
        .digest();
    await commitPart(context, { checksum, fileId, partId, partIndex });
}

async function* verifyContent(
    content: ByteSource,
    expectedBytes: number,
    expectedDigest: Buffer,
): AsyncGenerator<Uint8Array> {
    const hash = createHash("sha256");
    let receivedBytes = 0;
    for await (const chunk of content) {
        receivedBytes += chunk.length;
        if (receivedBytes > expectedBytes) {
            throw new ApiError("payload_too_large", `The part exceeds ${expectedBytes} bytes`);
        }
        hash.update(chunk);
        yield chunk;
    }
    if (receivedBytes < expectedBytes) {
        throw new ApiError(
            "checksum_mismatch",
            `The part has ${receivedBytes} of ${expectedBytes} bytes`,
        );
    }
    if (!hash.digest().equals(expectedDigest)) {
        throw new ApiError("checksum_mismatch", "The part does not match Content-SHA256");
    }
}

/** The first attempt at a part counts. The object of a repeated one stays unreferenced. */
async function commitPart(
    { clock, database }: ServerContext,
    { checksum, fileId, partId, partIndex }: WrittenPart,
): Promise<void> {
    try {
        await database
            .with("linkedParts", (query) =>
                query
                    .updateTable("fileParts")
                    .set({ checksum, fileId })
                    .where("id", "=", partId)
                    .returning("fileId"),
            )
            .updateTable("files")
            .from("linkedParts")
            .set(({ eb }) => ({
                expiresAt: getFileExpiry(clock),
                missingPartCount: eb("missingPartCount", "-", 1),
            }))
            .whereRef("files.id", "=", "linkedParts.fileId")
            .returning("files.id")
            .executeTakeFirstOrThrow();
    } catch (error) {
        // A repeated part violates the unique index on (file_id, part_index).
        const parts = await listParts(database, fileId);
        const storedChecksum = parts.find((part) => part.partIndex === partIndex)?.checksum;
        if (!storedChecksum) {
            throw error;
        }
        if (!storedChecksum.equals(checksum)) {
            throw new ApiError(
                "checksum_mismatch",
                `partIndex ${partIndex} is stored with other content`,
            );
        }
    }
}
