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

export function getLocalSdp({ localDescription }: RTCPeerConnection): string {
    if (localDescription === null) {
        throw new Error("localDescription is null after setLocalDescription");
    }
    return localDescription.sdp;
}
