import type { Capture, PeerConnection } from "@kontor/client/platform";

import type { CallCapabilities } from "../src/platform";

/** The smallest offer that a media server answers. */
const OFFER_SDP = `v=0
o=- 1 1 IN IP4 127.0.0.1
s=-
t=0 0
a=group:BUNDLE 0
m=audio 9 UDP/TLS/RTP/SAVPF 111
c=IN IP4 0.0.0.0
a=mid:0
a=sendonly
a=rtcp-mux
a=setup:actpass
a=ice-options:trickle
a=ice-ufrag:fake
a=ice-pwd:${"x".repeat(24)}
a=fingerprint:sha-256 ${Array(32).fill("AA").join(":")}
a=rtpmap:111 opus/48000/2
a=ssrc:1 cname:fake
`.replaceAll("\n", "\r\n");

/** Signalling reaches the real server. No media flows. */
export function createFakeCallCapabilities(): CallCapabilities {
    return {
        callAudio: {
            playRingback: jest.fn(() => jest.fn()),
            playRingtone: jest.fn(() => jest.fn()),
            setSpeakerOn: jest.fn(),
            startSession: jest.fn(() => jest.fn()),
        },
        foregroundService: { isAvailable: true, startActivity: jest.fn(() => jest.fn()) },
        ScreenCapturePicker: () => null,
        VideoTrackView: () => null,
        webRtc: {
            canUseCameraInBackground: false,
            captureDevice: jest.fn(createCapture),
            captureScreen: jest.fn(createCapture),
            createPeerConnection,
        },
    };
}

function createCapture(): Promise<Capture> {
    return Promise.resolve({
        close: jest.fn(),
        onEnded: jest.fn(),
        track: { enabled: true, id: "track" },
    });
}

function createPeerConnection(): PeerConnection {
    let notifyStateChange: (() => void) | undefined;
    return {
        connectionState: "connected",
        addEventListener(_type, listener) {
            notifyStateChange = listener;
        },
        addTransceiver: () => ({
            sender: {
                getParameters: () => ({ encodings: [] }),
                getStats: () => Promise.resolve(new Map([["video", { framesEncoded: 1 }]])),
                replaceTrack: jest.fn(),
                setParameters: jest.fn(),
            },
        }),
        close: jest.fn(),
        createAnswer: jest.fn(),
        createOffer: () => Promise.resolve({ sdp: OFFER_SDP }),
        getTransceivers: () => [],
        setLocalDescription: jest.fn(),
        setRemoteDescription: () => Promise.resolve().then(notifyStateChange),
    };
}
