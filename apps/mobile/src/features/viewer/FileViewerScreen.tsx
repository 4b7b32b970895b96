import type { FileInfo } from "@kontor/client/api";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useLocalFile } from "@kontor/client/files";
import { useMember } from "@kontor/client/members";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BarHeader, IconButton, Screen } from "../../components";
import { useFormats } from "../../i18n";
import { usePlatform } from "../../platform";
import { FilePreview } from "./FilePreview";
import { DownloadState, LoadFailureState } from "./states";

export type FileViewerParams = {
    file: FileInfo;
    ownerId?: string;
    /** The Drive item that the share button shares. */
    shareableItemId?: string;
};

export function FileViewerScreen({ route }: StaticScreenProps<FileViewerParams>): ReactNode {
    const { file, ownerId, shareableItemId } = route.params;
    const { t } = useTranslation("viewer");
    const { formatFileSize } = useFormats();
    const { fileOpener } = usePlatform();
    const navigation = useNavigation();
    const owner = useMember(ownerId ?? null);
    const { errorCode, progress, retry, uri } = useLocalFile(file);

    async function openChooser(): Promise<void> {
        if (uri !== null) {
            await fileOpener.openWith({ mimeType: file.mimeType, name: file.name, uri });
        }
    }

    function renderContent(): ReactNode {
        if (uri !== null) {
            return <FilePreview file={file} key={uri} onOpenWith={openChooser} uri={uri} />;
        }
        return errorCode ? (
            <LoadFailureState errorCode={errorCode} onRetry={retry} />
        ) : (
            <DownloadState file={file} progress={progress} />
        );
    }

    return (
        <Screen>
            <BarHeader
                actions={
                    <>
                        {shareableItemId !== undefined && (
                            <IconButton
                                icon="person-add-outline"
                                label={t("share")}
                                onPress={() =>
                                    navigation.navigate("DriveShare", { itemId: shareableItemId })
                                }
                            />
                        )}
                        <IconButton
                            icon="share-outline"
                            isDisabled={uri === null}
                            label={t("openWith")}
                            onPress={openChooser}
                        />
                    </>
                }
                subtitle={[formatFileSize(file.sizeBytes), owner?.displayName]
                    .filter(Boolean)
                    .join(" · ")}
                title={file.name}
            />
            {renderContent()}
        </Screen>
    );
}
