import { SettingsScreen } from "./SettingsScreen";

export const settingsMoreScreens = {
    Settings: { linking: "settings", screen: SettingsScreen },
};
