import type { NetworkMonitor } from "@kontor/client/platform";

import { createTabStore } from "./tab-storage";
import { subscribeToWindow } from "./window-events";

export const airplaneModeStore = createTabStore("airplane-mode", { isEnabled: false });

export const network: NetworkMonitor = {
    isOnline: () => navigator.onLine && !airplaneModeStore.getState().isEnabled,
    subscribe(listener) {
        function notifyListener(): void {
            listener(network.isOnline());
        }
        const subscriptions = [
            airplaneModeStore.subscribe(notifyListener),
            subscribeToWindow("online", notifyListener),
            subscribeToWindow("offline", notifyListener),
        ];
        return () => {
            for (const unsubscribe of subscriptions) {
                unsubscribe();
            }
        };
    },
};
