import type { Logger } from "@kontor/client/platform";

import type { CallCapabilities } from "./call-capabilities";

import { callAudio } from "./call-audio";
import { createForegroundService } from "./foreground-service";
import { createWebRtc } from "./web-rtc";
import { ScreenCapturePicker, VideoTrackView } from "./web-rtc-views";

export function createCallCapabilities(logger: Logger): CallCapabilities {
    return {
        callAudio,
        foregroundService: createForegroundService(logger),
        ScreenCapturePicker,
        VideoTrackView,
        webRtc: createWebRtc(logger),
    };
}
