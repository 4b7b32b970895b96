import type { MediaStreamTrack, RTCRtpReceiver, RtpPacket } from "werift";

import { Event, RTP_EXTENSION_URI, Vp8RtpPayload } from "werift";
import { z } from "zod";

const KEYFRAME_REQUEST_INTERVAL_MS = 500;
const LAYER_TIMEOUT_MS = 1000;
const SPEECH_LEVEL_DBOV = 50;
const SPEECH_TIMEOUT_MS = 1000;

const audioLevelSchema = z.object({ level: z.number() });

export interface LayerPacket {
    /** Whether a receiver can start to decode the layer at this packet. */
    isSwitchPoint: boolean;
    layer: number;
    packet: RtpPacket;
}

export interface PublishedStream {
    onPacket: Event<[LayerPacket]>;
    /** Returns the highest layer up to `maxLayer` that the publisher currently sends. */
    getBestLayer: (maxLayer: number) => number;
    requestKeyframe: (layer: number) => void;
}

/** `receiver` has one track for each simulcast layer, the lowest first. */
export function createPublishedStream(receiver: RTCRtpReceiver): PublishedStream {
    const onPacket = new Event<[LayerPacket]>();
    const layers = receiver.tracks.map((track, layer) => {
        const state = { keyframeRequestTime: 0, packetTime: 0, ssrc: 0 };
        track.onReceiveRtp.subscribe((packet) => {
            // A packet without payload is a bandwidth probe, which an inactive layer sends too.
            const hasPayload = packet.payload.length > 0;
            if (hasPayload) {
                state.packetTime = Date.now();
                state.ssrc = packet.header.ssrc;
            }
            const isSwitchPoint = track.kind === "audio" || (hasPayload && startsKeyframe(packet));
            onPacket.execute({ isSwitchPoint, layer, packet });
        });
        return state;
    });

    return {
        onPacket,
        getBestLayer: (maxLayer) =>
            layers.findLastIndex(
                ({ packetTime }, layer) =>
                    layer === 0 ||
                    (layer <= maxLayer && Date.now() - packetTime < LAYER_TIMEOUT_MS),
            ),
        requestKeyframe(layer) {
            const state = layers[layer];
            if (state && Date.now() - state.keyframeRequestTime > KEYFRAME_REQUEST_INTERVAL_MS) {
                state.keyframeRequestTime = Date.now();
                void receiver.sendRtcpPLI(state.ssrc);
            }
        },
    };
}

export function detectSpeech(
    track: MediaStreamTrack,
    onChange: (isSpeaking: boolean) => void,
): void {
    let speechTime = 0;
    let wasSpeaking = false;
    track.onReceiveRtp.subscribe((_packet, extensions) => {
        const level = audioLevelSchema.safeParse(
            extensions?.[RTP_EXTENSION_URI.audioLevelIndication],
        );
        if (level.success && level.data.level < SPEECH_LEVEL_DBOV) {
            speechTime = Date.now();
        }
        const isSpeaking = Date.now() - speechTime < SPEECH_TIMEOUT_MS;
        if (isSpeaking !== wasSpeaking) {
            wasSpeaking = isSpeaking;
            onChange(isSpeaking);
        }
    });
}

function startsKeyframe({ payload }: RtpPacket): boolean {
    const { isKeyframe, isPartitionHead } = Vp8RtpPayload.deSerialize(payload);
    return isKeyframe && isPartitionHead;
}
