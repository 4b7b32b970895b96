import type { Capture, CaptureFailure, WebRtc } from "@kontor/client/platform";
import type { CallCapabilities, VideoTrackViewProps } from "@kontor/mobile/src/platform";

import { type ReactNode, useEffect, useRef } from "react";

import { createTabStore } from "./tab-storage";

export const captureDeviceStore = createTabStore("capture-devices", {
    hasCamera: true,
    isCameraAllowed: true,
    isMicrophoneAllowed: true,
});

const webRtc: WebRtc = {
    // A hidden tab counts as the background, and one person tries a call with several tabs.
    canUseCameraInBackground: true,
    createPeerConnection(configuration) {
        const connection = new RTCPeerConnection(configuration);
        const players = new Map<MediaStreamTrack, HTMLAudioElement>();
        connection.addEventListener("track", ({ track }) => {
            if (track.kind !== "audio" || players.has(track)) return;
            const srcObject = new MediaStream([track]);
            players.set(track, Object.assign(new Audio(), { autoplay: true, srcObject }));
        });
        return connection;
    },
    async captureDevice(constraints) {
        const { hasCamera, isCameraAllowed, isMicrophoneAllowed } = captureDeviceStore.getState();
        if (!("video" in constraints ? isCameraAllowed : isMicrophoneAllowed)) return "denied";
        if ("video" in constraints && !hasCamera) return "unavailable";
        return openCapture(() => navigator.mediaDevices.getUserMedia(constraints));
    },
    captureScreen: () =>
        openCapture(() => navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 10 } })),
};

async function openCapture(
    requestStream: () => Promise<MediaStream>,
): Promise<Capture | CaptureFailure> {
    try {
        const [track] = (await requestStream()).getTracks();
        if (track === undefined) return "unavailable";
        return {
            track,
            onEnded: (listener) => track.addEventListener("ended", listener),
            close: () => track.stop(),
        };
    } catch (error) {
        return error instanceof Error && error.name === "NotAllowedError"
            ? "denied"
            : "unavailable";
    }
}

function VideoTrackView({ fit, isMirrored, track }: VideoTrackViewProps): ReactNode {
    const videoRef = useRef<HTMLVideoElement>(null);
    useEffect(() => {
        if (videoRef.current && track instanceof MediaStreamTrack) {
            videoRef.current.srcObject = new MediaStream([track]);
        }
    }, [track]);
    return (
        <video
            autoPlay
            className="pointer-events-none absolute inset-0 h-full w-full"
            muted
            playsInline
            ref={videoRef}
            style={{ objectFit: fit, transform: isMirrored ? "scaleX(-1)" : undefined }}
        />
    );
}

function startNothing(): () => void {
    return () => undefined;
}

export const callCapabilities: CallCapabilities = {
    callAudio: {
        playRingback: startNothing,
        playRingtone: startNothing,
        setSpeakerOn: () => undefined,
        startSession: startNothing,
    },
    // A hidden tab keeps its socket.
    foregroundService: { isAvailable: true, startActivity: startNothing },
    ScreenCapturePicker: () => null,
    VideoTrackView,
    webRtc,
};
