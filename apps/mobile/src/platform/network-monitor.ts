import type { NetworkMonitor } from "@kontor/client/platform";

import { addEventListener, configure } from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

export function createNetworkMonitor(): NetworkMonitor {
    // The default probe contacts Google, and a self-hosted server needs no internet access.
    configure({ reachabilityShouldRun: () => false });
    const store = createStore(() => true);
    addEventListener(({ isConnected }) => {
        store.setState(isConnected ?? true);
    });
    return { isOnline: store.getState, subscribe: store.subscribe };
}
