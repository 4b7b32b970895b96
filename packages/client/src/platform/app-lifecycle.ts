import type { Unsubscribe } from "./unsubscribe";

export interface AppLifecycle {
    isForeground(): boolean;
    subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
