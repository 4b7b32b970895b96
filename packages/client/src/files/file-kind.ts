import type { FileInfo } from "../api";

import { getFileExtension } from "./file-name";

const KINDS = [
    { kind: "pdf", extension: /^pdf$/, mimeType: /\/pdf$/ },
    { kind: "image", extension: /^(avif|bmp|gif|hei[cf]|jpe?g|png|webp)$/, mimeType: /^image\// },
    { kind: "video", extension: /^(3gp|m4v|mkv|mov|mp4|webm)$/, mimeType: /^video\// },
    { kind: "audio", extension: /^(aac|flac|m4a|mp3|og[ag]|opus|wav)$/, mimeType: /^audio\// },
    {
        kind: "document",
        extension: /^(docx?|odt|pages|rtf)$/,
        mimeType: /msword|wordprocessingml|opendocument\.text/,
    },
    { kind: "spreadsheet", extension: /^(numbers|ods|xlsx?)$/, mimeType: /ms-excel|spreadsheet/ },
    { kind: "presentation", extension: /^(odp|pptx?)$/, mimeType: /ms-powerpoint|presentation/ },
    { kind: "archive", extension: /^(7z|gz|rar|tar|tgz|zip)$/, mimeType: /\/g?zip$/ },
    { kind: "text", extension: /^(csv|json|log|md|txt|xml|ya?ml)$/, mimeType: /^text\// },
] as const;

const PHOTO_FORMAT_PATTERN = /^(image\/)?(avif|hei[cf]|jpe?g)$/;
const TIFF_EXTENSION_PATTERN = /^(arw|cr2|dng|nef|tiff?)$/;

export type FileKind = (typeof KINDS)[number]["kind"] | "other";

/** Whether `file` has a format in which phone cameras save photos. */
export function isPhoto({ mimeType, name }: Pick<FileInfo, "mimeType" | "name">): boolean {
    return [getFileExtension(name), mimeType].some((format) => PHOTO_FORMAT_PATTERN.test(format));
}

export function isImageOrVideo(file: Pick<FileInfo, "mimeType" | "name">): boolean {
    const kind = getFileKind(file);
    return (
        kind === "image" ||
        kind === "video" ||
        TIFF_EXTENSION_PATTERN.test(getFileExtension(file.name))
    );
}

/** The extension takes precedence, because mail programs and pickers often state a generic type. */
export function getFileKind(file: Pick<FileInfo, "mimeType" | "name">): FileKind {
    const extension = getFileExtension(file.name);
    const match =
        KINDS.find((entry) => entry.extension.test(extension)) ??
        KINDS.find((entry) => entry.mimeType.test(file.mimeType));
    return match?.kind ?? "other";
}
