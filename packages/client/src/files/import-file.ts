import type { FileInfo } from "../api";
import type { DeviceFile, Platform } from "../platform";

import { v4 as createUuid } from "uuid";

import { ApiError } from "../api";
import { StartUploadBody } from "../schemas";
import { getFilePath } from "./file-name";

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

/** Imports a copy that has no location or other metadata. Videos and animations stay unchanged. */
export async function importPhoto(platform: Platform, source: DeviceFile): Promise<FileInfo> {
    if (/^(image\/gif|video\/)/.test(source.mimeType)) return importFile(platform, source);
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
