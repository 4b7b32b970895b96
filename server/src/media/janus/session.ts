import type { Logger } from "pino";

import type { FeedSource, MediaListener, MediaSession, StreamRequest } from "../media-server.ts";
import type { JanusConnection, JanusHandle } from "./connection.ts";
import type { JanusMessage, JanusPublisher } from "./messages.ts";

import { ApiError } from "../../api/api-error.ts";
import { createFeedId, getStreamIdentity, resolveRequests } from "./feeds.ts";
import { attachSubscriber } from "./subscriber.ts";

interface SessionOptions {
    connection: JanusConnection;
    listener: MediaListener;
    logger: Logger;
    participantId: string;
    roomName: string;
}

export async function openJanusSession(options: SessionOptions): Promise<MediaSession> {
    const { connection, listener, participantId, roomName } = options;
    const subscriber = await attachSubscriber(options);
    const handles = new Map<FeedSource, JanusHandle>();
    const publishers = new Map<string, JanusPublisher>();
    let requests: StreamRequest[] = [];
    let isClosed = false;

    function updateSubscriber(): void {
        subscriber.setStreams(resolveRequests([...publishers.values()], requests));
    }

    function reportSpeaking(feedId: string, isSpeaking: boolean): void {
        listener.onSpeaking(getStreamIdentity(feedId, "audio").participantId, isSpeaking);
    }

    function handleRoomMessage({ janus, plugindata: { data } }: JanusMessage): void {
        for (const publisher of data.publishers ?? []) {
            publishers.set(publisher.id, publisher);
            if (publisher.streams.some(({ talking }) => talking)) {
                reportSpeaking(publisher.id, true);
            }
        }
        const departedFeedId = data.unpublished ?? data.leaving;
        if (departedFeedId !== undefined) {
            publishers.delete(departedFeedId);
        }
        if (data.publishers !== undefined || departedFeedId !== undefined) {
            updateSubscriber();
        }
        if (data.id !== undefined && data.videoroom?.endsWith("talking")) {
            reportSpeaking(data.id, data.videoroom === "talking");
        }
        if (janus === "hangup") {
            listener.onClosed();
        }
    }

    function unpublishFeed(source: FeedSource): void {
        handles.get(source)?.detach();
        handles.delete(source);
    }

    async function publishFeed(source: FeedSource, offerSdp: string): Promise<string> {
        unpublishFeed(source);
        // Janus sends the room's events to every publisher handle, so one of them is enough.
        const handle = await connection.attachHandle({
            onMessage: source === "camera" ? handleRoomMessage : undefined,
        });
        if (isClosed) {
            handle.detach();
            throw new ApiError("media_unavailable", "The media session closed during publish");
        }
        handles.set(source, handle);
        const { jsep } = await handle.sendMessage(
            {
                request: "joinandconfigure",
                id: createFeedId(participantId, source),
                ptype: "publisher",
                room: roomName,
            },
            { jsep: { rid_order: "lmh", sdp: enableOpusDtx(offerSdp), type: "offer" } },
        );
        if (jsep === undefined) {
            throw new ApiError("invalid_request", "Janus sent no answer to sdp");
        }
        return jsep.sdp;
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
            isClosed = true;
            subscriber.close();
            unpublishFeed("camera");
            unpublishFeed("screen");
        },
    };
}

/** Without DTX a silent microphone sends 50 packets a second. Janus accepts it only if offered. */
function enableOpusDtx(sdp: string): string {
    return sdp.replace("useinbandfec=1", "useinbandfec=1;usedtx=1");
}
