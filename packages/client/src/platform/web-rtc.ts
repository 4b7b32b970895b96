// The parts of the W3C WebRTC API that calls use. Browsers and react-native-webrtc implement them.

export interface MediaTrack {
    readonly id: string;
    enabled: boolean;
}

export interface SessionDescription {
    sdp: string;
    type: "answer" | "offer";
}

export interface RtpEncoding {
    active?: boolean;
    maxBitrate: number;
    maxFramerate?: number;
    rid?: string;
    scaleResolutionDownBy?: number;
}

export interface RtpSendParameters {
    degradationPreference?: string | null;
    encodings: { active?: boolean }[];
}

export interface RtpSender {
    getParameters(): RtpSendParameters;
    getStats(): Promise<ReadonlyMap<unknown, unknown>>;
    setParameters(parameters: RtpSendParameters): Promise<void>;
    replaceTrack(track: MediaTrack | null): Promise<void>;
}

export interface PeerConnection {
    readonly connectionState: string;
    addEventListener(type: "connectionstatechange", listener: () => void): void;
    addTransceiver(
        kind: "audio" | "video",
        init: { direction: "sendonly"; sendEncodings?: RtpEncoding[] },
    ): { sender: RtpSender };
    getTransceivers(): { mid: string | null; receiver: { track: MediaTrack | null } }[];
    createOffer(): Promise<{ sdp?: string }>;
    createAnswer(): Promise<{ sdp?: string }>;
    setLocalDescription(description: SessionDescription): Promise<void>;
    setRemoteDescription(description: SessionDescription): Promise<void>;
    close(): void;
}

export interface PeerConfiguration {
    bundlePolicy: "max-bundle";
    iceServers: { credential: string; urls: string[]; username: string }[];
}

/** A running camera, microphone or screen recording. */
export interface Capture {
    track: MediaTrack;
    /** Fires when the system ends the capture. */
    onEnded(listener: () => void): void;
    close(): void;
}

export type CaptureFailure = "denied" | "unavailable";

export type CaptureConstraints =
    | { audio: true }
    | { video: { facingMode: string; frameRate: number; height: number; width: number } };

export interface WebRtc {
    canUseCameraInBackground: boolean;
    /** The audio that the connection receives plays without a view. */
    createPeerConnection(configuration: PeerConfiguration): PeerConnection;
    /** Asks for permission if the member has not answered yet. */
    captureDevice(constraints: CaptureConstraints): Promise<Capture | CaptureFailure>;
    /** On iOS the capture has no frames until the member starts the broadcast, if they do. */
    captureScreen(): Promise<Capture | CaptureFailure>;
}
