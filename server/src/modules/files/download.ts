import type { Request, Response } from "express";

import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { ByteRange } from "../../storage/object-storage.ts";
import type { FileRow } from "./repository.ts";

import assert from "node:assert";
import { once } from "node:events";
import { Readable } from "node:stream";

import { ApiError } from "../../api/api-error.ts";
import { pipeAndRelease } from "../../storage/release-buffers.ts";
import { clampToBlock, getBlockRange } from "./blocks.ts";
import { PART_BYTES, readPart } from "./parts.ts";
import { authorizeRead } from "./policy.ts";
import { findFile, listParts } from "./repository.ts";

/** Returns a file's plaintext for server code, without authorization. Call it outside a transaction. */
export async function openFile(
    context: ServerContext,
    orgId: string,
    fileId: string,
): Promise<Readable> {
    const file = await findFile(context.database, orgId, fileId);
    assert(file?.missingPartCount === 0, `Org ${orgId} has no complete file with id ${fileId}`);
    return Readable.from(await openRange(context, file, getFullRange(file)), { objectMode: false });
}

export async function sendFile(
    context: ServerContext,
    caller: Caller,
    fileId: string,
    { request, response }: { request: Request; response: Response },
): Promise<void> {
    const { file, recordRead } = await authorizeRead(context, caller, fileId);
    const ranges = request.range(file.sizeBytes, { combine: true });
    if (ranges === -1) {
        response.set("Content-Range", `bytes */${file.sizeBytes}`);
        throw new ApiError(
            "range_not_satisfiable",
            `Range lies outside sizeBytes ${file.sizeBytes}`,
        );
    }
    // RFC 9110 lets a server answer a malformed or multiple range with the whole content.
    const requestedRange = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
    const { end, start } = requestedRange ?? getFullRange(file);
    // Object mode passes each segment on unchanged. Byte mode would join buffered ones in a copy.
    const content = Readable.from(await openRange(context, file, { end, start }));
    await recordRead?.();
    // A failure at the first segment can still be answered with an error status.
    await once(content, "readable");

    if (requestedRange) {
        response.status(206).set("Content-Range", `bytes ${start}-${end}/${file.sizeBytes}`);
    }
    response
        .attachment()
        .type("application/octet-stream")
        .set({ "Accept-Ranges": "bytes", "Content-Length": end - start + 1 });
    await pipeAndRelease(content, response);
}

async function openRange(
    context: ServerContext,
    file: FileRow,
    range: ByteRange,
): Promise<AsyncIterable<Buffer>> {
    const [dataKey, parts] = await Promise.all([
        context.keyRing.unwrapKey(file.orgId, file),
        listParts(context.database, file.id),
    ]);
    const [firstIndex, lastIndex] = getBlockRange(range, PART_BYTES);

    async function* readParts(): AsyncGenerator<Buffer> {
        for (let partIndex = firstIndex; partIndex <= lastIndex; partIndex += 1) {
            const part = parts[partIndex];
            assert(
                part?.partIndex === partIndex,
                `File id ${file.id} has no partIndex ${partIndex}`,
            );
            yield* readPart(context, dataKey, part, clampToBlock(range, PART_BYTES, partIndex));
        }
    }
    return readParts();
}

function getFullRange({ sizeBytes }: FileRow): ByteRange {
    return { start: 0, end: sizeBytes - 1 };
}
