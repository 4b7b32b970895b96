import type { SheetAction } from "../overlays/ActionSheet";

import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

export interface Selection<Item> {
    /** In the order of the list. Undefined while none of its items is selected. */
    items: [Item, ...Item[]] | undefined;
    selectAllAction: SheetAction;
    clear: () => void;
    toggleItem: (itemId: string) => void;
}

/** An item that leaves `selectableItems` also leaves the selection. */
export function useSelection<Item extends { id: string }>(
    selectableItems: readonly Item[] = [],
): Selection<Item> {
    const { t } = useTranslation();
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const [first, ...others] = selectableItems.filter(({ id }) => selectedIds.includes(id));
    return {
        items: first && [first, ...others],
        selectAllAction: {
            icon: "checkmark-done",
            label: t("selection.all"),
            onPress: () => setSelectedIds(selectableItems.map(({ id }) => id)),
        },
        clear: useCallback(() => setSelectedIds([]), []),
        toggleItem: useCallback((itemId) => {
            setSelectedIds((ids) =>
                ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
            );
        }, []),
    };
}

/** The entry of a row's menu that starts a selection. */
export function useSelectAction(onSelect: () => void): SheetAction {
    const { t } = useTranslation();
    return { icon: "checkmark-circle-outline", label: t("selection.start"), onPress: onSelect };
}
