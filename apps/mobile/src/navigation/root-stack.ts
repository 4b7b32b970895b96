import { useSessionState } from "@kontor/client/session";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { adminScreens } from "../features/admin";
import { authScreens } from "../features/auth";
import { calendarScreens } from "../features/calendar";
import { memberCallScreens, publicCallScreens } from "../features/calls";
import { chatScreens } from "../features/chat";
import { driveScreens } from "../features/drive";
import { mailScreens } from "../features/mail";
import { settingsScreens } from "../features/settings";
import { taskScreens } from "../features/tasks";
import { viewerScreens } from "../features/viewer";
import { RootLayout } from "./RootLayout";
import { tabs } from "./tabs";

/** The first screen of the active group is the initial route. */
export const rootStack = createNativeStackNavigator({
    groups: {
        SignedIn: {
            if: useIsSignedIn,
            screens: {
                Tabs: tabs,
                ...chatScreens,
                ...driveScreens,
                ...calendarScreens,
                ...taskScreens,
                ...memberCallScreens,
                ...publicCallScreens,
                ...mailScreens,
                ...settingsScreens,
                ...adminScreens,
                ...viewerScreens,
            },
        },
        SignedOut: {
            if: useIsSignedOut,
            screens: {
                ...authScreens,
                ...publicCallScreens,
            },
        },
    },
    layout: RootLayout,
    screenOptions: { headerShown: false },
});

type RootStack = typeof rootStack;

declare module "@react-navigation/core" {
    interface RootNavigator extends RootStack {}
}

function useIsSignedIn(): boolean {
    return useSessionState().status === "signed-in";
}

function useIsSignedOut(): boolean {
    return !useIsSignedIn();
}
