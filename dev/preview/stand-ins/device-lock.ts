import type { AppPlatform } from "@kontor/mobile/src/platform";

import { createTabStore } from "./tab-storage";

const SCAN_DURATION_MS = 800;

export const deviceLockStore = createTabStore("device-lock", { isFingerprintAccepted: true });

export const deviceLock: AppPlatform["deviceLock"] = {
    async authenticate() {
        const { isFingerprintAccepted } = deviceLockStore.getState();
        await new Promise((resolve) => setTimeout(resolve, SCAN_DURATION_MS));
        return isFingerprintAccepted ? "accepted" : "rejected";
    },
    setPreviewHidden: () => Promise.resolve(),
};
