import type { FileInfo } from "@kontor/client/api";
import type { DocumentFormat } from "@kontor/viewer/protocol";

import { getFileExtension, getFileKind } from "@kontor/client/files";

type PreviewFormat = "audio" | "image" | "unsupported" | "video" | DocumentFormat;

const OFFICE_FORMATS = [
    { extension: "csv", format: "csv", mimeTypeSuffix: "/csv" },
    { extension: "docx", format: "docx", mimeTypeSuffix: "wordprocessingml.document" },
    { extension: "odp", format: "odp", mimeTypeSuffix: "opendocument.presentation" },
    { extension: "ods", format: "workbook", mimeTypeSuffix: "opendocument.spreadsheet" },
    { extension: "odt", format: "odt", mimeTypeSuffix: "opendocument.text" },
    { extension: "pptx", format: "pptx", mimeTypeSuffix: "presentationml.presentation" },
    { extension: "xlsx", format: "workbook", mimeTypeSuffix: "spreadsheetml.sheet" },
] as const;

/** The kinds of which every file has a preview. */
const PREVIEWED_KINDS = ["audio", "image", "pdf", "text", "video"] as const;

export function getPreviewFormat(file: Pick<FileInfo, "mimeType" | "name">): PreviewFormat {
    const extension = getFileExtension(file.name);
    const kind = getFileKind(file);
    const officeEntry =
        OFFICE_FORMATS.find((entry) => entry.extension === extension) ??
        OFFICE_FORMATS.find((entry) => file.mimeType.endsWith(entry.mimeTypeSuffix));
    return officeEntry?.format ?? PREVIEWED_KINDS.find((entry) => entry === kind) ?? "unsupported";
}
