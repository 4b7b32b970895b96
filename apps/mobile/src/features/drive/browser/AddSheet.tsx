import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { FileSourceSheet } from "../../files";

interface AddSheetProps {
    isOpen: boolean;
    /** Called before an item is added, so that the screen can show the list that receives it. */
    onAdd: () => void;
    onClose: () => void;
    parentId: string | null;
    title: string;
}

export function AddSheet({ onAdd, parentId, ...props }: AddSheetProps): ReactNode {
    const { t } = useTranslation("drive");
    const navigation = useNavigation();
    const { drive } = useSession().services;
    return (
        <FileSourceSheet
            extraActions={[
                {
                    icon: "folder-outline",
                    label: t("newFolder"),
                    onPress() {
                        onAdd();
                        navigation.navigate("NewDriveFolder", { parentId });
                    },
                },
            ]}
            onPick={(files) => {
                onAdd();
                return drive.uploadFiles(files, parentId);
            }}
            {...props}
        />
    );
}
