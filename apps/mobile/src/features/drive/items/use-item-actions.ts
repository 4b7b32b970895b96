import type { DriveItem, FileInfo } from "@kontor/client/api";

import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type SheetAction, useConfirm, useToast } from "../../../components";
import { usePlatform } from "../../../platform";

/** The entries of the item's menu that the member's access allows. */
export function useItemActions(
    item: DriveItem,
    openSheet: (sheet: "move" | "replace") => void,
): (false | SheetAction)[] {
    const { t } = useTranslation(["drive", "common"]);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { showToast } = useToast();
    const { fileOpener } = usePlatform();
    const { drive, files } = useSession().services;
    const { canEdit, canManage, canMove, file, id: itemId, name } = item;

    async function openInOtherApp(content: FileInfo): Promise<void> {
        showToast(t("toast.opening", { name }));
        await files.runWithLocalFile(content, (uri) => fileOpener.openWith({ ...content, uri }));
    }

    async function trashItem(): Promise<void> {
        await drive.trashItem(itemId);
        showToast(t("toast.trashed"), {
            label: t("common:undo"),
            onPress: () => drive.restoreItem(itemId),
        });
    }

    async function restoreItem(): Promise<void> {
        await drive.restoreItem(itemId);
        showToast(t("toast.restored"));
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("actions.delete"),
            message: t("trash.deleteMessage"),
            title: t("trash.deleteTitle", { name }),
        });
        if (isConfirmed) await drive.deleteItem(itemId);
    }

    if (item.trashedAt !== null) {
        return [
            { icon: "arrow-undo-outline", label: t("actions.restore"), onPress: restoreItem },
            canManage && {
                icon: "trash-outline",
                isDestructive: true,
                label: t("actions.delete"),
                onPress: confirmDeletion,
            },
        ];
    }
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
        canMove && {
            icon: "folder-open-outline",
            label: t("actions.move"),
            onPress: () => openSheet("move"),
        },
        canEdit &&
            file !== null && {
                icon: "cloud-upload-outline",
                label: t("actions.replace"),
                onPress: () => openSheet("replace"),
            },
        canMove && {
            icon: "trash-outline",
            isDestructive: true,
            label: t("actions.trash"),
            onPress: trashItem,
        },
    ];
}
