import type { CallAudio } from "./call-capabilities";

import { Platform } from "react-native";
import InCallManager from "react-native-incall-manager";

const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
const UNLIMITED_DURATION = -1;

export const callAudio: CallAudio = {
    startSession() {
        // `start` also keeps the screen on, on both platforms.
        InCallManager.start({ media: "video" });
        return () => InCallManager.stop();
    },
    setSpeakerOn(isOn) {
        InCallManager.setForceSpeakerphoneOn(isOn);
        if (isOn || Platform.OS !== "android") return;
        // Android has now selected the earpiece. Choosing a route that is absent has no effect.
        void InCallManager.chooseAudioRoute("WIRED_HEADSET");
        void InCallManager.chooseAudioRoute("BLUETOOTH");
    },
    playRingtone() {
        InCallManager.startRingtone(
            "_DEFAULT_",
            VIBRATION_PATTERN_MS,
            "default",
            UNLIMITED_DURATION,
        );
        return () => InCallManager.stopRingtone();
    },
    playRingback() {
        InCallManager.startRingback("_DTMF_");
        return () => InCallManager.stopRingback();
    },
};
