import type { AppPlatform } from "@kontor/mobile/src/platform";

/** The Escape key stands in for Android's back button. */
export function createBackButton(): AppPlatform["backButton"] {
    const listeners = new Set<() => void>();
    window.addEventListener("keyup", (event) => {
        if (event.key === "Escape") {
            [...listeners].at(-1)?.();
        }
    });
    return {
        intercept(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
