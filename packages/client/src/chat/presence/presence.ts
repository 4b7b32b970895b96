import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "../../platform";
import type { SessionContext } from "../../session";

import { createStore } from "zustand/vanilla";

import { combineSubscriptions } from "../../platform";
import { runInBackground } from "../../platform";

/** A test compares it with openapi.json, from which orval omits it. */
export const MAX_WATCHED_MEMBER_COUNT = 200;
/** The rows that mount within this time share one request. */
const WATCH_DELAY_MS = 100;

export interface Presence {
    /** Whether each watched member has the app open, by user id. */
    store: StoreApi<Record<string, boolean>>;
    watchMember: (userId: string) => Unsubscribe;
    /** Reports this device's state and fetches that of the watched members, if connected. */
    refresh: () => Promise<void>;
    start: () => Unsubscribe;
}

export function createPresence({ platform, realtime }: SessionContext): Presence {
    const store = createStore<Record<string, boolean>>(() => ({}));
    const watchers = new Set<{ userId: string }>();
    let watchTimer: ReturnType<typeof setTimeout> | undefined;

    function isConnected(): boolean {
        return realtime.store.getState() === "connected";
    }

    async function sendWatchList(): Promise<void> {
        if (!isConnected() || watchers.size === 0) return;
        const watchedIds = new Set([...watchers].map((watcher) => watcher.userId));
        const userIds = [...watchedIds].slice(-MAX_WATCHED_MEMBER_COUNT);
        const { presentUserIds } = await realtime.request("presence:watch", { userIds });
        store.setState(Object.fromEntries(presentUserIds.map((userId) => [userId, true])), true);
    }

    return {
        store,
        watchMember(userId) {
            const watcher = { userId };
            watchers.add(watcher);
            watchTimer ??= setTimeout(() => {
                watchTimer = undefined;
                runInBackground(platform, "Watching presence", sendWatchList());
            }, WATCH_DELAY_MS);
            return () => {
                watchers.delete(watcher);
            };
        },
        async refresh() {
            if (!isConnected()) return;
            await realtime.request("presence:report", {
                isPresent: platform.lifecycle.isForeground(),
            });
            await sendWatchList();
        },
        start: () =>
            combineSubscriptions([
                realtime.on("presence:update", ({ isPresent, userId }) =>
                    store.setState({ [userId]: isPresent }),
                ),
                realtime.store.subscribe(() => store.setState({}, true)),
                () => clearTimeout(watchTimer),
            ]),
    };
}
