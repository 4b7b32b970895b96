import type { ReactNode } from "react";

import type { VideoPlayerProps } from "./viewer-capabilities";

import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { AppState } from "react-native";

export function VideoPlayer({ label, onError, uri }: VideoPlayerProps): ReactNode {
    const player = useVideoPlayer(uri, (createdPlayer) => {
        // A download can finish in the background. The library pauses only on the transition.
        if (AppState.currentState !== "background") createdPlayer.play();
    });
    const { status } = useEvent(player, "statusChange", { status: player.status });
    useEffect(() => {
        if (status === "error") {
            onError();
        }
    }, [onError, status]);
    return (
        <VideoView
            accessibilityLabel={label}
            // Full screen is presented above the app lock, and on Android in an activity that
            // allows screenshots.
            fullscreenOptions={{ enable: false }}
            player={player}
            style={{ flex: 1 }}
        />
    );
}
