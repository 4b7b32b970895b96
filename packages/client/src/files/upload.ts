import type { FileInfo } from "../api";
import type { SessionContext } from "../session";
import type { TransferControl } from "./transfers";

import { offsetProgress, sendPart } from "./part-requests";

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
    for (const partIndex of upload.missingPartIndexes) {
        const offset = partIndex * upload.partSizeBytes;
        control.reportProgress(offset);
        const bytes = await readBytes(offset, upload.partSizeBytes);
        await sendPart(context, { bytes, fileId: id, partIndex }, offsetProgress(control, offset));
    }
}
