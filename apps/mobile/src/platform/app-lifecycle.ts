import type { AppLifecycle } from "@kontor/client/platform";

import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

/** iOS's `inactive`, as under a permission dialog, counts as foreground. */
export function createAppLifecycle(): AppLifecycle {
    const store = createStore(() => AppState.currentState !== "background");
    AppState.addEventListener("change", (state) => {
        store.setState(state !== "background");
    });
    return { isForeground: store.getState, subscribe: store.subscribe };
}
