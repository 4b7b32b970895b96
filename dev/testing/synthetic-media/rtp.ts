// RTP packets that an SFU routes like Opus and VP8, and whose payload is a label instead of media.

export const PAYLOAD_TYPES = { audio: 111, video: 96 };

export const HEADER_EXTENSIONS = {
    audioLevel: { id: 1, uri: "urn:ietf:params:rtp-hdrext:ssrc-audio-level" },
    mid: { id: 2, uri: "urn:ietf:params:rtp-hdrext:sdes:mid" },
    rid: { id: 3, uri: "urn:ietf:params:rtp-hdrext:sdes:rtp-stream-id" },
};

const HEADER_BYTES = 20;
const LABEL_BYTES = 6;
const SPEECH_LEVEL_DBOV = 20;
const SILENCE_LEVEL_DBOV = 127;
const RTCP_PAYLOAD_FEEDBACK = 206;

export interface PacketLabel {
    isKeyframe: boolean;
    layer: number;
    /** The tick of the media clock at which the packet was sent. */
    tick: number;
}

export interface PacketFields extends PacketLabel {
    isFrameEnd: boolean;
    isFrameStart: boolean;
    isSilent: boolean;
    kind: "audio" | "video";
    /** One character. */
    mid: string;
    payloadBytes: number;
    /** One character. */
    rid: string | undefined;
    sequenceNumber: number;
    ssrc: number;
    timestamp: number;
}

export function createRtpPacket(fields: PacketFields): Buffer {
    const packet = Buffer.alloc(HEADER_BYTES + fields.payloadBytes);
    packet.set([0x90, PAYLOAD_TYPES[fields.kind] | (fields.isFrameEnd ? 0x80 : 0)]);
    packet.writeUInt16BE(fields.sequenceNumber & 0xffff, 2);
    packet.writeUInt32BE(fields.timestamp >>> 0, 4);
    packet.writeUInt32BE(fields.ssrc, 8);
    // RFC 8285: one word with up to two one-byte extensions.
    packet.set([0xbe, 0xde, 0, 1, HEADER_EXTENSIONS.mid.id << 4, fields.mid.charCodeAt(0)], 12);
    if (fields.kind === "audio") {
        const level = fields.isSilent ? SILENCE_LEVEL_DBOV : SPEECH_LEVEL_DBOV;
        packet.set([HEADER_EXTENSIONS.audioLevel.id << 4, level], 18);
    } else {
        if (fields.rid) packet.set([HEADER_EXTENSIONS.rid.id << 4, fields.rid.charCodeAt(0)], 18);
        packet.set(createVp8Header(fields), HEADER_BYTES);
    }
    const labelOffset = packet.length - LABEL_BYTES;
    packet.set([Number(fields.isKeyframe), fields.layer], labelOffset);
    packet.writeUInt32BE(fields.tick, labelOffset + 2);
    return packet;
}

/** Returns null for RTCP and for padding. */
export function parsePacketLabel(packet: Buffer): PacketLabel | null {
    const packetType = packet.readUInt8(1);
    const hasPadding = (packet.readUInt8(0) & 0x20) !== 0;
    if (hasPadding || (packetType >= 192 && packetType <= 223)) return null;
    const label = packet.subarray(-LABEL_BYTES);
    return { isKeyframe: label[0] === 1, layer: label.readUInt8(1), tick: label.readUInt32BE(2) };
}

export function hasKeyframeRequest(rtcp: Buffer): boolean {
    for (
        let offset = 0;
        offset + 4 <= rtcp.length;
        offset += 4 + 4 * rtcp.readUInt16BE(offset + 2)
    ) {
        const isPictureLoss = (rtcp.readUInt8(offset) & 0x1f) === 1;
        if (isPictureLoss && rtcp[offset + 1] === RTCP_PAYLOAD_FEEDBACK) return true;
    }
    return false;
}

/** RFC 7741: a descriptor with a 15-bit picture id, the frame tag, and a keyframe's start code. */
function createVp8Header({ isFrameStart, isKeyframe, tick }: PacketFields): number[] {
    const descriptor = [isFrameStart ? 0x90 : 0x80, 0x80, 0x80 | ((tick >> 8) & 0x7f), tick & 0xff];
    return [...descriptor, isKeyframe ? 0x10 : 0x11, 0, 0, 0x9d, 0x01, 0x2a];
}
