import type { DriveItem } from "@kontor/client/api";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { type SheetAction, useConfirm, useToast } from "../../../components";

/** Items of one list, in its order. */
export type DriveSelection = [DriveItem, ...DriveItem[]];

interface PlacementCallbacks {
    /** Runs after an action has succeeded for every item. */
    onDone?: () => void;
    onMove: () => void;
}

/** Move and trash, or in the trash restore and delete. */
export function usePlacementActions(
    items: DriveSelection,
    { onDone, onMove }: PlacementCallbacks,
): Record<"deleteAction" | "moveAction" | "restoreAction" | "trashAction", SheetAction> {
    const { t } = useTranslation(["drive", "common"]);
    const confirm = useConfirm();
    const { showToast } = useToast();
    const { drive } = useSession().services;
    const count = items.length;

    async function trashItems(): Promise<void> {
        await drive.trashItems(items);
        onDone?.();
        showToast(t("toast.trashed", { count }), {
            label: t("common:undo"),
            onPress: () => drive.restoreItems(items),
        });
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("actions.delete"),
            message: t("trash.deleteMessage"),
            title: t("trash.deleteTitle", { count, name: items[0].name }),
        });
        if (!isConfirmed) return;
        await drive.deleteItems(items);
        onDone?.();
    }

    return {
        deleteAction: {
            icon: "trash-outline",
            isDestructive: true,
            label: t("actions.delete"),
            onPress: confirmDeletion,
        },
        moveAction: { icon: "folder-open-outline", label: t("actions.move"), onPress: onMove },
        restoreAction: {
            icon: "arrow-undo-outline",
            label: t("actions.restore"),
            async onPress() {
                await drive.restoreItems(items);
                onDone?.();
                showToast(t("toast.restored", { count }));
            },
        },
        trashAction: {
            icon: "trash-outline",
            isDestructive: true,
            label: t("actions.trash"),
            onPress: trashItems,
        },
    };
}
