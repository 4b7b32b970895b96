import type { VideoTrackViewProps } from "./call-capabilities";

import { type ReactNode, useCallback, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import {
    MediaStream,
    MediaStreamTrack,
    RTCView,
    ScreenCapturePickerView,
} from "react-native-webrtc";

export function VideoTrackView({ fit, isMirrored, track }: VideoTrackViewProps): ReactNode {
    const [streamUrl, setStreamUrl] = useState<string>();

    // RTCView renders a native stream, which is not garbage-collected.
    const attachStream = useCallback(() => {
        const stream = new MediaStream(track instanceof MediaStreamTrack ? [track] : []);
        setStreamUrl(stream.toURL());
        return () => stream.release(false);
    }, [track]);

    return (
        <RTCView
            mirror={isMirrored}
            objectFit={fit}
            ref={attachStream}
            streamURL={streamUrl}
            style={StyleSheet.absoluteFill}
            // Android orders overlapping videos by this value: a full screen covers the cameras.
            zOrder={fit === "contain" ? 1 : 0}
        />
    );
}

export function ScreenCapturePicker(): ReactNode {
    return (
        Platform.OS === "ios" && (
            <View aria-hidden className="absolute h-0 w-0 overflow-hidden">
                <ScreenCapturePickerView />
            </View>
        )
    );
}
