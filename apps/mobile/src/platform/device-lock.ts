import type { DeviceLock } from "./app-platform";

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
    async authenticate(texts) {
        if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "unavailable";
        return (await authenticateAsync(texts)).success ? "accepted" : "rejected";
    },
    setPreviewHidden(isHidden) {
        if (Platform.OS === "android") {
            return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
        }
        return isHidden
            ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
            : disableAppSwitcherProtectionAsync();
    },
};
