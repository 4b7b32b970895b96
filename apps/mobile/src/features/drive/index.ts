import { modalScreenOptions } from "../../components";
import { DriveFolderScreen, DriveHomeScreen } from "./browser/DriveScreens";
import { NewFolderScreen, RenameItemScreen } from "./items/NameScreens";
import { AddPeopleScreen } from "./sharing/AddPeopleScreen";
import { ShareScreen } from "./sharing/ShareScreen";

export { TrashNotice } from "./browser/TrashNotice";
export { useItemRows } from "./items/use-item-rows";
export { AttachButton } from "./picker/AttachButton";
export { useSaveToDrive } from "./use-save-to-drive";

export const driveTabScreens = {
    DriveHome: { linking: "drive", screen: DriveHomeScreen },
    DriveFolder: {
        getId: ({ params }: { params?: { folderId?: string } }): string | undefined =>
            params?.folderId,
        linking: "drive/folders/:folderId",
        screen: DriveFolderScreen,
    },
};

export const driveScreens = {
    NewDriveFolder: { options: modalScreenOptions, screen: NewFolderScreen },
    RenameDriveItem: { options: modalScreenOptions, screen: RenameItemScreen },
    DriveShare: { linking: "drive/items/:itemId/shares", screen: ShareScreen },
    AddDrivePeople: { options: modalScreenOptions, screen: AddPeopleScreen },
};
