import type { AppPlatform } from "./app-platform";

import Constants from "expo-constants";
import { z } from "zod";

import { createAudioPlayer } from "./audio-player";
import { backButton } from "./back-button";
import { createClientPlatform } from "./client-platform";
import { clipboard } from "./clipboard";
import { csvExport } from "./csv-export";
import { createDateTimePicker } from "./date-time-picker";
import { deviceLock } from "./device-lock";
import { createFileOpener } from "./file-opener";
import { filePicker } from "./file-picker";
import { createHaptics } from "./haptics";
import { links } from "./links";
import { localization } from "./localization";
import { createCallCapabilities } from "./native-call-capabilities";
import { createNotifier } from "./notifier";
import { readTextAsset } from "./read-text-asset";
import { createSystemUi } from "./system-ui";
import { deleteTemporaryFiles } from "./temporary-files";
import { VideoPlayer } from "./video-player";
import { WebView } from "./web-view";

export function createNativePlatform(): AppPlatform {
    deleteTemporaryFiles();
    const clientPlatform = createClientPlatform();
    return {
        ...clientPlatform,
        ...createCallCapabilities(clientPlatform.logger),
        appVersion: z.string().parse(Constants.expoConfig?.version),
        backButton,
        clipboard,
        csvExport,
        dateTimePicker: createDateTimePicker(),
        deviceLock,
        fileOpener: createFileOpener(clientPlatform.logger),
        filePicker,
        haptics: createHaptics(clientPlatform.logger),
        links,
        localization,
        notifier: createNotifier(),
        systemUi: createSystemUi(),
        createAudioPlayer,
        readTextAsset,
        VideoPlayer,
        WebView,
    };
}
