import type { FileInfo } from "@kontor/client/api";
import type { DeviceFile } from "@kontor/client/platform";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction, useToast } from "../../components";
import { useErrorText } from "../../i18n";
import { usePlatform } from "../../platform";
import { useCameraDeniedToast } from "./use-camera-denied-toast";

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
    const { importFile, importPhoto } = useSession().services.files;
    const { showToast } = useToast();
    const showCameraDenied = useCameraDeniedToast();
    const getErrorText = useErrorText();

    /** One refused file does not stop the others. */
    async function importSources(
        sources: "denied" | DeviceFile[],
        importSource: typeof importFile,
    ): Promise<void> {
        if (sources === "denied") {
            showCameraDenied();
            return;
        }
        const files: FileInfo[] = [];
        const refusals: string[] = [];
        for (const source of sources) {
            try {
                files.push(await importSource(source));
            } catch (error) {
                refusals.push(t("refused", { name: source.name, reason: getErrorText(error) }));
            }
        }
        if (refusals.length > 0) {
            showToast(refusals.join("\n"));
        }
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
                        importSources(await filePicker.pickPhotos({ isMultiple }), importPhoto),
                },
                {
                    icon: "camera-outline",
                    label: t("source.camera"),
                    onPress: async () => importSources(await filePicker.takePhoto(), importPhoto),
                },
                ...extraActions,
            ]}
            {...props}
        />
    );
}
