import type { Capture, CaptureFailure, Logger, WebRtc } from "@kontor/client/platform";
import type { TurboModule } from "react-native";
import type { MediaStream } from "react-native-webrtc";

import { PermissionsAndroid, Platform, TurboModuleRegistry } from "react-native";
import { mediaDevices, RTCPeerConnection } from "react-native-webrtc";
import { z } from "zod";

const ANDROID_12_API_LEVEL = 31;

/** getUserMedia reports a refusal in `name`, and Android's getDisplayMedia in `message`. */
const refusalSchema = z.union([
    z.object({ name: z.literal("SecurityError") }),
    z.object({ message: z.literal("NotAllowedError") }),
]);

interface PickerManager extends TurboModule {
    /** Opens the mounted `ScreenCapturePickerView`. The library ignores `reactTag`. */
    show: (reactTag: number) => void;
}

export function createWebRtc(logger: Logger): WebRtc {
    async function openCapture(request: Promise<MediaStream>): Promise<Capture | CaptureFailure> {
        try {
            const stream = await request;
            const [track] = stream.getTracks();
            if (track === undefined) return "unavailable";
            return {
                track,
                onEnded: (listener) => track.addEventListener("ended", listener),
                // `track.stop` only disables the track. `release` frees the device.
                close: () => stream.release(),
            };
        } catch (error) {
            if (refusalSchema.safeParse(error).success) return "denied";
            logger.warn("Opening a capture device failed", error);
            return "unavailable";
        }
    }

    return {
        canUseCameraInBackground: false,
        createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
        async captureDevice(constraints) {
            const capture = await openCapture(mediaDevices.getUserMedia(constraints));
            if ("audio" in constraints && capture !== "denied") await requestHeadsetPermission();
            return capture;
        },
        async captureScreen() {
            const capture = await openCapture(mediaDevices.getDisplayMedia({}));
            if (Platform.OS === "ios" && typeof capture !== "string") {
                // The track now listens for the broadcast extension, which only the member can start.
                TurboModuleRegistry.getEnforcing<PickerManager>(
                    "ScreenCapturePickerViewManager",
                ).show(0);
            }
            return capture;
        },
    };
}

/** Without this permission, a call ignores Bluetooth headsets. */
async function requestHeadsetPermission(): Promise<void> {
    if (Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL) {
        await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
    }
}
