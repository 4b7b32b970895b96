import type { FileInfo } from "@kontor/client/api";
import type { ComponentProps, ReactNode } from "react";

import { type FileKind, getFileKind } from "@kontor/client/files";

import { IconBadge } from "../../components";

const badgesByKind: Record<FileKind, ComponentProps<typeof IconBadge>> = {
    archive: { name: "archive-outline", tone: "muted" },
    audio: { name: "musical-notes-outline", tone: "warning" },
    document: { name: "reader-outline", tone: "link" },
    image: { name: "image-outline", tone: "success" },
    other: { name: "document-outline", tone: "muted" },
    pdf: { name: "document-text-outline", tone: "accent" },
    presentation: { name: "easel-outline", tone: "warning" },
    spreadsheet: { name: "grid-outline", tone: "success" },
    text: { name: "document-text-outline", tone: "muted" },
    video: { name: "film-outline", tone: "link" },
};

export function FileIcon({ file }: { file: Pick<FileInfo, "mimeType" | "name"> }): ReactNode {
    return <IconBadge size={40} {...badgesByKind[getFileKind(file)]} />;
}
