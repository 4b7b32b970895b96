import type { DriveSelection } from "../items/use-placement-actions";

import { type ReactNode, useState } from "react";

import { IconButton } from "../../../components";
import { usePlacementActions } from "../items/use-placement-actions";
import { MoveSheet } from "../picker/MoveSheet";

interface SelectionActionsProps {
    items: DriveSelection;
    onDone: () => void;
}

/** The header buttons that act on the selected items. */
export function SelectionActions({ items, onDone }: SelectionActionsProps): ReactNode {
    // A copy, because each moved item leaves `items` while the sheet is still open.
    const [itemsToMove, setItemsToMove] = useState<DriveSelection | null>(null);
    const { deleteAction, moveAction, restoreAction, trashAction } = usePlacementActions(items, {
        onDone,
        onMove: () => setItemsToMove(items),
    });

    if (items[0].trashedAt !== null) {
        return (
            <>
                <IconButton {...restoreAction} />
                <IconButton
                    isDisabled={items.some(({ canManage }) => !canManage)}
                    {...deleteAction}
                />
            </>
        );
    }
    return (
        <>
            <IconButton {...moveAction} />
            <IconButton {...trashAction} />
            {itemsToMove && (
                <MoveSheet
                    items={itemsToMove}
                    onClose={() => setItemsToMove(null)}
                    onMoved={onDone}
                />
            )}
        </>
    );
}
