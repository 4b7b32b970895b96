import type { FileOpener, Logger } from "@kontor/client/platform";

import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function createFileOpener(logger: Logger): FileOpener {
    return {
        async openWith({ mimeType, uri }) {
            if (Platform.OS !== "android") {
                await shareAsync(uri, { mimeType });
                return;
            }
            try {
                await startActivityAsync("android.intent.action.VIEW", {
                    data: new File(uri).contentUri,
                    flags: FLAG_GRANT_READ_URI_PERMISSION,
                    type: mimeType,
                });
            } catch (error) {
                // The share sheet can still save or send the file.
                logger.warn(`No app views mimeType ${mimeType}`, error);
                await shareAsync(uri, { mimeType });
            }
        },
    };
}
