import type { AppPlatform, VideoPlayerProps } from "@kontor/mobile/src/platform";
import type { ReactNode } from "react";

export function VideoPlayer({ label, onError, uri }: VideoPlayerProps): ReactNode {
    return (
        <video
            aria-label={label}
            autoPlay
            className="min-h-0 w-full flex-1"
            controls
            onError={onError}
            playsInline
            src={uri}
        />
    );
}

export const createAudioPlayer: AppPlatform["createAudioPlayer"] = (uri, { onError, onStatus }) => {
    const audio = new Audio(uri);
    const controller = new AbortController();
    const options = { signal: controller.signal };

    function reportStatus(): void {
        onStatus({
            durationSeconds: Number.isFinite(audio.duration) ? audio.duration : 0,
            isPlaying: !audio.paused,
            positionSeconds: audio.currentTime,
        });
    }

    for (const eventName of ["durationchange", "pause", "playing", "timeupdate"]) {
        audio.addEventListener(eventName, reportStatus, options);
    }
    audio.addEventListener("ended", () => (audio.currentTime = 0), options);
    audio.addEventListener("error", onError, options);
    return {
        pause: () => audio.pause(),
        play: () => audio.play(),
        release() {
            controller.abort();
            audio.pause();
        },
        seekTo(positionSeconds) {
            audio.currentTime = positionSeconds;
            return Promise.resolve();
        },
        setRate: (rate) => (audio.playbackRate = rate),
    };
};
