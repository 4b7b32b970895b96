import type { Logger } from "@kontor/client/platform";

import type { HapticName, Haptics } from "./app-platform";

import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from "expo-haptics";

const effects: Record<HapticName, () => Promise<void>> = {
    error: () => notificationAsync(NotificationFeedbackType.Error),
    longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
    selection: () => selectionAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    tap: () => impactAsync(ImpactFeedbackStyle.Light),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics(logger: Logger): Haptics {
    return {
        play(name) {
            effects[name]().catch((error: unknown) => {
                logger.warn(`Haptic effect ${name} failed`, error);
            });
        },
    };
}
