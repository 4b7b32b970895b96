import type { AudioListener, AudioPlayer } from "./viewer-capabilities";

import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from "expo-audio";

const STATUS_INTERVAL_MS = 250;

export function createAudioPlayer(uri: string, { onError, onStatus }: AudioListener): AudioPlayer {
    const player = createNativePlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.error) {
            onError();
            return;
        }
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
            await setAudioModeAsync({ interruptionMode: "doNotMix", playsInSilentMode: true });
            player.play();
        },
        release() {
            subscription.remove();
            player.remove();
            player.release();
        },
        seekTo: (positionSeconds) => player.seekTo(positionSeconds),
        setRate: (rate) => player.setPlaybackRate(rate),
    };
}
