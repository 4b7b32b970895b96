import type { LocalNotification, Notifier } from "./notification-capabilities";

import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";

import { isPush } from "./push-gateway";

export function createNotifier(): Notifier {
    const scheduleMutex = new Mutex();
    Notifications.setNotificationHandler({
        // In the foreground, the app replaces a push with a notification that has text.
        handleNotification: (notification) =>
            Promise.resolve({
                shouldPlaySound: !isPush(notification),
                shouldSetBadge: false,
                shouldShowBanner: !isPush(notification),
                shouldShowList: !isPush(notification),
            }),
    });

    return {
        async clear() {
            await scheduleMutex.runExclusive(Notifications.cancelAllScheduledNotificationsAsync);
            await Notifications.dismissAllNotificationsAsync();
        },
        dismiss: Notifications.dismissNotificationAsync,
        display: (notification) =>
            submitNotification(notification, { channelId: notification.payload.kind }),
        async getPermission() {
            // Android 13 reports the status `denied` before the first request too.
            const { canAskAgain, granted } = await Notifications.getPermissionsAsync();
            if (granted) return "granted";
            return canAskAgain ? "undetermined" : "denied";
        },
        onTap(listener) {
            function handleResponse({ notification }: Notifications.NotificationResponse): void {
                Notifications.clearLastNotificationResponse();
                listener(notification.request.content.data);
            }

            const subscription =
                Notifications.addNotificationResponseReceivedListener(handleResponse);
            const lastResponse = Notifications.getLastNotificationResponse();
            if (lastResponse) handleResponse(lastResponse);
            return () => subscription.remove();
        },
        replaceSchedule: (notifications) =>
            scheduleMutex.runExclusive(async () => {
                await Notifications.cancelAllScheduledNotificationsAsync();
                for (const notification of notifications) {
                    const { date, payload } = notification;
                    // iOS rejects a date that has passed.
                    if (date <= new Date()) continue;
                    await submitNotification(notification, {
                        channelId: payload.kind,
                        date,
                        type: Notifications.SchedulableTriggerInputTypes.DATE,
                    });
                }
            }),
        async requestPermission() {
            await Notifications.requestPermissionsAsync();
        },
        async setChannels(channels) {
            for (const { kind, name } of channels) {
                await Notifications.setNotificationChannelAsync(kind, {
                    importance: Notifications.AndroidImportance.HIGH,
                    name,
                });
            }
        },
    };
}

async function submitNotification(
    { body, id, payload, title }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
    // iOS stores `data` as a property list, which has no null.
    const data = Object.fromEntries(Object.entries(payload).filter(([, value]) => value));
    await Notifications.scheduleNotificationAsync({
        content: { body, data, sound: true, title },
        identifier: id,
        trigger,
    });
}
