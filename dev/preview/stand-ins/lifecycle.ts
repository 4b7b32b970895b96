import type { AppLifecycle } from "@kontor/client/platform";

import { subscribeToWindow } from "./window-events";

export const lifecycle: AppLifecycle = {
    isForeground: () => !document.hidden,
    subscribe: (listener) =>
        subscribeToWindow("visibilitychange", () => {
            listener(!document.hidden);
        }),
};
