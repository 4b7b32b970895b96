import type { Logger } from "@kontor/client/platform";

import type { ForegroundActivity, ForegroundService } from "./call-capabilities";

import { requireNativeModule } from "expo";
import { AppRegistry, Platform } from "react-native";

const MODULE_NAME = "ForegroundService";

/** The values of Android's `ServiceInfo.FOREGROUND_SERVICE_TYPE_*`. */
const SERVICE_TYPE_FLAGS = { mediaPlayback: 2, microphone: 128, remoteMessaging: 512 };

/** Implemented in modules/foreground-service. */
interface ForegroundServiceModule {
    start: (title: string, text: string, serviceTypes: number) => Promise<void>;
    stop: () => Promise<void>;
}

/** One service has the types of all activities, and the notification of the latest one. */
export function createForegroundService(logger: Logger): ForegroundService {
    if (Platform.OS !== "android")
        return { isAvailable: false, startActivity: () => () => undefined };

    const nativeModule = requireNativeModule<ForegroundServiceModule>(MODULE_NAME);
    const activities = new Set<ForegroundActivity>();
    // The native module starts and finishes this task, which only keeps timers running.
    AppRegistry.registerHeadlessTask(MODULE_NAME, () => () => new Promise(() => undefined));

    function updateService(): void {
        const latest = [...activities].at(-1);
        const serviceTypes = [...activities]
            .flatMap(({ types }) => types)
            .reduce((flags, type) => flags | SERVICE_TYPE_FLAGS[type], 0);
        const update = latest
            ? nativeModule.start(latest.title, latest.text, serviceTypes)
            : nativeModule.stop();
        update.catch((error: unknown) =>
            logger.warn("Updating the foreground service failed", error),
        );
    }

    return {
        isAvailable: true,
        startActivity(activity) {
            activities.add(activity);
            updateService();
            return () => {
                activities.delete(activity);
                updateService();
            };
        },
    };
}
