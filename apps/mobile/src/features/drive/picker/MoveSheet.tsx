import type { DriveSelection } from "../items/use-placement-actions";

import { type DriveLocation, useDriveItem } from "@kontor/client/drive";
import { useSession } from "@kontor/client/session";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Sheet, useToast } from "../../../components";
import { getFolderLocation } from "../browser/locations";
import { PickerList } from "./PickerList";

interface MoveSheetProps {
    items: DriveSelection;
    onClose: () => void;
    onMoved?: () => void;
}

export function MoveSheet({ items, onClose, onMoved }: MoveSheetProps): ReactNode {
    const { t } = useTranslation("drive");
    const { services, userId } = useSession();
    const { showToast } = useToast();
    const insets = useSafeAreaInsets();
    // An item that the member does not manage must stay in its tree, so the picker starts there.
    const restrictedItem = items.find(({ canManage }) => !canManage);
    const startItem = restrictedItem ?? items[0];
    const [location, setLocation] = useState<DriveLocation>({
        ...getFolderLocation(startItem, userId),
        folderId: startItem.parentId,
    });
    const folder = useDriveItem(location.folderId).data?.item;
    const isAllowed =
        location.folderId === null
            ? location.view === "mine" && !restrictedItem
            : folder?.canEdit &&
              items.every((item) => item.canManage || folder.driveId === item.driveId);
    const movedItems = items.filter(({ parentId }) => parentId !== location.folderId);

    async function moveItems(): Promise<void> {
        await services.drive.moveItems(movedItems, location.folderId);
        onClose();
        onMoved?.();
        showToast(t("toast.moved", { name: folder?.name ?? t("view.mine") }));
    }

    return (
        <Sheet
            isFullHeight
            isOpen
            onClose={onClose}
            title={t("move.title", { count: items.length, name: startItem.name })}
        >
            <PickerList
                disabledItemIds={items.map(({ id }) => id)}
                location={location}
                onOpen={setLocation}
                views={restrictedItem ? ["shared"] : ["mine", "shared"]}
            />
            <View
                className="border-t border-border px-4 pt-3"
                style={{ paddingBottom: insets.bottom + 12 }}
            >
                <Button
                    isDisabled={!isAllowed || movedItems.length === 0}
                    label={t("move.confirm")}
                    onPress={moveItems}
                />
            </View>
        </Sheet>
    );
}
