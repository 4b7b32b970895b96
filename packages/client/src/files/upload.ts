import type { FileInfo } from "../api";
import type { SessionContext } from "../session";
import type { TransferControl } from "./transfers";

import { transferInParallel } from "./parallel-parts";
import { sendPart } from "./part-requests";

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;

export interface UploadSource {
    file: FileInfo;
    readBytes: ReadBytes;
}

/** Sends the parts that the server lacks. */
export async function uploadFile(
    context: SessionContext,
    { file, readBytes }: UploadSource,
    control: TransferControl,
): Promise<void> {
    const { id, mimeType, name, sizeBytes } = file;
    const { data: upload } = await context.api.startUpload(
        { id, mimeType, name, sizeBytes },
        { signal: control.signal },
    );
    const { missingPartIndexes, partSizeBytes } = upload;
    const ranges = missingPartIndexes
        .map((partIndex) => partIndex * partSizeBytes)
        .map((offset) => ({ offset, length: Math.min(partSizeBytes, sizeBytes - offset) }));
    await transferInParallel({ ranges, sizeBytes }, control, async (range, partControl) => {
        const bytes = await readBytes(range.offset, range.length);
        const partIndex = range.offset / partSizeBytes;
        await sendPart(context, { bytes, fileId: id, partIndex }, partControl);
    });
}
