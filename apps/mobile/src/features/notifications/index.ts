import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

export { NotificationProvider } from "./NotificationProvider";
export { NotificationsSection } from "./NotificationsSection";
export { PermissionPrompt } from "./PermissionPrompt";

export const notificationMoreScreens = {
    NotificationSettings: { linking: "settings/notifications", screen: NotificationSettingsScreen },
};
