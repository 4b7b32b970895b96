import type { ReactNode } from "react";

import type { VideoPlayerProps } from "./viewer-capabilities";

import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";

export function VideoPlayer({ label, onError, uri }: VideoPlayerProps): ReactNode {
    const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
    const { status } = useEvent(player, "statusChange", { status: player.status });
    useEffect(() => {
        if (status === "error") {
            onError();
        }
    }, [onError, status]);
    return <VideoView accessibilityLabel={label} player={player} style={{ flex: 1 }} />;
}
