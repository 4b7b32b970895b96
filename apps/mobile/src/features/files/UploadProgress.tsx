import type { FileInfo } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useTransfer } from "@kontor/client/files";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError, ProgressBar, Text } from "../../components";
import { useFormats } from "../../i18n";

/** The bar and status line of a queued or running upload. */
export function UploadProgress({ file }: { file: FileInfo }): ReactNode {
    const { t } = useTranslation("files");
    const transferredBytes = useTransfer(file.id)?.transferredBytes ?? 0;
    return (
        <View className="gap-1 pt-1">
            <ProgressBar
                label={t("uploading", { name: file.name })}
                progress={transferredBytes / Math.max(file.sizeBytes, 1)}
            />
            <UploadStatus file={file} />
        </View>
    );
}

function UploadStatus({ file }: { file: FileInfo }): ReactNode {
    const { t } = useTranslation(["files", "errors"]);
    const { formatFileSize } = useFormats();
    const transfer = useTransfer(file.id);
    const total = formatFileSize(file.sizeBytes);
    if (transfer === undefined) {
        return <Text variant="metadata">{t("waiting", { total })}</Text>;
    }
    if (transfer.errorCode === null) {
        return (
            <Text variant="metadata">
                {t("progress", { sent: formatFileSize(transfer.transferredBytes), total })}
            </Text>
        );
    }
    if (transfer.errorCode === "network_error") {
        return <Text variant="metadata">{t("paused")}</Text>;
    }
    return <FieldError message={t(`errors:${transfer.errorCode}`)} />;
}
