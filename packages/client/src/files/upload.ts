import type { FileInfo } from "../api";
import type { SessionContext } from "../session";
import type { TransferControl } from "./transfers";

import { getFilePath } from "./file-name";
import { offsetProgress, sendPart } from "./part-requests";

/** Sends the parts that the server lacks. A file that this device did not import is stored already. */
export async function uploadFile(
    context: SessionContext,
    file: FileInfo,
    control: TransferControl,
): Promise<void> {
    const { fileSystem } = context.platform;
    const entry = await fileSystem.findFile(getFilePath("outbox", file));
    if (!entry) return;

    const { id, mimeType, name, sizeBytes } = file;
    const { data: upload } = await context.api.startUpload(
        { id, mimeType, name, sizeBytes },
        { signal: control.signal },
    );
    for (const partIndex of upload.missingPartIndexes) {
        const offset = partIndex * upload.partSizeBytes;
        control.reportProgress(offset);
        const bytes = await fileSystem.readBytes(entry, offset, upload.partSizeBytes);
        await sendPart(context, { bytes, fileId: id, partIndex }, offsetProgress(control, offset));
    }
}
