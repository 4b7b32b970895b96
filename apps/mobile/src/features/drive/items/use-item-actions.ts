import type { DriveItem, FileInfo } from "@kontor/client/api";

import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type SheetAction, useSelectAction, useToast } from "../../../components";
import { usePlatform } from "../../../platform";
import { usePlacementActions } from "./use-placement-actions";

/** The entries of the item's menu that the member's access allows. */
export function useItemActions(
    item: DriveItem,
    openSheet: (sheet: "move" | "replace") => void,
    onSelect?: () => void,
): (false | SheetAction)[] {
    const { t } = useTranslation("drive");
    const navigation = useNavigation();
    const { showToast } = useToast();
    const { fileOpener } = usePlatform();
    const { files } = useSession().services;
    const { canEdit, canManage, canMove, file, id: itemId, name } = item;
    const { deleteAction, moveAction, restoreAction, trashAction } = usePlacementActions([item], {
        onMove: () => openSheet("move"),
    });
    const selectAction = useSelectAction(() => onSelect?.());

    async function openInOtherApp(content: FileInfo): Promise<void> {
        showToast(t("toast.opening", { name }));
        await files.runWithLocalFile(content, (uri) => fileOpener.openWith({ ...content, uri }));
    }

    const selectEntry = onSelect !== undefined && canMove && selectAction;
    if (item.trashedAt !== null) return [restoreAction, selectEntry, canManage && deleteAction];
    return [
        {
            icon: canManage ? "person-add-outline" : "people-outline",
            label: t(canManage ? "share.title" : "share.people"),
            onPress: () => navigation.navigate("DriveShare", { itemId }),
        },
        file !== null && {
            icon: "open-outline",
            label: t("actions.openWith"),
            onPress: () => openInOtherApp(file),
        },
        canEdit && {
            icon: "create-outline",
            label: t("actions.rename"),
            onPress: () => navigation.navigate("RenameDriveItem", { itemId, name }),
        },
        canMove && moveAction,
        canEdit &&
            file !== null && {
                icon: "cloud-upload-outline",
                label: t("actions.replace"),
                onPress: () => openSheet("replace"),
            },
        selectEntry,
        canMove && trashAction,
    ];
}
