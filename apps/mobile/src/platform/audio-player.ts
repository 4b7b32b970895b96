import type { AudioListener, AudioPlayer } from "./viewer-capabilities";

import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from "expo-audio";
import { AppState, Platform } from "react-native";

const STATUS_INTERVAL_MS = 250;

export function createAudioPlayer(uri: string, { onError, onStatus }: AudioListener): AudioPlayer {
    const player = createNativePlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.error) {
            onError();
            return;
        }
        if (status.playing && AppState.currentState === "background") player.pause();
        if (status.didJustFinish) {
            // Android would otherwise play again after the seek.
            player.pause();
            player.seekTo(0).catch(onError);
        }
        onStatus({
            durationSeconds: status.duration,
            isPlaying: status.playing,
            positionSeconds: status.currentTime,
        });
    });
    return {
        pause: () => player.pause(),
        async play() {
            await setAudioModeAsync({
                interruptionMode: "doNotMix",
                playsInSilentMode: true,
                // The status listener pauses instead. After its own pause, the library resumes in
                // the foreground, also while the app is locked.
                shouldPlayInBackground: true,
            });
            player.play();
        },
        release() {
            subscription.remove();
            // Android abandons the audio focus only on a pause. On iOS, a pause deactivates the
            // audio session 100 ms later, when a call may be using it.
            if (Platform.OS === "android") player.pause();
            player.remove();
            player.release();
        },
        seekTo: (positionSeconds) => player.seekTo(positionSeconds),
        setRate: (rate) => player.setPlaybackRate(rate),
    };
}
