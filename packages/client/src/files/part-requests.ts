import type { Api } from "../api";
import type { SessionContext } from "../session";
import type { PartRange } from "./parallel-parts";
import type { TransferControl } from "./transfers";

import { z } from "zod";

/** Enough for three parallel parts of 4 MiB at about 60 kbit/s. The server allows as much. */
const PART_TIMEOUT_MS = 30 * 60_000;

export async function sendPart(
    { api, platform }: SessionContext,
    {
        bytes,
        fileId,
        partIndex,
    }: { bytes: Uint8Array<ArrayBuffer>; fileId: string; partIndex: number },
    { reportProgress, signal }: TransferControl,
): Promise<void> {
    const digest = new Uint8Array(await platform.fileSystem.computeSha256(bytes));
    const hexDigest = Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
    // The generated function takes a Blob, which React Native cannot create from bytes.
    await api.uploadPart(fileId, partIndex, new Blob(), {
        transformRequest: () => bytes.buffer,
        headers: { "Content-SHA256": hexDigest },
        onUploadProgress: ({ loaded }) => reportProgress(loaded),
        signal,
        timeout: PART_TIMEOUT_MS,
    });
}

export async function fetchRange(
    api: Api,
    { fileId, length, offset }: PartRange & { fileId: string },
    { reportProgress, signal }: TransferControl,
): Promise<Uint8Array> {
    const { data } = await api.downloadFile(fileId, {
        headers: length > 0 ? { Range: `bytes=${offset}-${offset + length - 1}` } : {},
        onDownloadProgress: ({ loaded }) => reportProgress(loaded),
        responseType: "arraybuffer",
        signal,
        timeout: PART_TIMEOUT_MS,
        transformResponse: (body: ArrayBuffer, headers): unknown =>
            String(headers["content-type"]).startsWith("application/json")
                ? JSON.parse(new TextDecoder().decode(new Uint8Array(body)))
                : new Uint8Array(body),
    });
    return z
        .instanceof(Uint8Array)
        .refine((bytes) => bytes.length === length, `The response does not have length ${length}`)
        .parse(data);
}
