import type { DriveItem } from "@kontor/client/api";

import { useSession } from "@kontor/client/session";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { getSelectionRowProps, IconButton, type Selection } from "../../../components";
import { useOpenFile } from "../../viewer";
import { getFolderLocation, useOpenLocation } from "../browser/locations";
import { ItemMenu, type ItemMenuState } from "./ItemMenu";
import { ItemRow } from "./ItemRow";

interface ItemRows {
    /** Render it beside the list, because the list recycles its rows. */
    menu: ReactNode;
    renderItem: (item: DriveItem) => ReactNode;
}

/** Rows that open their item, and share one menu. While `selection` has items, they are checkboxes. */
export function useItemRows(selection?: Selection<DriveItem>): ItemRows {
    const { t } = useTranslation("drive");
    const { userId } = useSession();
    const openFile = useOpenFile();
    const openLocation = useOpenLocation();
    const [menuState, setMenuState] = useState<ItemMenuState | null>(null);
    const openMenu = (item: DriveItem) => setMenuState({ item, sheet: "actions" });

    function openItem(item: DriveItem): void {
        const { canManage, file, id, ownerId } = item;
        if (item.trashedAt !== null) openMenu(item);
        else if (file === null) openLocation(getFolderLocation(item, userId));
        else openFile({ file, ownerId, shareableItemId: canManage ? id : undefined });
    }

    function renderItem(item: DriveItem): ReactNode {
        if (selection?.items) {
            const rowProps = getSelectionRowProps(selection.items.includes(item), () =>
                selection.toggleItem(item.id),
            );
            return <ItemRow isDisabled={!item.canMove} item={item} {...rowProps} />;
        }
        return (
            <ItemRow
                action={
                    <IconButton
                        icon="ellipsis-horizontal"
                        iconSize={18}
                        label={t("actions.open", { name: item.name })}
                        onPress={() => openMenu(item)}
                        tone="muted"
                    />
                }
                item={item}
                onLongPress={() => openMenu(item)}
                onPress={() => openItem(item)}
            />
        );
    }

    return {
        menu: menuState && (
            <ItemMenu
                onChange={setMenuState}
                onSelect={selection && (() => selection.toggleItem(menuState.item.id))}
                {...menuState}
            />
        ),
        renderItem,
    };
}
