import type { Unsubscribe } from "@kontor/client/platform";

export function subscribeToWindow(type: string, listener: (event: Event) => void): Unsubscribe {
    window.addEventListener(type, listener);
    return () => {
        window.removeEventListener(type, listener);
    };
}
