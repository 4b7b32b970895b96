import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { adminMoreScreens } from "../features/admin";
import { CalendarScreen } from "../features/calendar";
import { CallsScreen } from "../features/calls";
import { ChatListScreen } from "../features/chat";
import { driveTabScreens } from "../features/drive";
import { mailMoreScreens } from "../features/mail";
import { MoreScreen } from "../features/more";
import { notificationMoreScreens } from "../features/notifications";
import { searchMoreScreens } from "../features/search";
import { settingsMoreScreens } from "../features/settings";
import { taskMoreScreens } from "../features/tasks";
import { TabBar } from "./TabBar";

/** The screens that open from More and keep the tab bar. */
const moreStack = createNativeStackNavigator({
    initialRouteName: "MoreMenu",
    screenOptions: { headerShown: false },
    screens: {
        MoreMenu: { linking: "more", screen: MoreScreen },
        ...taskMoreScreens,
        ...mailMoreScreens,
        ...searchMoreScreens,
        ...settingsMoreScreens,
        ...notificationMoreScreens,
        ...adminMoreScreens,
    },
});

const driveStack = createNativeStackNavigator({
    initialRouteName: "DriveHome",
    // All its screens have the same header, which a slide would move.
    screenOptions: {
        animation: "fade",
        animationDuration: 150,
        animationMatchesGesture: true,
        headerShown: false,
    },
    screens: driveTabScreens,
});

export const tabs = createBottomTabNavigator({
    backBehavior: "initialRoute",
    initialRouteName: "Chat",
    screenOptions: { headerShown: false },
    screens: {
        Calendar: { linking: "calendar", screen: CalendarScreen },
        Calls: { linking: "calls", screen: CallsScreen },
        Chat: { linking: "chat", screen: ChatListScreen },
        Drive: { linking: { initialRouteName: "DriveHome" }, screen: driveStack },
        More: { linking: { initialRouteName: "MoreMenu" }, screen: moreStack },
    },
    tabBar: (props) => <TabBar {...props} />,
});
