import type { Logger } from "pino";
import type { RTCRtpSender, RTCRtpTransceiver } from "werift";

import type { MediaListener, StreamRequest } from "../../src/media/media-server.ts";
import type { PublishedStream } from "./published-stream.ts";

import { coalesceRuns } from "../../src/coalesce-runs.ts";
import { createPeerConnection, getLocalSdp } from "./peer-connection.ts";

export interface Subscriber {
    setStreams: (requests: Map<PublishedStream, StreamRequest>) => void;
    answer: (sdp: string) => Promise<void>;
    close: () => void;
}

/** Gives each stream that was ever requested its own media section. */
export function createSubscriber(listener: MediaListener, logger: Logger): Subscriber {
    const connection = createPeerConnection();
    const sections = new Map<
        PublishedStream,
        { stop: () => void; transceiver: RTCRtpTransceiver }
    >();
    let requests = new Map<PublishedStream, StreamRequest>();

    const negotiateStreams = coalesceRuns(async () => {
        const additions = [...requests].filter(([stream]) => !sections.has(stream));
        if (additions.length > 0 && connection.signalingState === "stable") {
            for (const [stream, { source }] of additions) {
                const kind = source === "microphone" ? "audio" : "video";
                const transceiver = connection.addTransceiver(kind, { direction: "sendonly" });
                const stop = forwardStream(stream, transceiver.sender, () => requests.get(stream));
                sections.set(stream, { stop, transceiver });
            }
            await connection.setLocalDescription(await connection.createOffer());
            listener.onOffer(getLocalSdp(connection));
        }
        listener.onAssignments(
            [...requests].flatMap(([stream, { participantId, source }]) => {
                const mid = sections.get(stream)?.transceiver.mid;
                return mid ? { mid, participantId, source } : [];
            }),
        );
    });

    function scheduleNegotiation(): void {
        negotiateStreams().catch((error: unknown) => {
            logger.debug({ err: error }, "The subscriber connection closed during negotiation");
        });
    }

    return {
        setStreams(nextRequests) {
            requests = nextRequests;
            scheduleNegotiation();
        },
        async answer(sdp) {
            await connection.setRemoteDescription({ sdp, type: "answer" });
            scheduleNegotiation();
        },
        close() {
            for (const { stop } of sections.values()) {
                stop();
            }
            void connection.close();
        },
    };
}

/** Forwards one layer of `stream` while it is requested. Returns the function that stops it. */
function forwardStream(
    stream: PublishedStream,
    sender: RTCRtpSender,
    getRequest: () => StreamRequest | undefined,
): () => void {
    let currentLayer: number | undefined;
    sender.onKeyFrameRequest.subscribe(() => stream.requestKeyframe(currentLayer ?? 0));
    return stream.onPacket.subscribe(({ isSwitchPoint, layer, packet }) => {
        const request = getRequest();
        if (request === undefined || !sender.codec || sender.transport.state !== "connected") {
            currentLayer = undefined;
            return;
        }
        if (layer !== currentLayer && layer === stream.getBestLayer(request.layer)) {
            if (isSwitchPoint) {
                sender.replaceRTP(packet.header);
                currentLayer = layer;
            } else {
                stream.requestKeyframe(layer);
            }
        }
        if (layer === currentLayer) {
            const copy = packet.clone();
            copy.header.extensions = [];
            void sender.sendRtp(copy);
        }
    }).unSubscribe;
}
