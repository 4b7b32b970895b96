import type {
    LocalNotification,
    NotificationPermission,
    Notifier,
    ScheduledNotification,
} from "@kontor/mobile/src/platform";

import { createStore } from "zustand";

import { createTabStore } from "./tab-storage";

const BANNER_DURATION_MS = 6000;
const SCHEDULE_POLL_INTERVAL_MS = 1000;

interface TrayState {
    displayed: LocalNotification[];
    /** The data of a tap that the app has not handled yet. */
    pendingTap: unknown;
    permission: NotificationPermission;
}

export const trayStore = createTabStore<TrayState>("notifications", {
    displayed: [],
    pendingTap: null,
    permission: "undetermined",
});
export const bannerStore = createStore<LocalNotification | null>(() => null);
export const scheduleStore = createStore<ScheduledNotification[]>(() => []);

export function createNotifier(): Notifier {
    setInterval(() => {
        const [next] = scheduleStore.getState();
        if (next && next.date <= new Date()) displayNextScheduled();
    }, SCHEDULE_POLL_INTERVAL_MS);

    return {
        clear() {
            trayStore.setState({ displayed: [] });
            bannerStore.setState(null, true);
            scheduleStore.setState([], true);
            return Promise.resolve();
        },
        dismiss(id) {
            removeNotification(id);
            return Promise.resolve();
        },
        display(notification) {
            displayNotification(notification);
            return Promise.resolve();
        },
        getPermission: () => Promise.resolve(trayStore.getState().permission),
        onTap(listener) {
            function deliverTap({ pendingTap }: TrayState): void {
                if (pendingTap === null) return;
                trayStore.setState({ pendingTap: null });
                listener(pendingTap);
            }

            deliverTap(trayStore.getState());
            return trayStore.subscribe(deliverTap);
        },
        replaceSchedule(notifications) {
            scheduleStore.setState(notifications, true);
            return Promise.resolve();
        },
        requestPermission() {
            trayStore.setState({ permission: "granted" });
            return Promise.resolve();
        },
        setChannels: () => Promise.resolve(),
    };
}

export function displayNextScheduled(): void {
    const [next, ...remaining] = scheduleStore.getState();
    scheduleStore.setState(remaining, true);
    if (next) displayNotification(next);
}

export function tapNotification({ id, payload }: LocalNotification): void {
    removeNotification(id);
    trayStore.setState({ pendingTap: payload });
}

function displayNotification(notification: LocalNotification): void {
    removeNotification(notification.id);
    trayStore.setState(({ displayed }) => ({ displayed: [notification, ...displayed] }));
    bannerStore.setState(notification, true);
    setTimeout(() => {
        if (bannerStore.getState() === notification) bannerStore.setState(null, true);
    }, BANNER_DURATION_MS);
}

function removeNotification(id: string): void {
    trayStore.setState(({ displayed }) => ({
        displayed: displayed.filter((entry) => entry.id !== id),
    }));
    if (bannerStore.getState()?.id === id) bannerStore.setState(null, true);
}
