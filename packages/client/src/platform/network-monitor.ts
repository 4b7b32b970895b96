import type { Unsubscribe } from "./unsubscribe";

/** Reports whether the device has a network, not whether the server is reachable. */
export interface NetworkMonitor {
    isOnline(): boolean;
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
