import type { LocalNotification } from "@kontor/mobile/src/platform";
import type { ReactNode } from "react";

import { useStore } from "zustand";

import { bannerStore, tapNotification } from "./stand-ins/notifier";

/** Shows the newest notification over the app, as a phone does. */
export function NotificationBanner(): ReactNode {
    const notification = useStore(bannerStore);
    return (
        notification && (
            <section
                aria-label="Notification banner"
                className="absolute inset-x-2 top-3 z-10 rounded-sheet shadow-xl shadow-black/60"
            >
                <NotificationCard notification={notification} />
            </section>
        )
    );
}

export function NotificationCard({ notification }: { notification: LocalNotification }): ReactNode {
    return (
        <button
            className="block w-full shrink-0 rounded-sheet border border-border-strong bg-border px-4 py-3 text-left text-[14px]"
            onClick={() => tapNotification(notification)}
            type="button"
        >
            <span className="block truncate font-semibold text-primary">{notification.title}</span>
            <span className="line-clamp-2 text-body">{notification.body}</span>
        </button>
    );
}
