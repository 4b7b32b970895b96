import { sendMessage } from "./bridge";

/**
 * Passes each external link to the app. The page must not start a navigation, because Android
 * allows one that the app has not refused within 250 ms.
 */
export function interceptLinks(): void {
    window.addEventListener(
        "click",
        (event) => {
            const anchor = event.target instanceof Element && event.target.closest("a");
            if (!anchor) return;
            event.preventDefault();
            followLink(anchor.getAttribute("href") ?? "");
        },
        { capture: true },
    );
}

export function followLink(url: string): void {
    if (url.startsWith("#")) {
        document.getElementById(url.slice(1))?.scrollIntoView();
    } else {
        sendMessage({ type: "link", url });
    }
}
