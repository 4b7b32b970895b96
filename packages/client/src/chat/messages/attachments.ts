import type { FileInfo, Message, MessageAttachment, Thumbnail } from "../../api";
import type { FileService } from "../../files";
import type { Platform } from "../../platform";

import { getFileKind } from "../../files";

/** A test compares it with openapi.json, from which orval omits it. */
export const MAX_ATTACHMENTS_PER_MESSAGE = 10;
const MAX_THUMBNAIL_EDGE = 800;

/**
 * Removes an image's or video's location, and rejects if that fails. Adds a thumbnail to an image
 * that the device can load and decode.
 */
export async function createAttachment(
    platform: Platform,
    files: FileService,
    originalFile: FileInfo,
): Promise<MessageAttachment> {
    const file = await files.removeMetadata(originalFile);
    if (getFileKind(file) === "image") {
        try {
            return { ...file, thumbnail: await createThumbnail(platform, files, file) };
        } catch (error) {
            platform.logger.warn(`Creating a thumbnail of file id ${file.id} failed`, error);
        }
    }
    return { ...file, thumbnail: null };
}

export function listAttachmentFiles(attachments: MessageAttachment[]): FileInfo[] {
    return attachments.flatMap(({ thumbnail, ...file }) =>
        thumbnail ? [file, thumbnail] : [file],
    );
}

/** The text that stands for a message in a list: its body, or else the names of its attachments. */
export function getSummaryBody({
    attachments,
    body,
}: Pick<Message, "attachments" | "body">): string | null {
    return body === "" ? attachments.map(({ name }) => name).join(", ") : body;
}

async function createThumbnail(
    { imageEncoder }: Platform,
    files: FileService,
    image: FileInfo,
): Promise<Thumbnail> {
    const { height, uri, width } = await imageEncoder.encodeImage(await files.downloadFile(image), {
        format: "jpeg",
        maxEdge: MAX_THUMBNAIL_EDGE,
    });
    const file = await files.importFile({ mimeType: "image/jpeg", name: "thumbnail.jpg", uri });
    return { ...file, height, width };
}
