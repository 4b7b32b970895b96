import { modalScreenOptions } from "../../components";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DevicesScreen } from "./DevicesScreen";
import { ExportScreen } from "./export/ExportScreen";
import { ProfileScreen } from "./ProfileScreen";
import { SettingsScreen } from "./SettingsScreen";
import { SignOutRequiredScreen } from "./SignOutRequiredScreen";

export { PasswordResetNotice } from "./PasswordResetNotice";
export { ProfileRow } from "./ProfileRow";
export { UpdateRequiredNotice } from "./UpdateRequiredNotice";

export const settingsMoreScreens = {
    Settings: { linking: "settings", screen: SettingsScreen },
    Export: { linking: "settings/export", screen: ExportScreen },
    Devices: { linking: "members/:userId/devices", screen: DevicesScreen },
};

export const settingsScreens = {
    SignOutRequired: { screen: SignOutRequiredScreen },
    Profile: { linking: "settings/profile", options: modalScreenOptions, screen: ProfileScreen },
    ChangePassword: {
        linking: "settings/password",
        options: modalScreenOptions,
        screen: ChangePasswordScreen,
    },
};
