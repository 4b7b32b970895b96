import type { DriveItem } from "@kontor/client/api";
import type { DriveLocation } from "@kontor/client/drive";

import { CommonActions, useNavigation } from "@react-navigation/native";

export function getFolderLocation({ driveId, id }: DriveItem, userId: string): DriveLocation {
    return { folderId: id, view: driveId === userId ? "mine" : "shared" };
}

/** Returns a function that goes back to a location if it is open already, and else pushes it. */
export function useOpenLocation(): (location: DriveLocation) => void {
    const navigation = useNavigation();
    return ({ folderId, view }) => {
        const route =
            folderId === null
                ? { params: { view }, screen: "DriveHome" }
                : { initial: false, params: { folderId, view }, screen: "DriveFolder" };
        // Addressed to the tab, so that it also works from a screen of another tab.
        navigation.dispatch(CommonActions.navigate("Drive", { ...route, pop: true }));
    };
}
