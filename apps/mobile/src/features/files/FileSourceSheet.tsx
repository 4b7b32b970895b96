import type { FileInfo } from "@kontor/client/api";
import type { DeviceFile } from "@kontor/client/platform";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction } from "../../components";
import { usePlatform } from "../../platform";
import { useCameraDeniedToast } from "./use-camera-denied-toast";
import { useProcessFiles } from "./use-process-files";

interface FileSourceSheetProps {
    extraActions?: readonly (false | SheetAction)[];
    isMultiple?: boolean;
    isOpen: boolean;
    onClose: () => void;
    /** Receives at least one imported file. The rejection of a returned promise is shown as a toast. */
    onPick: (files: FileInfo[]) => unknown;
    title?: string;
}

/** Offers the document picker, the photo library and the camera. */
export function FileSourceSheet({
    extraActions = [],
    isMultiple = true,
    onPick,
    ...props
}: FileSourceSheetProps): ReactNode {
    const { t } = useTranslation("files");
    const { filePicker } = usePlatform();
    const { importFile, importMedia } = useSession().services.files;
    const showCameraDenied = useCameraDeniedToast();
    const processFiles = useProcessFiles();

    async function importSources(
        sources: "denied" | DeviceFile[],
        importSource: typeof importFile,
    ): Promise<void> {
        if (sources === "denied") {
            showCameraDenied();
            return;
        }
        const files = await processFiles(sources, importSource);
        if (files.length > 0) {
            await onPick(files);
        }
    }

    return (
        <ActionSheet
            actions={[
                {
                    icon: "document-outline",
                    label: t(isMultiple ? "source.documents" : "source.document"),
                    onPress: async () =>
                        importSources(await filePicker.pickDocuments({ isMultiple }), importFile),
                },
                {
                    icon: "images-outline",
                    label: t("source.photos"),
                    onPress: async () =>
                        importSources(await filePicker.pickPhotos({ isMultiple }), importMedia),
                },
                {
                    icon: "camera-outline",
                    label: t("source.camera"),
                    onPress: async () => importSources(await filePicker.takePhoto(), importMedia),
                },
                ...extraActions,
            ]}
            {...props}
        />
    );
}
