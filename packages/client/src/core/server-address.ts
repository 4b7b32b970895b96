import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "../platform";

import { createStore } from "zustand/vanilla";

import { normalizeServerUrl } from "../session";

const SERVER_URL_KEY = "serverUrl";

export interface ServerAddress {
    store: StoreApi<string>;
    restore: () => Promise<void>;
    update: (input: string) => Promise<void>;
}

export function createServerAddress(
    preferences: KeyValueStorage,
    defaultServerUrl: string,
): ServerAddress {
    const store = createStore(() => defaultServerUrl);
    return {
        store,
        async restore() {
            store.setState((await preferences.getItem(SERVER_URL_KEY)) ?? defaultServerUrl);
        },
        async update(input) {
            const serverUrl = normalizeServerUrl(input);
            if (serverUrl === null) throw new Error("input is not an http or https address");
            await preferences.setItem(SERVER_URL_KEY, serverUrl);
            store.setState(serverUrl);
        },
    };
}
