import {
    RTCPeerConnection,
    useAudioLevelIndication,
    useOPUS,
    useSdesMid,
    useSdesRTPStreamId,
    useTransportWideCC,
    useVP8,
} from "werift";

export function createPeerConnection(): RTCPeerConnection {
    return new RTCPeerConnection({
        bundlePolicy: "max-bundle",
        codecs: { audio: [useOPUS()], video: [useVP8()] },
        headerExtensions: {
            audio: [useSdesMid(), useAudioLevelIndication()],
            video: [useSdesMid(), useSdesRTPStreamId(), useTransportWideCC()],
        },
        iceLite: true,
        // werift contacts a public STUN server unless both options are set.
        iceServers: [],
        iceUseDefaultStunServer: false,
        iceUseIpv6: false,
    });
}

/**
 * Lets a publisher send all layers at once. This SFU shares the server's event loop, and the
 * publisher's bandwidth estimator would take its delays for congestion.
 */
export function requestFullBitrate(answerSdp: string): string {
    return answerSdp.replace(
        /^a=rtpmap:(\d+) VP8.*$/im,
        "$&\r\na=fmtp:$1 x-google-min-bitrate=2500;x-google-start-bitrate=2500",
    );
}

export function getLocalSdp({ localDescription }: RTCPeerConnection): string {
    if (localDescription === null) {
        throw new Error("localDescription is null after setLocalDescription");
    }
    return localDescription.sdp;
}
