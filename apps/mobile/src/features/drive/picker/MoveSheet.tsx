import type { DriveItem } from "@kontor/client/api";

import { type DriveLocation, useDriveItem } from "@kontor/client/drive";
import { useSession } from "@kontor/client/session";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Sheet, useToast } from "../../../components";
import { getFolderLocation } from "../browser/locations";
import { PickerList } from "./PickerList";

export function MoveSheet({ item, onClose }: { item: DriveItem; onClose: () => void }): ReactNode {
    const { t } = useTranslation("drive");
    const { services, userId } = useSession();
    const { showToast } = useToast();
    const insets = useSafeAreaInsets();
    const [location, setLocation] = useState<DriveLocation>({
        ...getFolderLocation(item, userId),
        folderId: item.parentId,
    });
    const folder = useDriveItem(location.folderId).data?.item;
    const isAllowed =
        location.folderId === null
            ? location.view === "mine" && item.canManage
            : folder?.canEdit && (item.canManage || folder.driveId === item.driveId);

    async function moveItem(): Promise<void> {
        await services.drive.moveItem(item.id, location.folderId);
        onClose();
        showToast(t("toast.moved", { name: folder?.name ?? t("view.mine") }));
    }

    return (
        <Sheet isFullHeight isOpen onClose={onClose} title={t("move.title", { name: item.name })}>
            <PickerList
                disabledItemId={item.id}
                location={location}
                onOpen={setLocation}
                views={item.canManage ? ["mine", "shared"] : ["shared"]}
            />
            <View
                className="border-t border-border px-4 pt-3"
                style={{ paddingBottom: insets.bottom + 12 }}
            >
                <Button
                    isDisabled={!isAllowed || location.folderId === item.parentId}
                    label={t("move.confirm")}
                    onPress={moveItem}
                />
            </View>
        </Sheet>
    );
}
