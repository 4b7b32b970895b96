import type { MediaTrack, RtpEncoding, RtpSender } from "@kontor/client/platform";
import type { PeerConnection } from "node-datachannel";

import { randomInt } from "node:crypto";

import { Audio, Video } from "node-datachannel";

import { TICKS_PER_SECOND } from "./media-clock";
import { createRtpPacket, hasKeyframeRequest, HEADER_EXTENSIONS, PAYLOAD_TYPES } from "./rtp";

export const TICKS_PER_FRAME = { audio: 1, video: 2 };
const CLOCK_RATES = { audio: 48_000, video: 90_000 };
/** Opus DTX sends one packet every 400 ms during silence. */
const TICKS_PER_SILENT_FRAME = 20;
const MAX_PAYLOAD_BYTES = 1100;
const AUDIO_ENCODINGS: RtpEncoding[] = [{ maxBitrate: 32_000 }];

interface SenderOptions {
    encodings?: RtpEncoding[];
    kind: "audio" | "video";
    mid: string;
}

export interface SyntheticSender extends RtpSender {
    sendFrames: (tick: number) => void;
}

/** Sends each active encoding at its maximum bitrate, with a keyframe whenever the SFU asks. */
export function addSyntheticSender(
    connection: PeerConnection,
    options: SenderOptions,
): SyntheticSender {
    const { kind, mid } = options;
    const encodings = (options.encodings ?? AUDIO_ENCODINGS).map((encoding) => ({
        ...encoding,
        needsKeyframe: true,
        sequenceNumber: 0,
        ssrc: randomInt(1, 2 ** 31),
    }));
    const transport = connection.addTrack(describeMedia(options, encodings));
    const statistics = { framesEncoded: 0 };
    let track: MediaTrack | null = null;

    transport.onMessage((rtcp) => {
        for (const encoding of encodings) encoding.needsKeyframe ||= hasKeyframeRequest(rtcp);
    });

    function sendFrames(tick: number): void {
        if (!track || !transport.isOpen()) return;
        if (tick % (track.enabled ? TICKS_PER_FRAME[kind] : TICKS_PER_SILENT_FRAME) !== 0) return;
        statistics.framesEncoded += 1;
        for (const [layer, encoding] of encodings.entries()) {
            const frameBytes = (encoding.maxBitrate / 8 / TICKS_PER_SECOND) * TICKS_PER_FRAME[kind];
            const isActive = encoding.active ?? true;
            const packetCount = isActive ? Math.ceil(frameBytes / MAX_PAYLOAD_BYTES) : 0;
            for (let index = 0; index < packetCount; index += 1) {
                encoding.sequenceNumber += 1;
                const packet = createRtpPacket({
                    ...encoding,
                    isFrameEnd: kind === "video" && index === packetCount - 1,
                    isFrameStart: index === 0,
                    isKeyframe: encoding.needsKeyframe,
                    isSilent: !track.enabled,
                    kind,
                    layer,
                    mid,
                    payloadBytes: Math.round(frameBytes / packetCount),
                    rid: encoding.rid,
                    tick,
                    timestamp: (tick * CLOCK_RATES[kind]) / TICKS_PER_SECOND,
                });
                transport.sendMessageBinary(packet);
            }
            encoding.needsKeyframe = !isActive;
        }
    }

    return {
        sendFrames,
        getParameters: () => ({ encodings }),
        getStats: () => Promise.resolve(new Map([[mid, statistics]])),
        setParameters: () => Promise.resolve(),
        replaceTrack(nextTrack) {
            track = nextTrack;
            return Promise.resolve();
        },
    };
}

function describeMedia(
    { kind, mid }: SenderOptions,
    encodings: (RtpEncoding & { ssrc: number })[],
): Audio | Video {
    const media = kind === "audio" ? new Audio(mid, "SendOnly") : new Video(mid, "SendOnly");
    if ("addOpusCodec" in media) media.addOpusCodec(PAYLOAD_TYPES.audio);
    else media.addVP8Codec(PAYLOAD_TYPES.video);

    const { audioLevel, mid: midExtension, rid: ridExtension } = HEADER_EXTENSIONS;
    for (const { id, uri } of [midExtension, kind === "audio" ? audioLevel : ridExtension]) {
        media.parseSdpLine(`a=extmap:${id} ${uri}`);
    }
    for (const { ssrc } of encodings) media.addSSRC(ssrc, "synthetic");
    return media;
}
