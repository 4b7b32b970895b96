import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { type DriveView, useDriveItem } from "@kontor/client/drive";
import { useSession } from "@kontor/client/session";

import { DriveBrowser } from "./DriveBrowser";
import { getFolderLocation } from "./locations";

export function DriveHomeScreen({
    route,
}: StaticScreenProps<{ view?: DriveView } | undefined>): ReactNode {
    return <DriveBrowser location={{ folderId: null, view: route.params?.view ?? "mine" }} />;
}

/** `view` selects the chip until the folder has loaded. */
export function DriveFolderScreen({
    route,
}: StaticScreenProps<{ folderId: string; view?: DriveView }>): ReactNode {
    const { folderId, view = "mine" } = route.params;
    const { userId } = useSession();
    const folder = useDriveItem(folderId).data?.item;
    return (
        <DriveBrowser location={folder ? getFolderLocation(folder, userId) : { folderId, view }} />
    );
}
