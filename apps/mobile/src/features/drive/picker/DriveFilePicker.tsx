import type { FileInfo } from "@kontor/client/api";
import type { DriveLocation } from "@kontor/client/drive";

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../../../components";
import { PickerList } from "./PickerList";

interface DriveFilePickerProps {
    isOpen: boolean;
    onClose: () => void;
    onPick: (file: FileInfo) => unknown;
}

export function DriveFilePicker({ isOpen, onClose, onPick }: DriveFilePickerProps): ReactNode {
    const { t } = useTranslation("drive");
    const [location, setLocation] = useState<DriveLocation>({ folderId: null, view: "mine" });
    return (
        <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t("picker.title")}>
            <PickerList
                location={location}
                onOpen={setLocation}
                onPickFile={(file) => {
                    onClose();
                    onPick(file);
                }}
                views={["mine", "shared", "recent"]}
            />
        </Sheet>
    );
}
