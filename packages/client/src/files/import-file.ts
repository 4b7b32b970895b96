import type { FileInfo } from "../api";
import type { DeviceFile, Platform } from "../platform";

import { v4 as createUuid } from "uuid";

import { ApiError } from "../api";
import { StartUploadBody } from "../schemas";
import { getFilePath } from "./file-name";
import { eraseMetadata } from "./metadata/erase-metadata";

const MAX_PHOTO_EDGE = 4096;

const { mimeType: mimeTypeSchema, name: nameSchema, sizeBytes: sizeSchema } = StartUploadBody.shape;

/** Moves `source` into app storage under a new id. Rejects a file that the server would refuse. */
export async function importFile({ fileSystem }: Platform, source: DeviceFile): Promise<FileInfo> {
    const identity = { id: createUuid(), name: source.name.normalize("NFC").trim() };
    if (!nameSchema.safeParse(identity.name).success) throw new ApiError("file_name_too_long");
    const entry = await fileSystem.moveFile(source.uri, getFilePath("outbox", identity));
    if (!sizeSchema.safeParse(entry.sizeBytes).success) {
        await fileSystem.deleteFile(entry);
        throw new ApiError("file_too_large");
    }
    const mimeType = mimeTypeSchema.catch("application/octet-stream").parse(source.mimeType);
    return { ...identity, mimeType, sizeBytes: entry.sizeBytes };
}

/** Imports a copy that has no location or other metadata. A GIF animation stays unchanged. */
export function importMedia(platform: Platform, source: DeviceFile): Promise<FileInfo> {
    if (source.mimeType === "image/gif") return importFile(platform, source);
    return source.mimeType.startsWith("video/")
        ? importVideo(platform, source)
        : importPhoto(platform, source);
}

async function importPhoto(platform: Platform, source: DeviceFile): Promise<FileInfo> {
    const format = source.mimeType === "image/png" ? "png" : "jpeg";
    const { uri } = await platform.imageEncoder
        .encodeImage(source.uri, {
            format,
            maxEdge: MAX_PHOTO_EDGE,
        })
        .catch(() => {
            // The native error quotes the URI, which contains the file's name.
            throw new ApiError("photo_undecodable", `Encoding mimeType ${source.mimeType} failed`);
        });
    const name = source.name.replace(/(\.[a-z\d]+)?$/i, format === "png" ? ".png" : ".jpg");
    return importFile(platform, { mimeType: `image/${format}`, name, uri });
}

async function importVideo(platform: Platform, source: DeviceFile): Promise<FileInfo> {
    const original = await importFile(platform, source);
    const originalPath = getFilePath("outbox", original);
    const video = await eraseMetadata(platform.fileSystem, original, originalPath);
    if (video !== original) await platform.fileSystem.deleteFile(originalPath);
    return video;
}
