import type { KeyValueStorage } from "@kontor/client/platform";

import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const TAB_ID_KEY = "preview:tab-id";

/** `sessionStorage` is separate per tab and survives a reload, which makes each tab one device. */
export function createTabStorage(namespace: string): KeyValueStorage {
    return {
        getItem: (key) => Promise.resolve(sessionStorage.getItem(`${namespace}:${key}`)),
        removeItem(key) {
            sessionStorage.removeItem(`${namespace}:${key}`);
            return Promise.resolve();
        },
        setItem(key, value) {
            sessionStorage.setItem(`${namespace}:${key}`, value);
            return Promise.resolve();
        },
    };
}

/** State that a stand-in shares with its panel section, persisted per tab. */
export function createTabStore<State>(name: string, initialState: State): StoreApi<State> {
    return createStore<State>()(
        persist(() => initialState, {
            name: `preview:${name}`,
            storage: createJSONStorage(() => sessionStorage),
        }),
    );
}

/** Separates this tab's data in storage that all tabs share, such as IndexedDB. */
export function getTabId(): string {
    const tabId = sessionStorage.getItem(TAB_ID_KEY) ?? crypto.randomUUID();
    sessionStorage.setItem(TAB_ID_KEY, tabId);
    return tabId;
}
