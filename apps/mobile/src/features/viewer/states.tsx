import type { ClientErrorCode, FileInfo } from "@kontor/client/api";

import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, ProgressBar, ScrollBody, Text, useToast } from "../../components";
import { useFormats } from "../../i18n";
import { FileIcon } from "../files";

const iconsByReason = {
    damaged: "alert-circle-outline",
    empty: "document-outline",
    encrypted: "lock-closed-outline",
    outOfMemory: "alert-circle-outline",
    undecodable: "alert-circle-outline",
    unsupported: "open-outline",
} as const;

interface NoPreviewStateProps {
    onOpenWith: () => Promise<void>;
    reason: keyof typeof iconsByReason;
}

export function DownloadState({ file, progress }: { file: FileInfo; progress: number }): ReactNode {
    const { t } = useTranslation(["viewer", "files"]);
    const { formatFileSize } = useFormats();
    return (
        <View className="flex-1 items-center justify-center gap-4 px-8 pb-14">
            <FileIcon file={file} />
            <View className="w-48">
                <ProgressBar label={t("downloading", { name: file.name })} progress={progress} />
            </View>
            <Text variant="caption">
                {t("files:progress", {
                    sent: formatFileSize(Math.round(file.sizeBytes * progress)),
                    total: formatFileSize(file.sizeBytes),
                })}
            </Text>
        </View>
    );
}

export function LoadFailureState({
    errorCode,
    onRetry,
}: {
    errorCode: ClientErrorCode;
    onRetry: () => void;
}): ReactNode {
    const { t } = useTranslation(["viewer", "errors"]);
    return (
        <ScrollBody className="p-0">
            <EmptyState
                action={{ label: t("loadFailure.retry"), onPress: onRetry }}
                icon={
                    errorCode === "network_error" ? "cloud-offline-outline" : "alert-circle-outline"
                }
                message={t(`errors:${errorCode}`)}
                title={t("loadFailure.title")}
            />
        </ScrollBody>
    );
}

export function NoPreviewState({ onOpenWith, reason }: NoPreviewStateProps): ReactNode {
    const { t } = useTranslation("viewer");
    return (
        <ScrollBody className="p-0">
            <EmptyState
                action={{ label: t("openInOtherApp"), onPress: onOpenWith }}
                icon={iconsByReason[reason]}
                message={t(`${reason}.message`)}
                title={t(`${reason}.title`)}
            />
        </ScrollBody>
    );
}

export function DuringCallState(): ReactNode {
    const { t } = useTranslation("viewer");
    return (
        <EmptyState
            icon="call-outline"
            message={t("duringCall.message")}
            title={t("duringCall.title")}
        />
    );
}

/** Opens the chooser once, when it mounts. */
export function UnsupportedState({ onOpenWith }: Omit<NoPreviewStateProps, "reason">): ReactNode {
    const { showError } = useToast();
    const openChooser = useEffectEvent(() => onOpenWith().catch(showError));
    useEffect(() => void openChooser(), []);
    return <NoPreviewState onOpenWith={onOpenWith} reason="unsupported" />;
}
