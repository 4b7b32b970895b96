import type { FileInfo } from "@kontor/client/api";
import type { ReactNode } from "react";

import { getFileExtension, useTransfer } from "@kontor/client/files";
import { useTranslation } from "react-i18next";

import { IconButton, ListRow } from "../../components";
import { useFormats } from "../../i18n";
import { FileIcon } from "./FileIcon";
import { UploadProgress } from "./UploadProgress";

interface AttachmentCardProps {
    /** Replaces the remove button. */
    action?: ReactNode;
    file: FileInfo;
    /** Replaces the file's icon. */
    leading?: ReactNode;
    onLongPress?: () => void;
    onPress?: () => unknown;
    onRemove?: () => unknown;
}

export function AttachmentCard({
    file,
    leading,
    onRemove,
    ...props
}: AttachmentCardProps): ReactNode {
    const { t } = useTranslation("files");
    const { formatFileSize } = useFormats();
    const isUploading = useTransfer(file.id) !== undefined;
    const details = [getFileExtension(file.name).toUpperCase(), formatFileSize(file.sizeBytes)];
    return (
        <ListRow
            action={
                onRemove && (
                    <IconButton
                        icon="close"
                        iconSize={20}
                        label={t("remove", { name: file.name })}
                        onPress={onRemove}
                        tone="muted"
                    />
                )
            }
            leading={leading ?? <FileIcon file={file} />}
            subtitle={!isUploading && details.filter(Boolean).join(" · ")}
            title={file.name}
            {...props}
        >
            {isUploading && <UploadProgress file={file} />}
        </ListRow>
    );
}
