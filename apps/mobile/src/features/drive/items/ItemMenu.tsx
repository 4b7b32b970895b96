import type { DriveItem, FileInfo } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionSheet, useConfirm } from "../../../components";
import { FileSourceSheet } from "../../files";
import { MoveSheet } from "../picker/MoveSheet";
import { ItemRow } from "./ItemRow";
import { useItemActions } from "./use-item-actions";

export interface ItemMenuState {
    item: DriveItem;
    sheet: "actions" | "move" | "replace";
}

interface ItemMenuProps extends ItemMenuState {
    onChange: (state: ItemMenuState | null) => void;
    /** Starts a selection with `item`. Undefined in a list without selection. */
    onSelect?: () => void;
}

export function ItemMenu({ item, onChange, onSelect, sheet }: ItemMenuProps): ReactNode {
    const { t } = useTranslation("drive");
    const { drive } = useSession().services;
    const confirm = useConfirm();
    const closeMenu = () => onChange(null);
    const actions = useItemActions(
        item,
        (nextSheet) => onChange({ item, sheet: nextSheet }),
        onSelect,
    );

    async function confirmReplacement(file: FileInfo): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("replace.confirm"),
            message: t("replace.message", { name: file.name }),
            title: t("replace.title", { name: item.name }),
        });
        if (isConfirmed) await drive.replaceContent(item, file);
    }

    switch (sheet) {
        case "actions":
            return (
                <ActionSheet actions={actions} isOpen onClose={closeMenu}>
                    <View className="px-4 pb-2">
                        <ItemRow item={item} numberOfLines={4} />
                    </View>
                </ActionSheet>
            );
        case "move":
            return <MoveSheet items={[item]} onClose={closeMenu} />;
        case "replace":
            return (
                <FileSourceSheet
                    isMultiple={false}
                    isOpen
                    onClose={closeMenu}
                    onPick={([file]) => file && confirmReplacement(file)}
                    title={t("actions.replace")}
                />
            );
    }
}
