import type { Capture, MediaTrack, PeerConnection, WebRtc } from "@kontor/client/platform";
import type { Track } from "node-datachannel";

import type { MediaClock } from "./media-clock";
import type { PacketLabel } from "./rtp";
import type { SyntheticSender } from "./sender";

import { randomUUID } from "node:crypto";

import { PeerConnection as NativePeerConnection } from "node-datachannel";

import { parsePacketLabel } from "./rtp";
import { addSyntheticSender } from "./sender";

export type PacketListener = (packet: PacketLabel & { kind: string; mid: string }) => void;

/** Real ICE, DTLS and SRTP without codecs, so that one process can hold a full call. */
export function createSyntheticWebRtc(clock: MediaClock, onPacket: PacketListener): WebRtc {
    return {
        canUseCameraInBackground: false,
        captureDevice: createCapture,
        captureScreen: createCapture,
        createPeerConnection: () => createPeerConnection(clock, onPacket),
    };
}

function createTrack(): MediaTrack {
    return { enabled: true, id: randomUUID() };
}

function createCapture(): Promise<Capture> {
    return Promise.resolve({
        close: () => undefined,
        onEnded: () => undefined,
        track: createTrack(),
    });
}

function createPeerConnection(clock: MediaClock, onPacket: PacketListener): PeerConnection {
    const connection = new NativePeerConnection(randomUUID(), {
        disableAutoNegotiation: true,
        iceServers: [],
    });
    const senders: SyntheticSender[] = [];
    const receivedTracks = new Map<string, MediaTrack>();
    // node-datachannel closes a track when its wrapper is garbage-collected.
    const transports = new Set<Track>();
    let simulcastRids: string[] = [];

    const unsubscribeClock = clock.subscribe((tick) => {
        for (const sender of senders) sender.sendFrames(tick);
    });
    connection.onTrack((transport) => {
        const [kind, mid] = [transport.type(), transport.mid()];
        transports.add(transport);
        transport.onMessage((packet) => {
            const label = parsePacketLabel(packet);
            if (label) onPacket({ ...label, kind, mid });
        });
    });

    function createDescription(type: "answer" | "offer"): Promise<{ sdp: string }> {
        connection.setLocalDescription(type);
        const sdp = connection.localDescription()?.sdp ?? "";
        return Promise.resolve({ sdp: declareSimulcast(sdp, simulcastRids) });
    }

    return {
        get connectionState() {
            return connection.state();
        },
        addEventListener: (_type, listener) => connection.onStateChange(listener),
        addTransceiver(kind, { sendEncodings: encodings }) {
            const mid = String(senders.length);
            const sender = addSyntheticSender(connection, { encodings, kind, mid });
            senders.push(sender);
            simulcastRids = encodings?.flatMap(({ rid }) => rid ?? []) ?? simulcastRids;
            return { sender };
        },
        getTransceivers: () =>
            [...receivedTracks].map(([mid, track]) => ({ mid, receiver: { track } })),
        createOffer: () => createDescription("offer"),
        createAnswer: () => createDescription("answer"),
        setLocalDescription: () => Promise.resolve(),
        setRemoteDescription({ sdp, type }) {
            // The SFU must start the DTLS handshake. It drops a ClientHello that overtakes the
            // answer, and libdatachannel repeats one only after a second, unlike libwebrtc.
            connection.setRemoteDescription(sdp.replaceAll("setup:actpass", "setup:active"), type);
            for (const [, mid = ""] of sdp.matchAll(/^a=mid:(\S+)/gm)) {
                receivedTracks.set(mid, receivedTracks.get(mid) ?? createTrack());
            }
            return Promise.resolve();
        },
        close() {
            unsubscribeClock();
            for (const transport of transports) transport.close();
            connection.close();
        },
    };
}

/** Names the layers of the last media section by RID instead of by SSRC, as a browser does. */
function declareSimulcast(sdp: string, rids: string[]): string {
    if (rids.length === 0) return sdp;
    const videoOffset = sdp.lastIndexOf("m=video");
    return [
        sdp.slice(0, videoOffset),
        sdp.slice(videoOffset).replaceAll(/^a=ssrc:.*\r\n/gm, ""),
        ...rids.map((rid) => `a=rid:${rid} send\r\n`),
        `a=simulcast:send ${rids.join(";")}\r\n`,
    ].join("");
}
