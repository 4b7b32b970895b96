import type { FileInfo } from "@kontor/client/api";

import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components";
import { FileSourceSheet } from "../../files";
import { DriveFilePicker } from "./DriveFilePicker";

interface AttachButtonProps extends Partial<
    Pick<ComponentProps<typeof IconButton>, "icon" | "isLoading" | "variant">
> {
    onPick: (files: FileInfo[]) => Promise<void> | void;
}

export function AttachButton({ onPick, ...buttonProps }: AttachButtonProps): ReactNode {
    const { t } = useTranslation(["files", "drive"]);
    const [openSheet, setOpenSheet] = useState<"drive" | "sources" | null>(null);
    const closeSheet = () => setOpenSheet(null);
    return (
        <>
            <IconButton
                icon="add"
                label={t("attach")}
                onPress={() => setOpenSheet("sources")}
                variant="outline"
                {...buttonProps}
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
