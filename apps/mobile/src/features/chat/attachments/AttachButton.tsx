import type { FileInfo } from "@kontor/client/api";

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components";
import { DriveFilePicker } from "../../drive";
import { FileSourceSheet } from "../../files";

interface AttachButtonProps {
    isLoading: boolean;
    onPick: (files: FileInfo[]) => Promise<void>;
}

export function AttachButton({ isLoading, onPick }: AttachButtonProps): ReactNode {
    const { t } = useTranslation(["files", "drive"]);
    const [openSheet, setOpenSheet] = useState<"drive" | "sources" | null>(null);
    const closeSheet = () => setOpenSheet(null);
    return (
        <>
            <IconButton
                icon="add"
                isLoading={isLoading}
                label={t("attach")}
                onPress={() => setOpenSheet("sources")}
                variant="outline"
            />
            <FileSourceSheet
                extraActions={[
                    {
                        icon: "folder-outline",
                        label: t("drive:picker.title"),
                        onPress: () => setOpenSheet("drive"),
                    },
                ]}
                isOpen={openSheet === "sources"}
                onClose={closeSheet}
                onPick={onPick}
                title={t("attach")}
            />
            <DriveFilePicker
                isOpen={openSheet === "drive"}
                onClose={closeSheet}
                onPick={(file) => onPick([file])}
            />
        </>
    );
}
