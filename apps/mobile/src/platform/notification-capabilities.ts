import type { NotificationPayload } from "@kontor/client/notifications";
import type { Unsubscribe } from "@kontor/client/platform";

export type NotificationPermission = "denied" | "granted" | "undetermined";

export interface LocalNotification {
    body: string;
    /** A notification replaces a displayed one that has the same id. */
    id: string;
    payload: NotificationPayload;
    title: string;
}

export interface ScheduledNotification extends LocalNotification {
    date: Date;
}

export interface Notifier {
    /** Removes every displayed and scheduled notification. */
    clear: () => Promise<void>;
    dismiss: (id: string) => Promise<void>;
    display: (notification: LocalNotification) => Promise<void>;
    getPermission: () => Promise<NotificationPermission>;
    /** Also reports, once, a tap from before the subscription, such as the one that started the app. */
    onTap: (listener: (data: unknown) => void) => Unsubscribe;
    replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
    requestPermission: () => Promise<void>;
    /** Names Android's notification channels, of which each kind has one. */
    setChannels: (channels: { kind: NotificationPayload["kind"]; name: string }[]) => Promise<void>;
}
