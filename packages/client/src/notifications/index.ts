export { loadDetails, type NotificationDetails } from "./details";
export { getItemId, NOTIFICATION_KINDS, type NotificationPayload, parsePayload } from "./payload";
export { listReminders } from "./reminders";
export { subscribeToNotifications } from "./subscribe";
export { usePushRegistration } from "./use-push-registration";
