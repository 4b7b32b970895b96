import type { Logger } from "pino";
import type { RTCPeerConnection } from "werift";

import type {
    FeedSource,
    MediaListener,
    MediaSession,
    StreamIdentity,
    StreamRequest,
} from "../../src/media/media-server.ts";
import type { PublishedStream } from "./published-stream.ts";

import { createPeerConnection, getLocalSdp, requestFullBitrate } from "./peer-connection.ts";
import { createPublishedStream, detectSpeech } from "./published-stream.ts";
import { createSubscriber } from "./subscriber.ts";

export interface RoomMember {
    listener: MediaListener;
    participantId: string;
    streams: Map<StreamIdentity["source"], PublishedStream>;
    updateSubscriber: () => void;
}

interface SessionOptions {
    listener: MediaListener;
    logger: Logger;
    participantId: string;
    room: Set<RoomMember>;
}

export function openSession({
    listener,
    logger,
    participantId,
    room,
}: SessionOptions): MediaSession {
    const subscriber = createSubscriber(listener, logger);
    const publishers = new Map<FeedSource, RTCPeerConnection>();
    const member: RoomMember = { listener, participantId, streams: new Map(), updateSubscriber };
    let requests: StreamRequest[] = [];
    room.add(member);

    function updateSubscriber(): void {
        const entries = requests.flatMap((request) => {
            const sender = [...room].findLast(
                (other) => other.participantId === request.participantId,
            );
            const stream = sender?.streams.get(request.source);
            return stream ? [[stream, request] as const] : [];
        });
        if (publishers.has("camera")) {
            subscriber.setStreams(new Map(entries));
        }
    }

    function announceSpeaking(isSpeaking: boolean): void {
        for (const other of room) {
            other.listener.onSpeaking(participantId, isSpeaking);
        }
    }

    function unpublishFeed(source: FeedSource): void {
        void publishers.get(source)?.close();
        member.streams.delete(source);
    }

    async function publishFeed(source: FeedSource, offerSdp: string): Promise<string> {
        unpublishFeed(source);
        const connection = createPeerConnection();
        publishers.set(source, connection);
        await connection.setRemoteDescription({ sdp: offerSdp, type: "offer" });
        await connection.setLocalDescription(await connection.createAnswer());
        for (const { kind, receiver } of connection.getTransceivers()) {
            member.streams.set(
                kind === "audio" ? "microphone" : source,
                createPublishedStream(receiver),
            );
            if (kind === "audio") {
                detectSpeech(receiver.track, announceSpeaking);
            }
        }
        for (const other of room) {
            other.updateSubscriber();
        }
        return requestFullBitrate(getLocalSdp(connection));
    }

    return {
        answer: subscriber.answer,
        publishFeed,
        unpublishFeed,
        subscribe(nextRequests) {
            requests = nextRequests;
            updateSubscriber();
        },
        close() {
            room.delete(member);
            subscriber.close();
            unpublishFeed("camera");
            unpublishFeed("screen");
        },
    };
}
